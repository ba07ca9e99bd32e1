import type { TFunction } from 'i18next';
import type { Schemas } from '@/api/types';
import type { ChartSeries } from '@/components/charts/geometry';

/** Reported stock is a solid line. Carried-forward months are dashed, and joined to the months beside them. */
export function buildStockLines(months: Schemas['StockMonthRow'][], t: TFunction): ChartSeries[] {
  const reported: ChartSeries = {
    label: t('stock.stock'),
    color: 'text',
    type: 'line',
    values: months.map((month) => (month.is_carried_forward ? null : month.stock_value)),
  };
  if (!months.some((month) => month.is_carried_forward)) return [reported];

  const isDashed = (index: number) => [-1, 0, 1].some((offset) => months[index + offset]?.is_carried_forward);
  const carriedForward: ChartSeries = {
    label: t('stock.carriedForward'),
    color: 'text',
    type: 'dashed',
    values: months.map((month, index) => (isDashed(index) ? month.stock_value : null)),
  };
  return [reported, carriedForward];
}
