import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Card } from '@/components/Card';
import { DeltaBadge } from '@/components/DeltaBadge';
import { FittedText } from '@/components/FittedText';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radius, usePageMetrics } from '@/config/layout';
import { createThemedStyles, lightTheme, ThemeContext } from '@/config/theme';
import { useFormat } from '@/format/FormatContext';
import { RevenueCurve } from './RevenueCurve';

interface Props {
  data: Schemas['HomeResponse'];
  onPress(): void;
}

export function TodayCard({ data, onPress }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatCurrency, formatDate, formatDelta, formatHour, formatPercent } = useFormat();
  const { cardWidth } = usePageMetrics();
  const { today, intraday_comparison: intraday } = data;

  // Before the day's first sync today's figures are missing, not zero.
  const current = intraday ? today.current : { revenue: null, margin: null, margin_percent: null };

  const figures = [
    { label: t('measures.margin'), value: formatCurrency(current.margin) },
    { label: t('measures.margin_percent'), value: formatPercent(current.margin_percent) },
    { label: t('home.versusWholeDay'), value: formatDelta(intraday && today.revenue_delta_percent) },
  ];

  return (
    <Card style={styles.card} testID="today-card">
      <Touchable onPress={onPress}>
        <View style={styles.titleLine}>
          <Text variant="label" weight="medium" color="onPrimary" style={styles.title}>
            {t('measures.revenue')}
          </Text>
          <Text variant="caption" color="onPrimary" style={styles.shrink}>
            {t('common.versus', { value: formatDate(today.previous_date, 'full') })}
          </Text>
          <Icon name="chevron-right" color="onPrimary" />
        </View>
        <View style={styles.figureLine}>
          <FittedText variant="largeFigure" color="onPrimary" maxWidth={cardWidth}>
            {formatCurrency(current.revenue)}
          </FittedText>
          {intraday && (
            <View style={styles.sameHour}>
              {/* The card is crimson in both themes, and the light badge stands out on it. */}
              <ThemeContext value={lightTheme}>
                <DeltaBadge value={intraday.revenue_delta_percent} />
              </ThemeContext>
              <Text variant="caption" color="onPrimary" align="right">
                {t('home.versusSameHour', { time: formatHour(intraday.cutoff_hour) })}
              </Text>
            </View>
          )}
        </View>
      </Touchable>
      {data.hours.length > 0 && <RevenueCurve data={data} />}
      <Touchable onPress={onPress} style={styles.figures}>
        {figures.map(({ label, value }) => (
          <View key={label}>
            <Text variant="caption" color="onPrimary">
              {label}
            </Text>
            <Text weight="bold" color="onPrimary">
              {value}
            </Text>
          </View>
        ))}
      </Touchable>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 6, borderRadius: radius.sheet, backgroundColor: colors.primaryFill },
  titleLine: { flexDirection: 'row', alignItems: 'center', marginRight: -6 },
  title: { flexGrow: 1, marginRight: 8 },
  shrink: { flexShrink: 1 },
  figureLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, marginTop: 4 },
  sameHour: { flexGrow: 1, flexShrink: 1, flexBasis: 110, alignItems: 'flex-end', gap: 2 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: 8,
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: colors.onPrimaryFaint,
  },
}));
