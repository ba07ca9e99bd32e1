import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DecimalValue } from '@/api/types';
import { spacing, usePageMetrics } from '@/config/layout';
import { Card } from './Card';
import { DeltaBadge, type DeltaKind } from './DeltaBadge';
import { FittedText } from './FittedText';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** In a narrower tile only some changes would fit beside their caption, and neighbours would not align. */
const MIN_INLINE_FOOTER_WIDTH = 150;

interface Props {
  icon: IconName;
  label: string;
  value: string;
  /** A line below the figure, such as a part of it. */
  note?: string;
  /** Last year's value, or a note. */
  caption?: string;
  /** Omit it for a figure without a comparison; null shows a dash. */
  delta?: DecimalValue;
  deltaKind?: DeltaKind;
  testID?: string;
}

export function useTileWidth(): number {
  const { contentWidth, isLargeText } = usePageMetrics();
  return isLargeText ? contentWidth : Math.floor((contentWidth - spacing.gap) / 2);
}

export function MetricTile({ icon, label, value, note, caption, delta, deltaKind, testID }: Props): ReactElement {
  const width = useTileWidth();
  return (
    <Card style={{ width }} testID={testID}>
      <View accessible style={styles.content}>
        <View style={styles.labelRow}>
          <Icon name={icon} size={14} color="primary" />
          <Text variant="caption" color="secondaryText" style={styles.text}>
            {label}
          </Text>
        </View>
        <FittedText variant="figure" maxWidth={width - 2 * spacing.card}>
          {value}
        </FittedText>
        {note !== undefined && (
          <Text variant="caption" color="secondaryText">
            {note}
          </Text>
        )}
        <View style={width < MIN_INLINE_FOOTER_WIDTH ? styles.stackedFooter : styles.footer}>
          {caption !== undefined && (
            <Text variant="caption" color="secondaryText" style={styles.text}>
              {caption}
            </Text>
          )}
          {delta !== undefined && <DeltaBadge value={delta} kind={deltaKind} />}
        </View>
      </View>
    </Card>
  );
}

/** Lays tiles out in two columns, or in one when the text is large. */
export function TileGrid({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  content: { flexGrow: 1, gap: 4 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
    minHeight: 20,
    marginTop: 'auto',
  },
  stackedFooter: { alignItems: 'flex-start', gap: 4 },
  text: { flexShrink: 1 },
});
