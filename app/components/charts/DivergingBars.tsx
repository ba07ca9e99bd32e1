import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePageMetrics } from '@/config/layout';
import { createThemedStyles } from '@/config/theme';
import { estimateTextWidth, textVariants } from '@/config/typography';
import { ScaledText } from '../ScaledText';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const LABEL_SHARE = 0.32;
const INLINE_LABEL_LINE_COUNT = 2;
const MAX_VALUE_SHARE = 0.4;
const MIN_BAR_WIDTH = 2;
const GAP = 8;

export interface DivergingBar {
  key: string;
  label: string;
  value: number;
  /** The formatted value, with its sign. */
  text: string;
  onPress(): void;
}

/** True when `label` wraps into `width` within INLINE_LABEL_LINE_COUNT lines and without breaking a word. */
function fitsInline(label: string, width: number): boolean {
  const measureText = (text: string) => estimateTextWidth(text, textVariants.caption.fontSize);
  return (
    measureText(label) <= width * INLINE_LABEL_LINE_COUNT &&
    label.split(' ').every((word) => measureText(word) <= width)
  );
}

/** Horizontal bars on both sides of zero: gains to the right, losses to the left. Long labels go above their bars. */
export function DivergingBars({ bars }: { bars: readonly DivergingBar[] }): ReactElement {
  const styles = useStyles();
  const { cardWidth, fontScale } = usePageMetrics();
  const textWidth = Math.max(1, ...bars.map(({ text }) => estimateTextWidth(text, textVariants.label.fontSize)));
  const textScale = Math.min(fontScale, (cardWidth * MAX_VALUE_SHARE) / textWidth);
  const labelWidth = cardWidth * LABEL_SHARE;
  const isStacked = bars.some(({ label }) => !fitsInline(label, labelWidth / fontScale));
  const trackWidth = cardWidth - (isStacked ? 0 : labelWidth + GAP) - textWidth * textScale - GAP;

  const minimum = Math.min(0, ...bars.map(({ value }) => value));
  const maximum = Math.max(0, ...bars.map(({ value }) => value));
  const unitWidth = trackWidth / (maximum - minimum || 1);
  const zeroX = -minimum * unitWidth;

  return (
    <View style={styles.list}>
      {bars.map(({ key, label, value, text, onPress }) => {
        const width = value === 0 ? 0 : Math.max(Math.abs(value) * unitWidth, MIN_BAR_WIDTH);
        const position = { width, marginLeft: value < 0 ? zeroX - width : zeroX };
        return (
          <Touchable
            key={key}
            aria-label={`${label}, ${text}`}
            onPress={onPress}
            style={isStacked ? styles.stackedRow : styles.row}
            testID={`bar-${key}`}
          >
            <Text variant="caption" color="secondaryText" style={!isStacked && { width: labelWidth }}>
              {label}
            </Text>
            <View style={styles.figures}>
              <View style={[styles.track, { width: trackWidth }]}>
                <View style={[styles.zeroLine, { left: zeroX }]} />
                <View style={[styles.bar, value < 0 ? styles.negative : styles.positive, position]} />
              </View>
              <ScaledText scale={textScale} variant="label" weight="medium" align="right" style={styles.value}>
                {text}
              </ScaledText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { marginTop: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  stackedRow: { gap: 2, paddingVertical: 6 },
  figures: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: GAP },
  track: { alignSelf: 'stretch', justifyContent: 'center' },
  zeroLine: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.previousSeries },
  bar: { height: 16, borderRadius: 3 },
  positive: { backgroundColor: colors.positive },
  negative: { backgroundColor: colors.negative },
  value: { flex: 1 },
}));
