import { useWindowDimensions } from 'react-native';

const NARROW_WINDOW_WIDTH = 350;

/** Returns whether the window is so narrow that its bars have no room for larger text. */
export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < NARROW_WINDOW_WIDTH;
}
