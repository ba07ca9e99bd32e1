import type { Schemas } from '@/api/types';
import { capitalize, type DateFormat } from './dates';

const MAX_WEEKDAY_LABEL_COUNT = 7;

export interface LabelledBucket<Bucket> {
  bucket: Bucket;
  /** For a chart's axis. */
  short: string;
  /** For a tooltip or a table row. */
  long: string;
  /** Orders the buckets in time, and identifies one in a CSV file. */
  iso: string;
}

/** Labels the hours, days or months of a period. */
export function labelBuckets<Bucket extends { date: string; hour: number | null }>(
  buckets: Bucket[],
  granularity: Schemas['Granularity'],
  { formatDate, formatHour, formatHourRange }: DateFormat
): LabelledBucket<Bucket>[] {
  const dayStyle = buckets.length <= MAX_WEEKDAY_LABEL_COUNT ? 'weekday' : 'day';
  const isMonthly = granularity === 'month';
  return buckets.map((bucket) => {
    const { date, hour } = bucket;
    if (hour !== null) {
      return { bucket, short: String(hour), long: formatHourRange(hour), iso: `${date} ${formatHour(hour)}` };
    }
    return {
      bucket,
      short: formatDate(date, isMonthly ? 'shortMonth' : dayStyle),
      long: capitalize(formatDate(date, isMonthly ? 'shortMonthYear' : 'weekdayDayMonth')),
      iso: date,
    };
  });
}

/** True for an hour of today that the last sync has not reached. Its figures are missing, not zero. */
export function isHourPending(hour: number | null, figure: string | number, cutoffHour: number | undefined): boolean {
  return hour !== null && cutoffHour !== undefined && hour >= cutoffHour && Number(figure) === 0;
}

interface SyncState {
  coverage: Schemas['Coverage'] | null;
  intraday_comparison: { cutoff_hour: number } | null;
}

/** The first hour of today that is not completely synced: 0 before the day's first sync, undefined for a past period. */
export function getCutoffHour({ coverage, intraday_comparison }: SyncState): number | undefined {
  return intraday_comparison?.cutoff_hour ?? (coverage ? 0 : undefined);
}
