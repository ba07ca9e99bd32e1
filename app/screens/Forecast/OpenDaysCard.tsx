import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '@/api/types';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { Text } from '@/components/Text';
import { useFormat } from '@/format/FormatContext';
import { OpenDayCalendar } from './OpenDayCalendar';

interface Props {
  data: Schemas['ForecastResponse'];
  forecast: Schemas['ForecastSummary'];
}

/** The open days, and the formula that turns them into the forecast. */
export function OpenDaysCard({ data, forecast }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatCurrency } = useFormat();
  const dayCounts = { elapsed: forecast.elapsed_open_days, total: forecast.total_open_days };
  // The forecast is a sum over shops, so one division gives it only when their day counts agree.
  const hasOneCalendar = data.shops.every(
    (shop) => shop.elapsed_open_days === dayCounts.elapsed && shop.total_open_days === dayCounts.total
  );
  const amounts = {
    revenue: formatCurrency(forecast.month_to_date_revenue),
    forecast: formatCurrency(forecast.revenue),
  };

  return (
    <Card style={styles.card} testID="open-days">
      <CardHeader title={t('forecast.openDays')} accessory={t('forecast.openDayProgress', dayCounts)} />
      <OpenDayCalendar data={data} summary={t('forecast.calendarSummary', dayCounts)} />
      {hasOneCalendar ? (
        <Text variant="label" weight="medium" align="center">
          {t('forecast.formula', { ...dayCounts, ...amounts })}
        </Text>
      ) : (
        <Text variant="caption" color="secondaryText">
          {t('forecast.formulaByShop')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
});
