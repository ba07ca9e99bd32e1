import type { Schemas } from '@/api/types';
import { getCutoffHour, isHourPending } from '@/format/buckets';
import { getComparisonCell, type Measure } from '@/format/measures';

export function getBucketCell(
  data: Schemas['ProfitabilityResponse'],
  bucket: Schemas['ProfitabilityBucket'],
  measure: Measure
): ReturnType<typeof getComparisonCell> {
  const cell = getComparisonCell(bucket, measure);
  const isPending = isHourPending(bucket.hour, bucket.current.revenue, getCutoffHour(data));
  return isPending ? { value: null, previous: cell.previous, delta: null } : cell;
}
