import { useWindowDimensions } from 'react-native';

import { useIsShortWindow } from '@/hooks/useIsShortWindow';

const MIN_SPLIT_WIDTH = 700;
const MIN_LANDSCAPE_SPLIT_WIDTH = 560;

/** `compactSplit` is a phone in landscape, which has no height to spare for the titles of the panes. */
export type WorkspaceLayout = 'single' | 'split' | 'compactSplit';

export function useWorkspaceLayout(): WorkspaceLayout {
  const { width, height } = useWindowDimensions();
  const isShortWindow = useIsShortWindow();
  if (width < (width > height ? MIN_LANDSCAPE_SPLIT_WIDTH : MIN_SPLIT_WIDTH)) return 'single';
  return isShortWindow ? 'compactSplit' : 'split';
}
