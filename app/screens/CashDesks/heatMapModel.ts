import type { TFunction } from 'i18next';
import type { Schemas } from '@/api/types';
import { LABEL_COLUMN_ID, type TableModel } from '@/components/table/model';
import { getCutoffHour, isHourPending } from '@/format/buckets';
import { countDays, DAYS_PER_WEEK, ISO_DATE, parseDate } from '@/format/calendar';
import { capitalize, type DateFormat } from '@/format/dates';
import { roundDecimal, type NumberFormat } from '@/format/numbers';

export interface HeatMapCell {
  hour: number;
  /** Both figures are null for an hour that the last sync has not reached. */
  receiptCount: number | null;
  average: string | null;
}

export interface HeatMapRow {
  label: string;
  dayCount: number;
  cells: HeatMapCell[];
}

export interface HeatMapModel {
  hours: number[];
  rows: HeatMapRow[];
  maximum: string;
}

/** One decimal at most. */
export function formatAverage(average: string | null, format: NumberFormat): string {
  return format.formatQuantity(average === null ? null : roundDecimal(average, 1));
}

/** Returns undefined when the period has no heat map. */
export function buildHeatMapModel(data: Schemas['CashDesksResponse'], format: DateFormat): HeatMapModel | undefined {
  const { heat_map: heatMap, period } = data;
  if (!heatMap) return undefined;
  const cutoffHour = getCutoffHour(data);

  const rows = heatMap.rows.map(({ weekday, day_count: dayCount, cells }): HeatMapRow => {
    const date = parseDate(period.to).isoWeekday(weekday).format(ISO_DATE);
    // In a longer period the row of today's weekday also holds complete days.
    const isOnlyLastDay = date === period.to && countDays(period.from, period.to) === DAYS_PER_WEEK;
    return {
      label: capitalize(format.formatDate(date, 'weekday')),
      dayCount,
      cells: cells.map(({ hour, receipt_count: receiptCount, average_receipt_count: average }) =>
        isOnlyLastDay && isHourPending(hour, receiptCount, cutoffHour)
          ? { hour, receiptCount: null, average: null }
          : { hour, receiptCount, average }
      ),
    };
  });
  return { hours: heatMap.hours, rows, maximum: heatMap.max_average_receipt_count };
}

/** For export: one row for each weekday and hour. */
export function buildHeatMapTable({ rows }: HeatMapModel, t: TFunction, format: DateFormat): TableModel {
  return {
    id: 'busiest-hours',
    title: t('cashDesks.heatMap.title'),
    labelTitle: t('cashDesks.heatMap.weekday'),
    exportTitles: [t('cashDesks.heatMap.weekday'), t('period.units.hour')],
    defaultSort: { columnId: LABEL_COLUMN_ID, isDescending: false },
    columns: [
      { id: 'receiptCount', title: t('cashDesks.figures.receipt_count'), kind: 'count' },
      { id: 'dayCount', title: t('cashDesks.heatMap.dayCount'), kind: 'count' },
      { id: 'average', title: t('cashDesks.heatMap.averageTitle'), kind: 'quantity' },
    ],
    rows: rows.flatMap(({ label, dayCount, cells }) =>
      cells.map(({ hour, receiptCount, average }) => ({
        key: `${label}-${hour}`,
        label,
        exportTexts: [label, format.formatHour(hour)],
        cells: { receiptCount: { value: receiptCount }, dayCount: { value: dayCount }, average: { value: average } },
      }))
    ),
  };
}
