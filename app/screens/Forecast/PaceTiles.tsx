import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DecimalValue, Schemas } from '@/api/types';
import { MetricTile, TileGrid } from '@/components/MetricTile';
import { useFormat } from '@/format/FormatContext';

interface Props {
  forecast: Schemas['ForecastSummary'];
  pace: Schemas['ForecastPace'];
  /** The day of the last actual figures. */
  currentDay: Schemas['ForecastDay'] | undefined;
}

/** The month so far, and what it takes to match last year's. */
export function PaceTiles({ forecast, pace, currentDay }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatCurrency } = useFormat();

  function describeTarget(amount: DecimalValue, caption: string): { value: string; caption: string } {
    if (Number(forecast.previous_revenue) === 0) {
      return { value: formatCurrency(null), caption: t('forecast.noPreviousSales') };
    }
    const isMatched = Number(pace.required_revenue) === 0;
    return { value: formatCurrency(amount), caption: isMatched ? t('forecast.matched') : caption };
  }

  const remainingDays =
    pace.remaining_open_days === 0
      ? t('forecast.noRemainingDays')
      : t('forecast.remainingDays', { count: pace.remaining_open_days });

  return (
    <TileGrid>
      <MetricTile
        icon="chart-line"
        label={t('forecast.soFar')}
        value={formatCurrency(forecast.month_to_date_revenue)}
        caption={t('common.versus', { value: formatCurrency(currentDay?.previous_cumulative_revenue ?? null) })}
        delta={currentDay?.cumulative_delta_percent ?? null}
        testID="tile-so-far"
      />
      <MetricTile
        icon="speedometer"
        label={t('forecast.dailyAverage')}
        value={formatCurrency(pace.average_daily_revenue)}
        caption={t('forecast.elapsedDays', { count: forecast.elapsed_open_days })}
        testID="tile-daily-average"
      />
      <MetricTile
        icon="flag-checkered"
        label={t('forecast.gap')}
        {...describeTarget(pace.required_revenue, t('forecast.gapRemaining'))}
        testID="tile-required"
      />
      <MetricTile
        icon="target"
        label={t('forecast.required')}
        {...describeTarget(pace.required_daily_revenue, remainingDays)}
        testID="tile-required-daily"
      />
    </TileGrid>
  );
}
