import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Chart } from '@/components/charts/Chart';
import { ChartLegend } from '@/components/charts/ChartLegend';
import type { ChartSeries } from '@/components/charts/geometry';
import { useFormat } from '@/format/FormatContext';

/** The day's cumulative revenue against last year's. */
export function RevenueCurve({ data }: { data: Schemas['HomeResponse'] }): ReactElement {
  const { t } = useTranslation();
  const { formatCurrency, formatDate, formatHour } = useFormat();

  const { hours, today } = data;
  // The hour of the last sync is incomplete, and would flatten the end of the curve.
  const cutoffHour = data.intraday_comparison?.cutoff_hour ?? Infinity;

  // Each value belongs to the end of its hour, so the curves start from zero at the beginning of the first one.
  const firstHour = hours[0]?.hour ?? 0;
  const labels = [firstHour, ...hours.map(({ hour }) => hour + 1)].map(formatHour);
  const current: ChartSeries = {
    label: formatDate(today.date, 'year'),
    color: 'onPrimary',
    type: 'area',
    values: [0, ...hours.map(({ hour, revenue }) => (hour < cutoffHour ? revenue : null))],
  };
  const previous: ChartSeries = {
    label: t('common.lastYear'),
    color: 'onPrimary',
    type: 'dashed',
    values: [0, ...hours.map((hour) => hour.previous_revenue)],
  };

  return (
    <View>
      <View style={styles.legend}>
        <ChartLegend series={[current, previous]} textColor="onPrimary" />
      </View>
      <Chart
        isOnPrimary
        height={116}
        labels={labels}
        series={[previous, current]}
        summary={t('home.chartSummary', {
          current: formatCurrency(today.current.revenue),
          previous: formatCurrency(today.previous.revenue),
        })}
        getTooltip={(index) => ({
          title: `${t('home.byTime', { time: labels[index] })} · ${formatCurrency(current.values[index] ?? null)}`,
          lines: [`${previous.label} ${formatCurrency(previous.values[index] ?? null)}`],
        })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // A cumulative curve leaves its upper left corner free.
  legend: { position: 'absolute', top: 2, left: 0 },
});
