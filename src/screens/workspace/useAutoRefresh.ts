import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAppStore } from '@/hooks/useApp';
import type { Workspace } from '@/stores/workspace/Workspace';

/** Lists the panes again whenever they come into view, since a shell or another app may have changed files. */
export function useAutoRefresh({ panes }: Workspace): void {
  const isCoveredByTerminal = useAppStore('terminals', (state) => state.visibleSessionId !== null);

  useEffect(() => {
    if (isCoveredByTerminal) return;
    function refreshPanes(): void {
      for (const pane of [panes.local, panes.remote]) {
        if (!pane.getState().isLoading) void pane.getState().refresh();
      }
    }
    refreshPanes();
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') refreshPanes();
    });
    return () => subscription.remove();
  }, [isCoveredByTerminal, panes]);
}
