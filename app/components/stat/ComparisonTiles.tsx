import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { useFormat } from '@/format/FormatContext';
import { formatMeasure, getComparisonCell, MEASURE_NAMES, MEASURES } from '@/format/measures';
import { MetricTile, TileGrid } from '../MetricTile';

/** Revenue, cost, margin and margin %, each with last year's value and the change. */
export function ComparisonTiles({ comparison }: { comparison: Schemas['Comparison'] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <TileGrid>
      {MEASURE_NAMES.map((measure) => {
        const { value, previous, delta } = getComparisonCell(comparison, measure);
        return (
          <MetricTile
            key={measure}
            icon={MEASURES[measure].icon}
            label={t(`measures.${measure}`)}
            value={formatMeasure(format, measure, value, 2)}
            caption={t('common.versus', { value: formatMeasure(format, measure, previous) })}
            delta={delta}
            deltaKind={MEASURES[measure].deltaKind}
            testID={`tile-${measure}`}
          />
        );
      })}
    </TileGrid>
  );
}
