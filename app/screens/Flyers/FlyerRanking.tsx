import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { MeasureSelect } from '@/components/charts/MeasureSelect';
import { RankedBars } from '@/components/charts/RankedBars';
import { useFormat } from '@/format/FormatContext';
import { formatFlyerMeasure, listFlyerMeasureOptions, type FlyerMeasure } from './flyerMeasures';
import { selectLargest } from './selectLargest';

interface Props {
  flyers: Schemas['FlyerRow'][];
  measure: FlyerMeasure;
  onChangeMeasure(measure: FlyerMeasure): void;
  onPressFlyer(flyer: Schemas['FlyerRow']): void;
}

export function FlyerRanking({ flyers, measure, onChangeMeasure, onPressFlyer }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const bars = selectLargest(flyers.map((flyer) => ({ flyer, value: Number(flyer[measure]) })));
  return (
    <Card testID="flyer-ranking">
      <CardHeader
        title={<MeasureSelect options={listFlyerMeasureOptions(t)} value={measure} onChange={onChangeMeasure} />}
        accessory={
          bars.length < flyers.length
            ? t('flyers.largestOf', { shown: bars.length, total: flyers.length })
            : t('flyers.flyerCount', { count: flyers.length })
        }
      />
      <RankedBars
        bars={bars.map(({ flyer, value }) => ({
          key: flyer.flyer_id,
          label: flyer.name,
          value,
          text: formatFlyerMeasure(format, measure, flyer[measure]),
          onPress: () => onPressFlyer(flyer),
        }))}
      />
    </Card>
  );
}
