import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { ChartCard } from '@/components/charts/ChartCard';
import type { TooltipContent } from '@/components/charts/ChartTooltip';
import { labelBuckets } from '@/format/buckets';
import { useFormat } from '@/format/FormatContext';
import { getBucketValues } from './buildSalesTables';
import { DOC_TYPE_COLORS, DOC_TYPES } from './docTypes';

export function SalesChart({ data }: { data: Schemas['SalesResponse'] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { formatCurrency } = format;
  const labels = labelBuckets(data.buckets, data.granularity, format);
  const bucketValues = data.buckets.map((bucket) => getBucketValues(data, bucket));
  const series = DOC_TYPES.map((docType) => ({
    label: t(`sales.docTypes.${docType}`),
    color: DOC_TYPE_COLORS[docType],
    values: bucketValues.map((values) => values[docType]),
  }));

  function getTooltip(index: number): TooltipContent {
    const { total = null, previous = null, delta = null } = bucketValues[index] ?? {};
    return {
      title: `${labels[index]?.long} · ${formatCurrency(total)}`,
      lines: [
        ...series.map(({ label, values }) => `${label} ${formatCurrency(values[index] ?? null)}`),
        `${t('common.versus', { value: formatCurrency(previous) })} · ${format.formatDelta(delta)}`,
      ],
    };
  }

  return (
    <ChartCard
      title={t(`sales.chartTitles.${data.granularity}`)}
      labels={labels.map(({ short }) => short)}
      series={series}
      isStacked
      height={230}
      summary={t('sales.chartSummary', {
        title: t(`sales.bucketTitles.${data.granularity}`),
        dates: format.formatRange(data.period),
        total: formatCurrency(data.totals.revenue),
      })}
      getTooltip={getTooltip}
    />
  );
}
