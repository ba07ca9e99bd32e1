import type { TFunction } from 'i18next';
import type { Schemas } from '@/api/types';
import { LABEL_COLUMN_ID, MIN_SEARCHABLE_ROW_COUNT, type TableModel, type TableRow } from '@/components/table/model';
import {
  buildMonthRow,
  buildMovementCells,
  buildMovementColumns,
  getIsoMonth,
  LATEST_FIRST,
  type Movements,
} from '@/components/table/movements';
import type { DateFormat } from '@/format/dates';

export type InventoryFigures = Schemas['InventoryRow'] | Schemas['InventoryTotals'];

/** Shops count on different days, so a group of several shops has a range of dates. */
export function describeCountDates(row: Schemas['InventoryRow'], t: TFunction, format: DateFormat): string {
  const counted = t('inventory.countedOn', {
    dates: format.formatRange({ from: row.oldest_counted_on, to: row.counted_on }),
  });
  return row.shop_count > 1 ? `${counted} · ${t('common.shopCount', { count: row.shop_count })}` : counted;
}

function buildCountCells(figures: InventoryFigures): TableRow['cells'] {
  return {
    counted: { value: figures.counted_qty },
    book: { value: figures.book_qty },
    shortage: { value: figures.shortage_qty },
    surplus: { value: figures.surplus_qty },
    difference: { value: figures.difference_qty },
    differencePercent: { value: figures.difference_percent },
  };
}

export function buildCountTable(
  { rows, totals }: Schemas['InventoryResponse'],
  t: TFunction,
  format: DateFormat,
  onPressGroup: (code: string) => void
): TableModel {
  const groupTitle = t('filters.group.title');
  return {
    id: 'inventory',
    title: t('inventory.countsTab'),
    labelTitle: groupTitle,
    exportTitles: [groupTitle, t('csv.groupCode'), t('inventory.firstCountDate'), t('inventory.lastCountDate')],
    defaultSort: { columnId: 'shortage', isDescending: true },
    isSearchable: rows.length >= MIN_SEARCHABLE_ROW_COUNT,
    columns: [
      { id: 'counted', title: t('inventory.counted'), kind: 'quantity' },
      { id: 'book', title: t('inventory.book'), exportTitle: t('inventory.bookStock'), kind: 'quantity' },
      { id: 'shortage', title: t('inventory.shortage'), kind: 'quantity', emphasis: 'strong' },
      { id: 'surplus', title: t('inventory.surplus'), kind: 'quantity' },
      { id: 'difference', title: t('inventory.difference'), kind: 'quantity', usage: 'export' },
      { id: 'differencePercent', title: t('inventory.differencePercent'), kind: 'percent', usage: 'export' },
    ],
    total: { key: 'total', label: t('common.total'), cells: buildCountCells(totals) },
    rows: rows.map((row) => ({
      key: `group-${row.code}`,
      label: row.name,
      caption: describeCountDates(row, t, format),
      exportTexts: [row.name, row.code, row.oldest_counted_on, row.counted_on],
      cells: buildCountCells(row),
      onPress: () => onPressGroup(row.code),
    })),
  };
}

export function buildMonthTable({ period, months, totals }: Movements, t: TFunction, format: DateFormat): TableModel {
  return {
    id: 'inventory-months',
    title: t('inventory.monthsTab'),
    labelTitle: t('period.units.month'),
    defaultSort: LATEST_FIRST,
    columns: buildMovementColumns(t),
    total: { key: 'months-total', label: t('common.total'), cells: buildMovementCells(totals) },
    rows: months.map((month) => buildMonthRow(month, period, t, format)),
  };
}

/** Only exported: the months that the groups' sheets show, in one file. */
export function buildGroupMonthTable({ rows }: Schemas['InventoryResponse'], t: TFunction): TableModel {
  const groupTitle = t('filters.group.title');
  return {
    id: 'inventory-group-months',
    title: t('inventory.groupMonthsTable'),
    labelTitle: groupTitle,
    exportTitles: [groupTitle, t('csv.groupCode'), t('period.units.month')],
    defaultSort: { columnId: LABEL_COLUMN_ID, isDescending: false },
    columns: buildMovementColumns(t),
    rows: rows.flatMap(({ code, name, months }) =>
      months.map((movement) => ({
        key: `${code}-${movement.month}`,
        label: name,
        exportTexts: [name, code, getIsoMonth(movement.month)],
        cells: buildMovementCells(movement),
      }))
    ),
  };
}
