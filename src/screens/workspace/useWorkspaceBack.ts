import { useIsFocused, useNavigation } from '@react-navigation/native';

import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useAppStore } from '@/hooks/useApp';
import { getParentPath } from '@/lib/files/paths';
import type { PaneStore } from '@/stores/workspace/paneStore';

/** Android's back button: leaves selection, closes the filter, goes up in `pane`, and at the top leaves. */
export function useWorkspaceBack(pane: PaneStore): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isCoveredByTerminal = useAppStore('terminals', (state) => state.visibleSessionId !== null);

  useAndroidBack(isFocused && !isCoveredByTerminal, () => {
    const { selectedPaths, filterText, path, setSelection, setFilterText, openDirectory } = pane.getState();
    if (selectedPaths !== null) setSelection(null);
    else if (filterText !== null) setFilterText(null);
    else if (path !== null && path !== '/') openDirectory(getParentPath(path));
    else navigation.goBack();
  });
}
