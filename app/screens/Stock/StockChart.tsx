import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { MovementChart } from '@/components/stat/MovementChart';
import { useFormat } from '@/format/FormatContext';
import { buildStockLines } from './buildStockLines';

export function StockChart({ data: { period, months, totals } }: { data: Schemas['StockResponse'] }): ReactElement {
  const { t } = useTranslation();
  const { formatCurrency } = useFormat();

  function describeStock(index: number): string[] {
    const { stock_value = null, carried_forward_shop_count: count = 0 } = months[index] ?? {};
    const stock = `${t('stock.stock')} ${formatCurrency(stock_value)}`;
    return count > 0 ? [stock, t('stock.carriedForwardShops', { count })] : [stock];
  }

  return (
    <MovementChart
      period={period}
      months={months}
      totals={totals}
      lines={buildStockLines(months, t)}
      describeLines={describeStock}
    />
  );
}
