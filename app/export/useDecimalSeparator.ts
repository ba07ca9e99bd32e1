import { useTranslation } from 'react-i18next';
import { useAppSelector } from '@/store/hooks';
import type { DecimalSeparator } from '@/store/settings';

/** The CSV decimal separator: the user's choice, or the one of the app's language. */
export function useDecimalSeparator(): DecimalSeparator {
  const { i18n } = useTranslation();
  return useAppSelector((state) => state.settings.decimalSeparator) ?? (i18n.language === 'it' ? ',' : '.');
}
