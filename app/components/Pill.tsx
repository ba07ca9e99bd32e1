import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PILL_HEIGHT, radius } from '@/config/layout';
import { createThemedStyles } from '@/config/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Pick<TouchableProps, 'aria-label' | 'aria-selected' | 'role' | 'style' | 'testID'> {
  label?: string;
  icon?: IconName;
  trailingIcon?: IconName;
  isActive?: boolean;
  /** For a pill that stretches in its row. */
  isCompact?: boolean;
  onPress(): void;
}

export function Pill({
  label,
  icon,
  trailingIcon,
  isActive,
  isCompact,
  onPress,
  style,
  ...props
}: Props): ReactElement {
  const styles = useStyles();
  const color = isActive ? 'onPrimary' : 'text';
  return (
    <Touchable onPress={() => onPress()} style={[styles.target, style]} {...props}>
      <View style={[styles.pill, isActive && styles.active, isCompact && styles.compact]}>
        {icon && <Icon name={icon} size={17} color={label && !isActive ? 'primary' : color} />}
        {label !== undefined && (
          <Text variant="label" weight="medium" color={color} numberOfLines={1} style={styles.label}>
            {label}
          </Text>
        )}
        {trailingIcon && (
          <View style={styles.trailingIcon}>
            <Icon name={trailingIcon} size={17} color={color} />
          </View>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { justifyContent: 'center' },
  pill: {
    minHeight: PILL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 13,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  active: { backgroundColor: colors.primaryFill },
  compact: { paddingHorizontal: 4 },
  label: { flexShrink: 1 },
  trailingIcon: { marginLeft: -2, marginRight: -4 },
}));
