import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '@/config/theme';
import { useDevice } from '@/device/DeviceContext';
import type { DatePickerProps } from '@/device/types';
import { MIN_DATE } from '@/format/periods';
import { useToday } from '@/store/hooks';

type Props = Pick<DatePickerProps, 'isVisible' | 'value' | 'title' | 'onConfirm' | 'onCancel'>;

/** The phone's date picker, limited to today and earlier. */
export function DatePickerDialog(props: Props): ReactElement {
  const { DatePicker } = useDevice();
  const { t, i18n } = useTranslation();
  const { isDark } = useTheme();
  const today = useToday();
  return (
    <DatePicker
      {...props}
      minimumDate={MIN_DATE}
      maximumDate={today}
      locale={i18n.language}
      isDark={isDark}
      confirmLabel={t('common.done')}
      cancelLabel={t('common.cancel')}
    />
  );
}
