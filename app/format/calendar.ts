// The zone rules are bundled because older phones lack some zone names. Only recent instants are converted.
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

export const ISO_DATE = 'YYYY-MM-DD';
export const DAYS_PER_WEEK = 7;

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

/** Returns the calendar date at `time` in `timeZone`. */
export function getBusinessDate(time: Date, timeZone = 'UTC'): string {
  return moment.tz(time, timeZone).format(ISO_DATE);
}

/** Returns the time of day, such as 15:04, at `time` in `timeZone`. */
export function getTimeOfDay(time: Date, timeZone = 'UTC'): string {
  return moment.tz(time, timeZone).format('HH:mm');
}
