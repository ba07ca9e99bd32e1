import type { PropsWithChildren, ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, spacing } from '@/config/layout';
import { createThemedStyles } from '@/config/theme';
import { Touchable } from './Touchable';

interface Props extends PropsWithChildren {
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ onPress, style, ...props }: Props): ReactElement {
  const styles = useStyles();
  return onPress ? (
    <Touchable onPress={onPress} style={[styles.card, style]} {...props} />
  ) : (
    <View style={[styles.card, style]} {...props} />
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { backgroundColor: colors.card, borderRadius: radius.card, padding: spacing.card },
}));
