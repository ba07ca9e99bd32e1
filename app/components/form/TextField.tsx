import { useState, type ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { radius, spacing } from '@/config/layout';
import { createThemedStyles, useTheme } from '@/config/theme';
import { fonts, MAX_FONT_SCALE } from '@/config/typography';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';

interface Props<Values extends FieldValues> extends TextInputProps {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  /** Shown below the field until there is an error. */
  hint?: string;
  isPassword?: boolean;
}

/** A labelled field of a react-hook-form form, with its error below it. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  isPassword,
  ...inputProps
}: Props<Values>): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { field, fieldState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const errorMessage = fieldState.error?.message;
  useAnnouncement(errorMessage);

  return (
    <View style={styles.container}>
      <Text variant="caption" weight="medium" color="secondaryText" aria-hidden>
        {label}
      </Text>
      <View style={[styles.box, isFocused && styles.focused, errorMessage !== undefined && styles.invalid]}>
        <TextInput
          ref={field.ref}
          aria-label={label}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            field.onBlur();
          }}
          secureTextEntry={isPassword && !isRevealed}
          autoCapitalize="none"
          autoCorrect={false}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.secondaryText}
          style={styles.input}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            isPlain
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'common.hideCharacters' : 'common.showCharacters')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {(errorMessage ?? hint) !== undefined && (
        <Text variant="caption" color={errorMessage ? 'negative' : 'secondaryText'}>
          {errorMessage ?? hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 4,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.negative },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: spacing.card,
    paddingVertical: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
