import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DecimalValue } from '@/api/types';
import { radius } from '@/config/layout';
import { createThemedStyles } from '@/config/theme';

/** Decorative: print the share as text too. */
export function ShareBar({ percent }: { percent: DecimalValue }): ReactElement {
  const styles = useStyles();
  const width = `${Math.min(Math.max(Number(percent), 0), 100)}%` as const;
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 6, borderRadius: radius.round, backgroundColor: colors.divider, overflow: 'hidden' },
  fill: { height: 6, borderRadius: radius.round, backgroundColor: colors.primary },
}));
