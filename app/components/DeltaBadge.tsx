import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DecimalValue } from '@/api/types';
import { radius, usePageMetrics } from '@/config/layout';
import { createThemedStyles } from '@/config/theme';
import { useFormat } from '@/format/FormatContext';
import { roundDecimal } from '@/format/numbers';
import { ScaledText } from './ScaledText';

/** `points` is a change of a percentage; `neutral` is a change, such as of cost, that is neither good nor bad. */
export type DeltaKind = 'percent' | 'points' | 'neutral';

interface Props {
  value: DecimalValue;
  kind?: DeltaKind;
  /** Replaces the user's font scale in a table column. */
  scale?: number;
}

export function DeltaBadge({ value, kind = 'percent', scale }: Props): ReactElement {
  const styles = useStyles();
  const { formatDelta, formatPoints } = useFormat();
  const { fontScale } = usePageMetrics();
  const sign = value === null || kind === 'neutral' ? 0 : Math.sign(roundDecimal(value, 1));
  const tone = sign > 0 ? 'positive' : sign < 0 ? 'negative' : 'neutral';
  return (
    <View style={[styles.badge, styles[tone]]}>
      <ScaledText
        scale={scale ?? fontScale}
        variant="caption"
        weight="bold"
        color={tone === 'neutral' ? 'text' : tone}
        numberOfLines={1}
      >
        {kind === 'points' ? formatPoints(value) : formatDelta(value)}
      </ScaledText>
    </View>
  );
}

export const DELTA_BADGE_PADDING = 7;

const useStyles = createThemedStyles((colors) => ({
  badge: { borderRadius: radius.round, paddingHorizontal: DELTA_BADGE_PADDING, paddingVertical: 2 },
  positive: { backgroundColor: colors.positiveFill },
  negative: { backgroundColor: colors.negativeFill },
  neutral: { backgroundColor: colors.divider },
}));
