import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DecimalValue } from '@/api/types';
import { usePageMetrics } from '@/config/layout';
import { DeltaBadge } from './DeltaBadge';
import { FittedText } from './FittedText';

interface Props {
  value: string;
  /** Omit it for a figure without a comparison; null shows a dash. */
  delta?: DecimalValue;
  variant?: 'figure' | 'largeFigure';
}

/** The main figure of a full-width card, with its change beside it. */
export function HeadlineFigure({ value, delta, variant = 'largeFigure' }: Props): ReactElement {
  const { cardWidth } = usePageMetrics();
  return (
    <View style={styles.row}>
      <FittedText variant={variant} maxWidth={cardWidth}>
        {value}
      </FittedText>
      {delta !== undefined && <DeltaBadge value={delta} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, flexShrink: 1, paddingBottom: 2 },
});
