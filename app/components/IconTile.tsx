import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '@/config/theme';
import { Icon, type IconName } from './Icon';

export type IconTone = 'primary' | 'positive' | 'warning' | 'negative';

export function IconTile({ icon, tone = 'primary' }: { icon: IconName; tone?: IconTone }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.tile, styles[tone]]}>
      <Icon name={icon} color={tone} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { width: 36, height: 36, borderRadius: 10, alignItems: 'center', justifyContent: 'center' },
  primary: { backgroundColor: colors.background },
  positive: { backgroundColor: colors.positiveFill },
  warning: { backgroundColor: colors.warningFill },
  negative: { backgroundColor: colors.negativeFill },
}));
