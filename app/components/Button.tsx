import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColorName } from '@/config/colors';
import { radius } from '@/config/layout';
import { createThemedStyles, useTheme } from '@/config/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  outlined: 'primary',
  secondary: 'text',
  destructive: 'negative',
  link: 'primary',
} satisfies Record<string, ColorName>;

interface Props extends Pick<TouchableProps, 'disabled' | 'style'> {
  label: string;
  onPress(): void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isBusy?: boolean;
}

export function Button({ label, onPress, variant = 'primary', icon, isBusy, disabled, style }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];
  const isLink = variant === 'link';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={() => !isBusy && onPress()}
      style={[styles.button, !isLink && styles.filled, styles[variant], style]}
    >
      {isBusy ? <ActivityIndicator color={colors[color]} /> : icon && <Icon name={icon} color={color} />}
      <Text variant={isLink ? 'label' : 'body'} weight="medium" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  filled: { minHeight: 50, paddingHorizontal: 22, paddingVertical: 8, borderRadius: radius.control },
  primary: { backgroundColor: colors.primaryFill },
  secondary: { backgroundColor: colors.card },
  destructive: { backgroundColor: colors.negativeFill },
  outlined: { borderWidth: 1, borderColor: colors.primary },
  link: {},
  label: { flexShrink: 1 },
}));
