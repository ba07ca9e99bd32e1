import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { MetricTile, TileGrid } from '@/components/MetricTile';
import { useFormat } from '@/format/FormatContext';
import { formatMeasure, MEASURES, type Measure } from '@/format/measures';
import { NO_VALUE } from '@/format/numbers';
import { getComparedCell, type ShopFigures } from './ranking';

interface Props {
  data: Schemas['ShopsResponse'];
  measure: Measure;
  isSameHour: boolean;
}

/** The ranked measure for all shops, and for those with sales in both periods. */
export function TotalTiles({ data, measure, isSameHour }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { like_for_like: likeForLike, intraday_comparison } = data;

  function describeTotal(total: ShopFigures) {
    const { value, previous, delta } = getComparedCell(total, measure, isSameHour);
    const caption =
      isSameHour && intraday_comparison
        ? t('shops.byTime', { time: format.formatHour(intraday_comparison.cutoff_hour) })
        : t('common.versus', { value: formatMeasure(format, measure, previous) });
    return { value: formatMeasure(format, measure, value), caption, delta, deltaKind: MEASURES[measure].deltaKind };
  }

  return (
    <TileGrid>
      <MetricTile
        icon="domain"
        label={`${t('shops.allShops')} (${data.rows.length})`}
        {...describeTotal({ ...data.totals, intraday_comparison })}
        testID="tile-all-shops"
      />
      <MetricTile
        icon="scale-balance"
        label={`${t('shops.likeForLike')} (${likeForLike?.shop_count ?? 0})`}
        {...(likeForLike ? describeTotal(likeForLike) : { value: NO_VALUE, caption: t('shops.noLikeForLike') })}
        testID="tile-like-for-like"
      />
    </TileGrid>
  );
}
