import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '@/config/colors';
import { radius } from '@/config/layout';
import { useTheme } from '@/config/theme';
import { Text } from '../Text';
import type { ChartSeries } from './geometry';

type LegendEntry = Pick<ChartSeries, 'label' | 'color' | 'type'>;

/** The mark repeats the series' shape, so that colour is not its only sign. */
export function SeriesMark({ color, type = 'bar' }: Omit<LegendEntry, 'label'>): ReactElement {
  const fill = { backgroundColor: useTheme().colors[color] };
  if (type !== 'dashed') return <View style={[type === 'bar' ? styles.dot : styles.line, fill]} />;
  return (
    <View style={styles.dashes}>
      <View style={[styles.dash, fill]} />
      <View style={[styles.dash, fill]} />
    </View>
  );
}

interface Props {
  series: readonly LegendEntry[];
  textColor?: ColorName;
}

export function ChartLegend({ series, textColor = 'secondaryText' }: Props): ReactElement {
  return (
    <View aria-hidden style={styles.legend}>
      {series.map(({ label, color, type }) => (
        <View key={label} style={styles.entry}>
          <SeriesMark color={color} type={type} />
          <Text variant="caption" color={textColor}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: 12 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  dot: { width: 8, height: 8, borderRadius: radius.round },
  line: { width: 12, height: 3, borderRadius: radius.round },
  dashes: { flexDirection: 'row', gap: 2 },
  dash: { width: 5, height: 2, borderRadius: radius.round },
});
