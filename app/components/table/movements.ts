import type { TFunction } from 'i18next';
import type { Schemas } from '@/api/types';
import { capitalize, type DateFormat } from '@/format/dates';
import type { DateRange } from '@/format/periods';
import { LABEL_COLUMN_ID, type TableColumn, type TableModel, type TableRow } from './model';

export type MovementTotals = Omit<Schemas['MonthlyMovement'], 'month'>;

/** Twelve months of purchases and sales, the oldest first. */
export interface Movements {
  period: DateRange;
  months: Schemas['MonthlyMovement'][];
  totals: MovementTotals;
}

/** Returns YYYY-MM. */
export function getIsoMonth(date: string): string {
  return date.slice(0, 7);
}

/** The last month of `period` is incomplete, and its label says so. */
export function formatMonthLabel(month: string, period: DateRange, t: TFunction, { formatDate }: DateFormat): string {
  return getIsoMonth(month) === getIsoMonth(period.to)
    ? t('stock.monthToDate', { month: capitalize(formatDate(month, 'shortMonth')) })
    : capitalize(formatDate(month, 'shortMonthYear'));
}

export function buildMovementColumns(t: TFunction): TableColumn[] {
  return [
    { id: 'purchased', title: t('stock.purchased'), kind: 'amount' },
    { id: 'sold', title: t('stock.sold'), kind: 'amount' },
  ];
}

export function buildMovementCells({ purchased_value, sold_value }: MovementTotals): TableRow['cells'] {
  return { purchased: { value: purchased_value }, sold: { value: sold_value } };
}

export function buildMonthRow(
  movement: Schemas['MonthlyMovement'],
  period: DateRange,
  t: TFunction,
  format: DateFormat
): TableRow {
  return {
    key: movement.month,
    label: formatMonthLabel(movement.month, period, t, format),
    sortKey: movement.month,
    exportTexts: [getIsoMonth(movement.month)],
    cells: buildMovementCells(movement),
  };
}

export const LATEST_FIRST: TableModel['defaultSort'] = { columnId: LABEL_COLUMN_ID, isDescending: true };
