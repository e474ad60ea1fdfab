import { useWindowDimensions } from 'react-native';

const MIN_SPLIT_WIDTH = 700;
const MIN_LANDSCAPE_SPLIT_WIDTH = 560;
const MIN_TALL_HEIGHT = 500;

/** `compactSplit` is a phone in landscape, which has no height to spare for the titles of the panes. */
export type WorkspaceLayout = 'single' | 'split' | 'compactSplit';

export function useWorkspaceLayout(): WorkspaceLayout {
  const { width, height } = useWindowDimensions();
  if (width < (width > height ? MIN_LANDSCAPE_SPLIT_WIDTH : MIN_SPLIT_WIDTH)) return 'single';
  return height < MIN_TALL_HEIGHT ? 'compactSplit' : 'split';
}
