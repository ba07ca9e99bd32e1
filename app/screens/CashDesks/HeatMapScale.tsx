import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { createThemedStyles } from '@/config/theme';
import { useFormat } from '@/format/FormatContext';
import { calculateOpacity } from './HeatMapGrid';
import { formatAverage } from './heatMapModel';

const INTENSITIES = [0, 0.25, 0.5, 0.75, 1];

export function HeatMapScale({ maximum }: { maximum: string }): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  return (
    <View aria-hidden style={styles.scale}>
      <Text variant="caption" color="secondaryText">
        {format.formatNumber(0)}
      </Text>
      <View style={styles.swatches}>
        {INTENSITIES.map((intensity) => (
          <View key={intensity} style={[styles.swatch, { opacity: calculateOpacity(intensity) }]} />
        ))}
      </View>
      <Text variant="caption" color="secondaryText">
        {formatAverage(maximum, format)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scale: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 6, marginTop: 6 },
  swatches: { flexDirection: 'row', gap: 2 },
  swatch: { width: 20, height: 8, borderRadius: 2, backgroundColor: colors.primary },
}));
