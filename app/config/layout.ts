import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_FONT_SCALE } from './typography';

export const spacing = { page: 16, gap: 12, card: 14 };
export const radius = { control: 12, card: 14, sheet: 20, round: 999 };
export const TOUCH_TARGET = 44;
export const PILL_HEIGHT = 34;
export const MAX_PAGE_WIDTH = 640;
const LARGE_FONT_SCALE = 1.5;

interface PageMetrics {
  /** The width between the page's paddings. */
  contentWidth: number;
  /** The width inside a full-width card. */
  cardWidth: number;
  fontScale: number;
  /** Elements that normally share a line need a line each. */
  isLargeText: boolean;
}

export function usePageMetrics(): PageMetrics {
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const contentWidth = Math.min(width - insets.left - insets.right, MAX_PAGE_WIDTH) - 2 * spacing.page;
  return {
    contentWidth,
    cardWidth: contentWidth - 2 * spacing.card,
    fontScale: Math.min(fontScale, MAX_FONT_SCALE),
    isLargeText: fontScale >= LARGE_FONT_SCALE,
  };
}
