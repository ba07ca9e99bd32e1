import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { radius, TOUCH_TARGET } from '@/config/layout';
import { createThemedStyles, useTheme } from '@/config/theme';
import { fonts, MAX_FONT_SCALE } from '@/config/typography';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props {
  value: string;
  onChange(value: string): void;
  isOnCard?: boolean;
}

export function SearchField({ value, onChange, isOnCard }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.field, isOnCard && styles.onCard]}>
      <Icon name="magnify" color="secondaryText" />
      <TextInput
        aria-label={t('common.search')}
        placeholder={t('common.search')}
        placeholderTextColor={colors.secondaryText}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.input}
      />
      {value !== '' && <IconButton isPlain icon="close" label={t('common.clearSearch')} onPress={() => onChange('')} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 12,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  onCard: { backgroundColor: colors.background },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: 15,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
