import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { MetricTile, TileGrid } from '@/components/MetricTile';
import { useFormat } from '@/format/FormatContext';
import { NO_VALUE } from '@/format/numbers';

export function StockTiles({ totals }: { totals: Schemas['StockTotals'] }): ReactElement {
  const { t } = useTranslation();
  const { formatCurrency, formatNumber, formatQuantity } = useFormat();
  const turnover = formatNumber(totals.turnover, { decimals: 1 });
  return (
    <TileGrid>
      <MetricTile
        icon="package-variant-closed"
        label={t('stock.stockValue')}
        value={formatCurrency(totals.stock_value)}
        caption={t('stock.units', { count: Number(totals.stock_qty), quantity: formatQuantity(totals.stock_qty) })}
        testID="tile-stock-value"
      />
      <MetricTile
        icon="chart-bell-curve"
        label={t('stock.averageStock')}
        value={formatCurrency(totals.average_stock_value)}
        caption={t('stock.lastTwelveMonths')}
        testID="tile-average-stock"
      />
      <MetricTile
        icon="sync"
        label={t('stock.turnover')}
        value={totals.turnover === null ? NO_VALUE : t('stock.turnoverValue', { value: turnover })}
        caption={t('stock.perYear')}
        testID="tile-turnover"
      />
      <MetricTile
        icon="calendar-clock"
        label={t('stock.daysOfCover')}
        value={formatNumber(totals.days_of_cover)}
        caption={t('stock.recentRate')}
        testID="tile-days-of-cover"
      />
    </TileGrid>
  );
}
