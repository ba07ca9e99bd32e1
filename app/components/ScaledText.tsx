import type { ReactElement } from 'react';
import { textVariants } from '@/config/typography';
import { Text, type TextProps } from './Text';

interface Props extends TextProps {
  /** Replaces the user's font scale, for text whose room is fixed. */
  scale: number;
}

export function ScaledText({ scale, variant = 'body', style, ...props }: Props): ReactElement {
  const { fontSize, lineHeight } = textVariants[variant];
  const size = { fontSize: fontSize * scale, lineHeight: lineHeight * Math.max(scale, 1) };
  return <Text variant={variant} allowFontScaling={false} style={[size, style]} {...props} />;
}
