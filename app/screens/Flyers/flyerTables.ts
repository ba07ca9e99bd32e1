import type { TFunction } from 'i18next';
import type { Schemas } from '@/api/types';
import type { FilterOption } from '@/components/FilterPill';
import { buildComparisonColumns } from '@/components/table/comparison';
import {
  LABEL_COLUMN_ID,
  MIN_SEARCHABLE_ROW_COUNT,
  type TableColumn,
  type TableModel,
  type TableRow,
} from '@/components/table/model';
import { capitalize, type DateFormat } from '@/format/dates';
import { describeFlyerDates } from './flyerDates';
import { FLYER_MEASURE_NAMES } from './flyerMeasures';

interface TableOptions {
  /** The file names it in each row. */
  group: FilterOption | undefined;
  t: TFunction;
  format: DateFormat;
}

function buildColumns(t: TFunction): TableColumn[] {
  return [
    ...buildComparisonColumns(t).map((column) => ({ ...column, hasComparison: false })),
    { id: 'qty', title: t('flyers.shortQuantity'), exportTitle: t('flyers.quantity'), kind: 'quantity' },
  ];
}

function buildCells(metrics: Schemas['FlyerMetrics']): TableRow['cells'] {
  return Object.fromEntries(FLYER_MEASURE_NAMES.map((measure) => [measure, { value: metrics[measure] }]));
}

function buildTotalRow(metrics: Schemas['FlyerMetrics'], t: TFunction): TableRow {
  return { key: 'total', label: t('common.total'), cells: buildCells(metrics) };
}

export function buildFlyerTable(
  { rows, totals }: Schemas['FlyersResponse'],
  { group, t, format }: TableOptions,
  onPressFlyer: (flyer: Schemas['FlyerRow']) => void
): TableModel {
  return {
    id: 'flyers',
    title: t('screens.flyers'),
    labelTitle: t('flyers.flyerByStart'),
    exportTitles: [
      t('flyers.flyer'),
      t('flyers.flyerCode'),
      t('flyers.start'),
      t('flyers.end'),
      t('filters.group.title'),
    ],
    defaultSort: { columnId: LABEL_COLUMN_ID, isDescending: true },
    isSearchable: rows.length >= MIN_SEARCHABLE_ROW_COUNT,
    columns: buildColumns(t),
    total: buildTotalRow({ ...totals.current, qty: totals.qty }, t),
    rows: rows.map((flyer) => ({
      key: `flyer-${flyer.flyer_id}`,
      label: flyer.name,
      caption: describeFlyerDates(flyer, t, format),
      sortKey: flyer.start,
      exportTexts: [flyer.name, flyer.flyer_id, flyer.start, flyer.end, group?.name ?? t('filters.group.all')],
      cells: buildCells(flyer),
      onPress: () => onPressFlyer(flyer),
    })),
  };
}

export function buildFlyerGroupTable(
  { flyer, groups, totals }: Schemas['FlyerDetailResponse'],
  t: TFunction
): TableModel {
  return {
    id: 'flyer-groups',
    title: t('flyers.byGroup'),
    labelTitle: t('filters.group.title'),
    exportTitles: [t('flyers.flyer'), t('filters.group.title'), t('csv.groupCode')],
    defaultSort: { columnId: 'revenue', isDescending: true },
    isSearchable: groups.length >= MIN_SEARCHABLE_ROW_COUNT,
    columns: buildColumns(t),
    total: buildTotalRow(totals, t),
    rows: groups.map((group) => ({
      key: `group-${group.code}`,
      label: group.name,
      exportTexts: [flyer.name, group.name, group.code],
      cells: buildCells(group),
    })),
  };
}

export function buildFlyerDayTable(
  { flyer, days, totals }: Schemas['FlyerDetailResponse'],
  { group, t, format }: TableOptions
): TableModel {
  return {
    id: 'flyer-days',
    title: t('flyers.byDay'),
    labelTitle: t('period.units.day'),
    exportTitles: [t('flyers.flyer'), t('filters.group.title'), t('csv.date')],
    defaultSort: { columnId: LABEL_COLUMN_ID, isDescending: false },
    columns: buildColumns(t),
    total: buildTotalRow(totals, t),
    rows: days.map((day) => ({
      key: day.date,
      label: capitalize(format.formatDate(day.date, 'weekdayDayMonth')),
      sortKey: day.date,
      exportTexts: [flyer.name, group?.name ?? t('filters.group.all'), day.date],
      cells: buildCells(day),
    })),
  };
}
