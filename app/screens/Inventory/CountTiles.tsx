import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MetricTile, TileGrid } from '@/components/MetricTile';
import { useFormat } from '@/format/FormatContext';
import type { InventoryFigures } from './inventoryTables';

export function CountTiles({ figures }: { figures: InventoryFigures }): ReactElement {
  const { t } = useTranslation();
  const { formatPercent, formatQuantity } = useFormat();
  const difference = formatQuantity(figures.difference_qty, { isSigned: true });
  return (
    <TileGrid>
      <MetricTile
        icon="clipboard-check-outline"
        label={t('inventory.counted')}
        value={formatQuantity(figures.counted_qty)}
        caption={t('inventory.countedVersusBook', { quantity: difference })}
        testID="tile-counted"
      />
      <MetricTile
        icon="book-open-outline"
        label={t('inventory.bookStock')}
        value={formatQuantity(figures.book_qty)}
        caption={t('inventory.inUnits')}
        testID="tile-book"
      />
      <MetricTile
        icon="package-variant-closed-minus"
        label={t('inventory.shortage')}
        value={formatQuantity(figures.shortage_qty)}
        caption={t('inventory.shareOfBook', { percent: formatPercent(figures.shortage_percent) })}
        testID="tile-shortage"
      />
      <MetricTile
        icon="package-variant-closed-plus"
        label={t('inventory.surplus')}
        value={formatQuantity(figures.surplus_qty)}
        caption={t('inventory.shareOfBook', { percent: formatPercent(figures.surplus_percent) })}
        testID="tile-surplus"
      />
    </TileGrid>
  );
}
