import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { ChartLegend } from '@/components/charts/ChartLegend';
import { MeasureSelect } from '@/components/charts/MeasureSelect';
import { RankedBars } from '@/components/charts/RankedBars';
import { useFormat } from '@/format/FormatContext';
import { getOperatorKey } from './buildOperatorTable';
import { formatGuaranteeMeasure, GUARANTEE_MEASURE_NAMES, type GuaranteeMeasure } from './guaranteeMeasures';

const TOP_OPERATOR_COUNT = 5;

interface Props {
  data: Schemas['GuaranteesResponse'];
  measure: GuaranteeMeasure;
  onChangeMeasure(measure: GuaranteeMeasure): void;
  onPressOperator(key: string): void;
}

/** The best operators by `measure`, each against last year. */
export function OperatorRanking({ data, measure, onChangeMeasure, onPressOperator }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const topRows = [...data.rows]
    .sort((first, second) => Number(second.current[measure]) - Number(first.current[measure]))
    .slice(0, TOP_OPERATOR_COUNT);

  return (
    <Card testID="operator-ranking">
      <CardHeader
        title={
          <MeasureSelect
            options={GUARANTEE_MEASURE_NAMES.map((value) => ({ value, label: t(`guarantees.rankings.${value}`) }))}
            value={measure}
            onChange={onChangeMeasure}
          />
        }
        accessory={
          <ChartLegend
            series={[
              { label: format.formatDate(data.period.to, 'year'), color: 'primary' },
              { label: t('common.lastYear'), color: 'previousSeries', type: 'line' },
            ]}
          />
        }
      />
      <RankedBars
        bars={topRows.map((row) => ({
          key: getOperatorKey(row),
          label: row.operator_name,
          value: Number(row.current[measure]),
          previous: Number(row.previous[measure]),
          text: formatGuaranteeMeasure(format, measure, row.current[measure]),
          description: `${t('common.lastYear')} ${formatGuaranteeMeasure(format, measure, row.previous[measure])}, ${row.pos_name}`,
          onPress: () => onPressOperator(getOperatorKey(row)),
        }))}
      />
    </Card>
  );
}
