import type { TFunction } from 'i18next';
import type { Schemas } from '@/api/types';
import type { FilterOption } from '@/components/FilterPill';
import type { TableModel } from '@/components/table/model';
import { buildMonthRow, buildMovementColumns, LATEST_FIRST } from '@/components/table/movements';
import type { DateFormat } from '@/format/dates';

export interface StockFilters {
  group?: FilterOption;
  brand?: FilterOption;
}

/** It has no total row, because stock is never summed across months. The file names the filters in each row. */
export function buildStockTable(
  data: Schemas['StockResponse'],
  { group, brand }: StockFilters,
  t: TFunction,
  format: DateFormat
): TableModel {
  const filterNames = [group?.name ?? t('filters.group.all'), brand?.name ?? t('filters.brand.all')];
  return {
    id: 'stock',
    title: t('screens.stock'),
    labelTitle: t('period.units.month'),
    exportTitles: [t('period.units.month'), t('filters.group.title'), t('filters.brand.title')],
    defaultSort: LATEST_FIRST,
    columns: [
      ...buildMovementColumns(t),
      { id: 'stock', title: t('stock.stock'), exportTitle: t('stock.stockValue'), kind: 'amount', emphasis: 'strong' },
      { id: 'quantity', title: t('stock.stockQuantity'), kind: 'quantity', usage: 'export' },
      { id: 'carriedForward', title: t('stock.carriedForwardColumn'), kind: 'count', usage: 'export' },
    ],
    rows: data.months.map((month) => {
      const { exportTexts = [], cells, ...row } = buildMonthRow(month, data.period, t, format);
      return {
        ...row,
        caption: month.is_carried_forward ? t('stock.carriedForward') : undefined,
        exportTexts: [...exportTexts, ...filterNames],
        cells: {
          ...cells,
          stock: { value: month.stock_value },
          quantity: { value: month.stock_qty },
          carriedForward: { value: month.carried_forward_shop_count },
        },
      };
    }),
  };
}
