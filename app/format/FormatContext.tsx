import { createContext, useContext, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/device/DeviceContext';
import { useAppSelector } from '@/store/hooks';
import { getBusinessDate, shiftDate } from './calendar';
import { createDateFormat, type DateFormat } from './dates';
import { createNumberFormat, type NumberFormat } from './numbers';

export interface Format extends NumberFormat, DateFormat {
  /** "today at 15:04", "yesterday at 09:10" or "on 3 Nov 2026 at 18:00". */
  formatInstant(time: string | number): string;
  /** "15:04" today, otherwise with the date. */
  formatShortInstant(time: string | number): string;
  /** "Last sync 15:04", or "No data yet". */
  formatLastSync(time: string | null): string;
}

const FormatContext = createContext<Format | null>(null);

/** Formats numbers and dates in the app's language, with the company's currency and time zone. */
export function FormatProvider({ children }: PropsWithChildren): ReactElement {
  const { t, i18n } = useTranslation();
  const device = useDevice();
  const currency = useAppSelector((state) => state.session.profile?.company.currency ?? 'EUR');
  const timeZone = useAppSelector((state) => state.session.profile?.company.time_zone);

  const format = useMemo((): Format => {
    const dateFormat = createDateFormat(i18n.language, timeZone);
    const getDate = (time: string | number) => getBusinessDate(new Date(time), timeZone);
    const getToday = () => getBusinessDate(device.getNow(), timeZone);

    function formatShortInstant(instant: string | number): string {
      const date = getDate(instant);
      const time = dateFormat.formatTime(instant);
      const isThisYear = date.slice(0, 4) === getToday().slice(0, 4);
      return date === getToday() ? time : `${dateFormat.formatDate(date, isThisYear ? 'dayMonth' : 'date')}, ${time}`;
    }

    return {
      ...createNumberFormat(i18n.language, currency),
      ...dateFormat,
      formatInstant(instant) {
        const date = getDate(instant);
        const time = dateFormat.formatTime(instant);
        if (date === getToday()) return t('common.todayAt', { time });
        if (date === shiftDate(getToday(), -1)) return t('common.yesterdayAt', { time });
        return t('common.dateAt', { date: dateFormat.formatDate(date), time });
      },
      formatShortInstant,
      formatLastSync: (time) => (time ? t('common.lastSync', { time: formatShortInstant(time) }) : t('common.noSync')),
    };
  }, [currency, device, i18n.language, t, timeZone]);

  return <FormatContext value={format}>{children}</FormatContext>;
}

export function useFormat(): Format {
  const format = useContext(FormatContext);
  if (!format) throw new Error('useFormat requires a FormatProvider.');
  return format;
}
