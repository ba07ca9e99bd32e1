import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { Chart } from '@/components/charts/Chart';
import { ChartLegend } from '@/components/charts/ChartLegend';
import type { TooltipContent } from '@/components/charts/ChartTooltip';
import type { ChartSeries } from '@/components/charts/geometry';
import { HeadlineFigure } from '@/components/HeadlineFigure';
import { Text } from '@/components/Text';
import { capitalize } from '@/format/dates';
import { useFormat } from '@/format/FormatContext';

interface Props {
  forecast: Schemas['ForecastSummary'];
  days: Schemas['ForecastDay'][];
}

/** The forecast, above the month's cumulative revenue and its projection against last year. */
export function ProjectionCard({ forecast, days }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatCurrency, formatDate, formatDelta } = useFormat();

  const actual: ChartSeries = {
    label: t('forecast.soFar'),
    color: 'primary',
    type: 'area',
    values: days.map((day) => day.cumulative_revenue),
  };
  const projection: ChartSeries = {
    label: t('forecast.projection'),
    color: 'primary',
    type: 'dashed',
    values: days.map((day) => day.projected_revenue),
  };
  const previous: ChartSeries = {
    label: t('common.lastYear'),
    color: 'previousSeries',
    type: 'line',
    values: days.map((day) => day.previous_cumulative_revenue),
  };

  function getTooltip(index: number): TooltipContent {
    const day = days[index];
    if (!day) return { title: '', lines: [] };
    const amount =
      day.cumulative_revenue === null
        ? `${t('forecast.projected')} ${formatCurrency(day.projected_revenue)}`
        : formatCurrency(day.cumulative_revenue);
    const lastYear = `${previous.label} ${formatCurrency(day.previous_cumulative_revenue)}`;
    return {
      title: `${capitalize(formatDate(day.date, 'weekdayDayMonth'))} · ${amount}`,
      lines: [`${lastYear} · ${formatDelta(day.cumulative_delta_percent)}`],
    };
  }

  return (
    <Card testID="forecast-projection">
      <CardHeader title={t('forecast.headline')} />
      <HeadlineFigure value={formatCurrency(forecast.revenue)} delta={forecast.revenue_delta_percent} />
      <Text variant="caption" color="secondaryText">
        {t('forecast.versusMonth', {
          amount: formatCurrency(forecast.previous_revenue),
          month: formatDate(forecast.previous_period.from, 'monthYear'),
        })}
      </Text>
      <Chart
        height={220}
        labels={days.map((day) => formatDate(day.date, 'day'))}
        series={[previous, actual, projection]}
        summary={t('forecast.chartSummary', {
          current: formatCurrency(forecast.month_to_date_revenue),
          forecast: formatCurrency(forecast.revenue),
          previous: formatCurrency(forecast.previous_revenue),
        })}
        getTooltip={getTooltip}
      />
      <View style={styles.legend}>
        <ChartLegend series={[actual, projection, previous]} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: { alignItems: 'center', marginTop: 8 },
});
