import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { MetricTile, TileGrid } from '@/components/MetricTile';
import { useFormat } from '@/format/FormatContext';
import {
  formatGuaranteeMeasure,
  getGuaranteeCell,
  GUARANTEE_MEASURE_NAMES,
  GUARANTEE_MEASURES,
} from './guaranteeMeasures';

export function GuaranteeTiles({ totals }: { totals: Schemas['GuaranteeComparison'] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <TileGrid>
      {GUARANTEE_MEASURE_NAMES.map((measure) => {
        const { value, previous, delta } = getGuaranteeCell(totals, measure);
        return (
          <MetricTile
            key={measure}
            icon={GUARANTEE_MEASURES[measure].icon}
            label={t(`guarantees.measures.${measure}`)}
            value={formatGuaranteeMeasure(format, measure, value)}
            caption={t('common.versus', { value: formatGuaranteeMeasure(format, measure, previous) })}
            delta={delta}
            testID={`tile-${measure}`}
          />
        );
      })}
      <MetricTile
        icon="shield-remove-outline"
        label={t('guarantees.cancellations')}
        value={format.formatNumber(totals.current.cancellation_count)}
        caption={t('common.versus', { value: format.formatNumber(totals.previous.cancellation_count) })}
        testID="tile-cancellations"
      />
    </TileGrid>
  );
}
