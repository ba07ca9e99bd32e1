import type { unitOfTime } from 'moment';
import type { Schemas } from '@/api/types';
import { countDays, ISO_DATE, parseDate, shiftDate } from './calendar';

export const MAX_PERIOD_DAYS = 366;
export const MIN_DATE = '2000-01-01';

/** A value of `to` that is resolved when the request is sent, so that its cached result opens on later days too. */
export const YESTERDAY = 'yesterday';

export type PeriodMode = Schemas['PeriodMode'];
export type DateRange = Schemas['DateRange'];

/** The period parameters of a request: a preset that ends on `to` (today by default), or a free range. */
export type PeriodSelection = { mode: PeriodMode; to?: string } | DateRange;

const CALENDAR_UNITS: Record<Exclude<PeriodMode, 'rolling_week'>, unitOfTime.StartOf> = {
  day: 'day',
  week: 'isoWeek',
  fixed_week: 'isoWeek',
  month: 'month',
  year: 'year',
};

export function getEndDate({ to }: PeriodSelection, today: string): string {
  return to === YESTERDAY ? shiftDate(today, -1) : (to ?? today);
}

/** Returns the preset that ends on `date`, naming today and yesterday instead of dating them. */
export function selectPreset(mode: PeriodMode, date: string, today: string): PeriodSelection {
  const isCurrentWeek = mode === 'fixed_week' && parseDate(date).isSame(parseDate(today), 'isoWeek');
  if (date >= today || isCurrentWeek) return { mode };
  return { mode, to: date === shiftDate(today, -1) ? YESTERDAY : date };
}

/** Moves one period back (-1) or forward (1). A past calendar period is complete, and no period passes today. */
export function stepPeriod(selection: PeriodSelection, step: -1 | 1, today: string): PeriodSelection {
  const endDate = getEndDate(selection, today);
  if (!('mode' in selection)) {
    const dayCount = countDays(selection.from, selection.to);
    const shiftedEnd = shiftDate(endDate, step * dayCount);
    const to = shiftedEnd > today ? today : shiftedEnd;
    return { from: shiftDate(to, 1 - dayCount), to };
  }
  if (selection.mode === 'rolling_week') return selectPreset(selection.mode, shiftDate(endDate, step * 7), today);

  const unit = CALENDAR_UNITS[selection.mode];
  const boundary = step < 0 ? parseDate(endDate).startOf(unit) : parseDate(endDate).endOf(unit);
  return selectPreset(selection.mode, boundary.add(step, 'day').endOf(unit).format(ISO_DATE), today);
}

/** Sets one end of `range`, and moves the other end as far as needed to keep the range valid. */
export function changeRange(range: DateRange, end: keyof DateRange, date: string, today: string): DateRange {
  const clamp = (value: string, minimum: string, maximum: string) =>
    value < minimum ? minimum : value > maximum ? maximum : value;
  const chosenDate = clamp(date, MIN_DATE, today);
  return end === 'from'
    ? { from: chosenDate, to: clamp(range.to, chosenDate, shiftDate(chosenDate, MAX_PERIOD_DAYS - 1)) }
    : { from: clamp(range.from, shiftDate(chosenDate, 1 - MAX_PERIOD_DAYS), chosenDate), to: chosenDate };
}
