import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE, spacing } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';

export const BAR_MIN_HEIGHT = 58;

/** Returns the distance from the floating bar to the bottom of the screen. */
export function useBarMargin(): number {
  return Math.max(useBottomInset() - spacing.tiny, spacing.gap);
}

/** Returns the bottom padding with which the end of a list scrolls clear of the floating bar. */
export function useBarClearance(): number {
  const fontScale = Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
  return useBarMargin() + BAR_MIN_HEIGHT * fontScale + spacing.section;
}
