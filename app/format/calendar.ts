import moment from 'moment';

export const ISO_DATE = 'YYYY-MM-DD';

/** Calendar dates are ISO strings. They are parsed as UTC, so the phone's time zone never shifts them. */
export function parseDate(date: string): moment.Moment {
  return moment.utc(date, ISO_DATE);
}

export function shiftDate(date: string, dayCount: number): string {
  return parseDate(date).add(dayCount, 'days').format(ISO_DATE);
}

/** Counts both ends. */
export function countDays(from: string, to: string): number {
  return parseDate(to).diff(parseDate(from), 'days') + 1;
}

const dateFormats = new Map<string | undefined, Intl.DateTimeFormat>();

/** Returns the calendar date at `time` in `timeZone`, or in the phone's zone when that is undefined. */
export function getBusinessDate(time: Date, timeZone: string | undefined): string {
  const dateFormat =
    dateFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
  dateFormats.set(timeZone, dateFormat);
  return moment.utc(dateFormat.format(time), 'MM/DD/YYYY').format(ISO_DATE);
}
