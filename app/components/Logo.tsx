import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { lightColors } from '@/config/colors';

export function Logo({ size }: { size: number }): ReactElement {
  const { primaryFill, onPrimary } = lightColors;
  return (
    <Svg width={size} height={size} viewBox="0 0 72 72" aria-hidden>
      <Rect width={72} height={72} rx={18} fill={primaryFill} />
      <Path d="M19 14h34v44l-5.67-4-5.66 4L36 54l-5.67 4-5.66-4L19 58z" fill={onPrimary} />
      <Rect x={25} y={36} width={5.5} height={10} rx={2} fill={primaryFill} />
      <Rect x={33.25} y={30} width={5.5} height={16} rx={2} fill={primaryFill} />
      <Rect x={41.5} y={22} width={5.5} height={24} rx={2} fill={primaryFill} />
    </Svg>
  );
}
