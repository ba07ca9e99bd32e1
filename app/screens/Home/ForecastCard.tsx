import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { HeadlineFigure } from '@/components/HeadlineFigure';
import { ShareBar } from '@/components/ShareBar';
import { Text } from '@/components/Text';
import { useFormat } from '@/format/FormatContext';

export function ForecastCard({ forecast }: { forecast: Schemas['ForecastSummary'] }): ReactElement {
  const { t } = useTranslation();
  const { formatCurrency, formatDate } = useFormat();
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Forecast')} style={styles.card} testID="forecast-card">
      <CardHeader
        title={t('home.forecastTitle', { month: formatDate(forecast.period.from, 'month') })}
        accessory={t('home.openDays', { elapsed: forecast.elapsed_open_days, total: forecast.total_open_days })}
      />
      <HeadlineFigure
        variant="figure"
        value={formatCurrency(forecast.revenue)}
        delta={forecast.revenue_delta_percent}
      />
      <ShareBar percent={forecast.progress_percent} />
      <View style={styles.captions}>
        <Text variant="caption" color="secondaryText">
          {t('home.soFar', { amount: formatCurrency(forecast.month_to_date_revenue) })}
        </Text>
        <Text variant="caption" color="secondaryText">
          {formatDate(forecast.previous_period.from, 'shortMonthYear')}: {formatCurrency(forecast.previous_revenue)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  captions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
});
