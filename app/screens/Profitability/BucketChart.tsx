import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { buildYearSeries } from '@/components/charts/buildYearSeries';
import { ChartCard } from '@/components/charts/ChartCard';
import { MeasureSelect } from '@/components/charts/MeasureSelect';
import { labelBuckets } from '@/format/buckets';
import { useFormat } from '@/format/FormatContext';
import { formatMeasure, formatMeasureDelta, getComparisonCell, MEASURE_NAMES, type Measure } from '@/format/measures';
import { getBucketCell } from './getBucketCell';

interface Props {
  data: Schemas['ProfitabilityResponse'];
  measure: Measure;
  onChangeMeasure(measure: Measure): void;
}

export function BucketChart({ data, measure, onChangeMeasure }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const labels = labelBuckets(data.buckets, data.granularity, format);
  const cells = data.buckets.map((bucket) => getBucketCell(data, bucket, measure));
  const totals = getComparisonCell(data.totals, measure);

  const { current, previous } = buildYearSeries(cells, format.formatDate(data.period.to, 'year'), t);

  return (
    <ChartCard
      title={
        <MeasureSelect
          options={MEASURE_NAMES.map((value) => ({ value, label: t(`measures.${value}`) }))}
          value={measure}
          onChange={onChangeMeasure}
        />
      }
      labels={labels.map(({ short }) => short)}
      series={[previous, current]}
      legend={[current, previous]}
      tickSuffix={measure === 'margin_percent' ? '%' : ''}
      summary={t('profitability.chartSummary', {
        measure: t(`measures.${measure}`),
        dates: format.formatRange(data.period),
        current: formatMeasure(format, measure, totals.value),
        previous: formatMeasure(format, measure, totals.previous),
      })}
      getTooltip={(index) => {
        const { value = null, previous: previousValue = null, delta = null } = cells[index] ?? {};
        const lastYear = `${t('common.lastYear')} ${formatMeasure(format, measure, previousValue)}`;
        return {
          title: `${labels[index]?.long} · ${formatMeasure(format, measure, value)}`,
          lines: [`${lastYear} · ${formatMeasureDelta(format, measure, delta)}`],
        };
      }}
    />
  );
}
