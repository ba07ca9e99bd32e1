import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PILL_HEIGHT, radius } from '@/config/layout';
import { createThemedStyles } from '@/config/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Pick<TouchableProps, 'disabled' | 'style'> {
  icon: IconName;
  label: string;
  onPress(): void;
  /** Omits the round background. */
  isPlain?: boolean;
}

export function IconButton({ icon, label, onPress, isPlain, disabled, style }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={() => onPress()} style={[styles.target, style]}>
      <View style={!isPlain && styles.circle}>
        <Icon name={icon} size={isPlain ? 24 : 20} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: PILL_HEIGHT,
    height: PILL_HEIGHT,
    borderRadius: radius.round,
    backgroundColor: colors.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
