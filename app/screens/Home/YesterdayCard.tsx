import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { HeadlineFigure } from '@/components/HeadlineFigure';
import { Text } from '@/components/Text';
import { useFormat } from '@/format/FormatContext';

interface Props {
  title: string;
  day: Schemas['DayComparison'];
  onPress(): void;
}

export function YesterdayCard({ title, day, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatCurrency, formatDate, formatPercent } = useFormat();
  return (
    <Card onPress={onPress} style={styles.card} testID="yesterday-card">
      <CardHeader title={title} accessory={t('common.versus', { value: formatDate(day.previous_date, 'full') })} />
      <View style={styles.figures}>
        <HeadlineFigure
          variant="figure"
          value={formatCurrency(day.current.revenue)}
          delta={day.revenue_delta_percent}
        />
        <Text variant="caption" color="secondaryText" style={styles.margin}>
          {t('measures.margin')}{' '}
          <Text variant="label" weight="bold">
            {formatCurrency(day.current.margin)} · {formatPercent(day.current.margin_percent)}
          </Text>
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: 6 },
  margin: { flexShrink: 1 },
});
