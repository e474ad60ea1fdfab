import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 600;

/** Returns whether the window is so short that decoration should give way: a phone in landscape, or a small one. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}

export function useIsLandscapePhone(): boolean {
  const { width, height } = useWindowDimensions();
  return useIsShortWindow() && width > height;
}
