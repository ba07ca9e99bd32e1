import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '@/api/types';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { HeadlineFigure } from '@/components/HeadlineFigure';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useFormat } from '@/format/FormatContext';

export function SeasonalCard({ data }: { data: Schemas['ForecastResponse'] }): ReactElement {
  const { t } = useTranslation();
  const { formatCurrency, formatDate, formatDelta } = useFormat();
  const estimate = data.seasonal_estimate;
  if (!estimate) return <Notice icon="history" message={t('forecast.seasonalUnavailable')} />;
  return (
    <Card style={styles.card} testID="seasonal-estimate">
      <CardHeader
        title={t('forecast.seasonal')}
        accessory={t('common.versus', { value: formatDate(data.previous_period.from, 'shortMonthYear') })}
      />
      <HeadlineFigure
        variant="figure"
        value={formatCurrency(estimate.revenue)}
        delta={estimate.revenue_delta_percent}
      />
      <Text variant="caption" color="secondaryText">
        {t('forecast.seasonalMethod', { trend: formatDelta(estimate.trend_percent) })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
});
