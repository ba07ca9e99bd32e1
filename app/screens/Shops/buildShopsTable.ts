import type { TFunction } from 'i18next';
import type { Schemas } from '@/api/types';
import { buildComparisonCells, buildComparisonColumns } from '@/components/table/comparison';
import type { TableColumn, TableModel, TableRow } from '@/components/table/model';
import type { DateFormat } from '@/format/dates';
import { MEASURE_NAMES } from '@/format/measures';
import { isShopPending, type RankedShop } from './ranking';

function buildCells(shop: Schemas['ShopRow']): TableRow['cells'] {
  return {
    ...buildComparisonCells(shop),
    revenueShare: { value: shop.revenue_share_percent },
    marginShare: { value: shop.margin_share_percent },
    sameHourChange: { value: shop.intraday_comparison?.revenue_delta_percent ?? null },
  };
}

function buildPendingCells(shop: Schemas['ShopRow']): TableRow['cells'] {
  return Object.fromEntries(MEASURE_NAMES.map((name) => [name, { value: null, previous: shop.previous[name] }]));
}

/** The ranking as a file: the shops in their displayed order, with every measure. */
export function buildShopsTable(
  data: Schemas['ShopsResponse'],
  rankedShops: RankedShop[],
  t: TFunction,
  { formatHour }: DateFormat
): TableModel {
  const columns: TableColumn[] = [
    ...buildComparisonColumns(t),
    { id: 'revenueShare', title: t('shops.revenueShare'), kind: 'percent' },
    { id: 'marginShare', title: t('shops.marginShare'), kind: 'percent' },
  ];
  if (data.intraday_comparison) {
    const time = formatHour(data.intraday_comparison.cutoff_hour);
    columns.push({ id: 'sameHourChange', title: t('shops.sameHourChange', { time }), kind: 'delta' });
  }
  return {
    id: 'shops',
    title: t('screens.shops'),
    labelTitle: t('common.shop'),
    defaultSort: { columnId: 'revenue', isDescending: true },
    columns,
    rows: rankedShops.map(({ shop }) => ({
      key: shop.pos_id,
      label: shop.name,
      cells: isShopPending(data, shop) ? buildPendingCells(shop) : buildCells(shop),
    })),
  };
}
