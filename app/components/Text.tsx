import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import type { ColorName } from '@/config/colors';
import { useTheme } from '@/config/theme';
import { fonts, MAX_FONT_SCALE, textVariants, type TextVariant } from '@/config/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: 'regular' | 'medium' | 'bold';
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function Text({ variant = 'body', weight, color = 'text', align, style, ...props }: TextProps): ReactElement {
  const { colors } = useTheme();
  const appearance = {
    color: colors[color],
    textAlign: align,
    fontFamily: weight ? fonts[weight] : textVariants[variant].fontFamily,
  };
  return (
    <NativeText maxFontSizeMultiplier={MAX_FONT_SCALE} style={[textVariants[variant], appearance, style]} {...props} />
  );
}
