import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { MetricTile, TileGrid } from '@/components/MetricTile';
import { useFormat } from '@/format/FormatContext';
import { MEASURES } from '@/format/measures';

export function FlyerTiles({ data: { totals, days, groups } }: { data: Schemas['FlyerDetailResponse'] }): ReactElement {
  const { t } = useTranslation();
  const { formatCurrency, formatPercent, formatQuantity } = useFormat();
  const captions = {
    revenue: t('flyers.dayCount', { count: days.length }),
    cost: t('flyers.costCaption'),
    margin: t('flyers.shareOfRevenue', { percent: formatPercent(totals.margin_percent) }),
  };
  return (
    <TileGrid>
      {(['revenue', 'cost', 'margin'] as const).map((measure) => (
        <MetricTile
          key={measure}
          icon={MEASURES[measure].icon}
          label={t(`measures.${measure}`)}
          value={formatCurrency(totals[measure], { decimals: 2 })}
          caption={captions[measure]}
          testID={`flyer-${measure}`}
        />
      ))}
      <MetricTile
        icon="basket-outline"
        label={t('flyers.quantity')}
        value={formatQuantity(totals.qty)}
        caption={t('flyers.groupCount', { count: groups.length })}
        testID="flyer-quantity"
      />
    </TileGrid>
  );
}
