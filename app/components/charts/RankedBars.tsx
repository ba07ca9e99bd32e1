import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePageMetrics } from '@/config/layout';
import { createThemedStyles } from '@/config/theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const MIN_BAR_WIDTH = 2;

export interface RankedBar {
  key: string;
  label: string;
  value: number;
  /** The formatted value. */
  text: string;
  /** Last year's value, drawn as a thin bar below. */
  previous?: number;
  /** Ends the screen reader's label, with what the bars alone convey. */
  description?: string;
  onPress(): void;
}

/** Named horizontal bars in the given order. A negative value extends to the left of zero. */
export function RankedBars({ bars }: { bars: readonly RankedBar[] }): ReactElement {
  const styles = useStyles();
  const { cardWidth } = usePageMetrics();
  const values = bars.flatMap(({ value, previous = 0 }) => [value, previous]);
  const minimum = Math.min(0, ...values);
  const unitWidth = (cardWidth - MIN_BAR_WIDTH) / (Math.max(0, ...values) - minimum || 1);

  const getExtent = (value: number) => ({
    marginLeft: (Math.min(value, 0) - minimum) * unitWidth,
    width: Math.max(Math.abs(value) * unitWidth, MIN_BAR_WIDTH),
  });

  return (
    <View style={styles.list}>
      {bars.map(({ key, label, value, text, previous, description, onPress }) => (
        <Touchable
          key={key}
          aria-label={[label, text, description].filter(Boolean).join(', ')}
          onPress={onPress}
          style={styles.row}
        >
          <View style={styles.line}>
            <Text variant="label" style={styles.label}>
              {label}
            </Text>
            <Text variant="label" weight="bold" color={value < 0 ? 'negative' : 'text'}>
              {text}
            </Text>
          </View>
          <View style={styles.track}>
            <View style={[styles.bar, value < 0 && styles.negative, getExtent(value)]} />
          </View>
          {previous !== undefined && <View style={[styles.previous, getExtent(previous)]} />}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { marginTop: 8, marginBottom: -4 },
  row: { justifyContent: 'center', gap: 3, paddingVertical: 7 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: 12 },
  label: { flexGrow: 1, flexShrink: 1, minWidth: '50%', flexBasis: 0 },
  track: { borderRadius: 3, backgroundColor: colors.divider },
  bar: { height: 8, borderRadius: 3, backgroundColor: colors.primary },
  negative: { backgroundColor: colors.negative },
  previous: { height: 4, borderRadius: 2, backgroundColor: colors.previousSeries },
}));
