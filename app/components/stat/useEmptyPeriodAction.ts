import { useTranslation } from 'react-i18next';
import { stepPeriod, type PeriodSelection } from '@/format/periods';
import { useToday } from '@/store/hooks';
import type { Action } from '../SectionHeader';

/** The action of an empty period: a shorter one widens to the month, and a month or a year steps back. */
export function useEmptyPeriodAction(
  selection: PeriodSelection,
  onChange: (selection: PeriodSelection) => void
): Action {
  const { t } = useTranslation();
  const today = useToday();
  const isLongPeriod = 'mode' in selection && ['month', 'year'].includes(selection.mode);
  return isLongPeriod
    ? { label: t('common.showPreviousPeriod'), onPress: () => onChange(stepPeriod(selection, -1, today)) }
    : { label: t('common.showThisMonth'), onPress: () => onChange({ mode: 'month' }) };
}
