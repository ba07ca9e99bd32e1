import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, spacing } from '@/config/layout';
import { createThemedStyles } from '@/config/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  caption?: string;
  icon?: IconName;
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  onPress(): void;
}

export function OptionRow({ label, caption, icon, role = 'radio', isSelected = false, onPress }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={[styles.row, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={22} color={isSelected ? 'primary' : 'secondaryText'} />}
      <View style={styles.texts}>
        <Text weight="medium">{label}</Text>
        {caption !== undefined && (
          <Text variant="caption" color="secondaryText">
            {caption}
          </Text>
        )}
      </View>
      {isSelected && <Icon name="check-circle" size={22} color="primary" />}
      {!isSelected && role === 'checkbox' && <Icon name="circle-outline" size={22} color="secondaryText" />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: spacing.card,
    paddingVertical: 10,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  selected: { borderColor: colors.primary },
  texts: { flex: 1 },
}));
