import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePageMetrics } from '@/config/layout';
import { createThemedStyles } from '@/config/theme';
import { estimateTextWidth, textVariants } from '@/config/typography';
import { Text } from '../Text';

const PADDING = 10;
const SIDE_OFFSET = 14;
const MAX_CENTERED_LINE_COUNT = 2;

export interface TooltipContent {
  title: string;
  lines: string[];
}

interface Props extends TooltipContent {
  /** The tooltip is centred on it, as far as the card allows. */
  anchorX: number;
  top: number;
}

export function ChartTooltip({ title, lines, anchorX, top }: Props): ReactElement {
  const styles = useStyles();
  const { cardWidth, fontScale } = usePageMetrics();
  const textWidth = Math.max(
    ...[title, ...lines].map((text) => estimateTextWidth(text, textVariants.caption.fontSize))
  );
  const width = Math.min(textWidth * fontScale + 2 * PADDING + 2, cardWidth);
  // A tall tooltip would hide the top of its own bar, so it moves aside.
  const sideLeft = anchorX > cardWidth / 2 ? anchorX - width - SIDE_OFFSET : anchorX + SIDE_OFFSET;
  const preferredLeft = lines.length > MAX_CENTERED_LINE_COUNT ? sideLeft : anchorX - width / 2;
  const left = Math.min(Math.max(preferredLeft, 0), cardWidth - width);
  return (
    <View style={[styles.tooltip, { top, left, width }]} testID="chart-tooltip">
      <Text variant="caption" weight="bold" color="onOverlay">
        {title}
      </Text>
      {lines.map((text) => (
        <Text key={text} variant="caption" color="onOverlay">
          {text}
        </Text>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tooltip: {
    position: 'absolute',
    pointerEvents: 'none',
    gap: 1,
    paddingHorizontal: PADDING,
    paddingVertical: 7,
    borderRadius: 8,
    backgroundColor: colors.overlay,
  },
}));
