import moment from 'moment';

import { FIXED_NOW } from '../../dev/scripts/backend';

/** Returns the ISO date `dayCount` days before the fixed date of the server and the preview. */
export function getDateDaysAgo(dayCount: number): string {
  return moment.parseZone(FIXED_NOW).subtract(dayCount, 'days').format('YYYY-MM-DD');
}

export const TODAY = getDateDaysAgo(0);
export const YESTERDAY = getDateDaysAgo(1);
export const SAME_WEEKDAY_LAST_YEAR = getDateDaysAgo(364);
