import type { ReactElement } from 'react';
import { usePageMetrics } from '@/config/layout';
import { estimateTextWidth, textVariants } from '@/config/typography';
import { ScaledText } from './ScaledText';
import type { TextProps } from './Text';

interface Props extends TextProps {
  children: string;
  maxWidth: number;
}

/** One line that shrinks to `maxWidth`, so that a figure never wraps or loses digits. */
export function FittedText({ maxWidth, variant = 'body', ...props }: Props): ReactElement {
  const { fontScale } = usePageMetrics();
  const scale = Math.min(fontScale, maxWidth / estimateTextWidth(props.children, textVariants[variant].fontSize));
  return <ScaledText variant={variant} scale={scale} numberOfLines={1} {...props} />;
}
