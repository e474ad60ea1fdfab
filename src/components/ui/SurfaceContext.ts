import { createContext, useContext } from 'react';

import { colors } from '@/constants/theme';

/** True inside a sheet, whose own fill is `surface`. */
export const SurfaceContext = createContext(false);

/** Returns the fill that sets a group or a field off from what is behind it. */
export function useGroupFill(): string {
  return useContext(SurfaceContext) ? colors.surfaceRaised : colors.surface;
}
