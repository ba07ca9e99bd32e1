import type { TFunction } from 'i18next';
import type { Schemas } from '@/api/types';
import type { DateFormat } from '@/format/dates';
import { changeRange, type DateRange } from '@/format/periods';

type Flyer = Schemas['FlyerSummary'];

export function describeFlyerDates({ start, end, is_active }: Flyer, t: TFunction, format: DateFormat): string {
  const dates = format.formatRange({ from: start, to: end });
  return is_active ? `${dates} · ${t('flyers.running')}` : dates;
}

/**
 * Returns the flyer's days up to today, cut to the latest ones that a period may hold.
 * Returns undefined when `period` already covers them.
 */
export function findWholeFlyerRange({ start, end }: Flyer, period: DateRange, today: string): DateRange | undefined {
  const range = changeRange({ from: start, to: end }, 'to', end, today);
  return period.from <= range.from && period.to >= range.to ? undefined : range;
}
