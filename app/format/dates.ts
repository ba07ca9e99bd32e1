import 'moment/locale/it';
import { getTimeOfDay, parseDate } from './calendar';
import type { DateRange } from './periods';

const DATE_PATTERNS = {
  /** Thu 19 Nov 2026 */
  full: 'ddd D MMM YYYY',
  /** 19 Nov 2026 */
  date: 'D MMM YYYY',
  /** Thu 19 Nov */
  weekdayDayMonth: 'ddd D MMM',
  dayMonth: 'D MMM',
  weekday: 'ddd',
  day: 'D',
  /** November 2026 */
  monthYear: 'MMMM YYYY',
  shortMonthYear: 'MMM YYYY',
  month: 'MMMM',
  shortMonth: 'MMM',
  year: 'YYYY',
};

export type DateStyle = keyof typeof DATE_PATTERNS;

export interface DateFormat {
  formatDate(date: string, style?: DateStyle): string;
  formatRange(range: DateRange): string;
  /** 09:00 */
  formatHour(hour: number): string;
  /** 09:00 – 10:00 */
  formatHourRange(hour: number): string;
  /** The time of day of an instant, in the company's time zone. */
  formatTime(time: string | number): string;
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function createDateFormat(locale: string, timeZone: string | undefined): DateFormat {
  const formatDate: DateFormat['formatDate'] = (date, style = 'date') =>
    parseDate(date).locale(locale).format(DATE_PATTERNS[style]);
  const formatHour = (hour: number) => `${String(hour).padStart(2, '0')}:00`;

  return {
    formatDate,
    formatHour,
    formatHourRange: (hour) => `${formatHour(hour)} – ${formatHour(hour + 1)}`,
    formatTime: (time) => getTimeOfDay(new Date(time), timeZone),
    formatRange({ from, to }) {
      if (from === to) return formatDate(to, 'full');
      const isSame = (unit: 'month' | 'year') => parseDate(from).isSame(parseDate(to), unit);
      const startStyle = isSame('month') ? 'day' : isSame('year') ? 'dayMonth' : 'date';
      return `${formatDate(from, startStyle)} – ${formatDate(to)}`;
    },
  };
}
