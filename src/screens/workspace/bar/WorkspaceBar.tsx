import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { TransferProgressControl } from '@/components/transfers/TransferProgressControl';
import { useUnfinishedTransferCount } from '@/hooks/useUnfinishedTransferCount';
import type { Workspace } from '@/stores/workspace/Workspace';

import type { PaneController } from '../usePaneController';
import { DeletionProgress } from './DeletionProgress';
import { FloatingBar } from './FloatingBar';
import { OtherPaneStatus } from './OtherPaneStatus';
import { SelectionActions } from './SelectionActions';

interface WorkspaceBarProps {
  workspace: Workspace;
  /** The visible pane that is in selection mode. */
  selectingController: PaneController | undefined;
  /** The pane that is not on screen. */
  hiddenController: PaneController | undefined;
  onShowHiddenPane: () => void;
}

/** The floating bar. It shows the most urgent of: a deletion, a selection, the other pane and transfers. */
export function WorkspaceBar({
  workspace,
  selectingController,
  hiddenController,
  onShowHiddenPane,
}: WorkspaceBarProps): ReactElement | null {
  const localDeletion = useStore(workspace.panes.local, (state) => state.deletion);
  const deletion = useStore(workspace.panes.remote, (state) => state.deletion) ?? localDeletion;
  const hasTransfers = useUnfinishedTransferCount() > 0;

  function renderContent(): ReactElement | null {
    if (deletion) return <DeletionProgress deletion={deletion} />;
    if (selectingController) return <SelectionActions controller={selectingController} />;
    if (!hiddenController && !hasTransfers) return null;
    return (
      <View style={[styles.status, !hiddenController && styles.expandedStatus]}>
        {hiddenController && <OtherPaneStatus controller={hiddenController} onPress={onShowHiddenPane} />}
        <TransferProgressControl isExpanded={!hiddenController} />
      </View>
    );
  }

  const content = renderContent();
  return content && <FloatingBar>{content}</FloatingBar>;
}

const styles = StyleSheet.create({
  status: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', paddingRight: 10 },
  expandedStatus: { paddingLeft: 14 },
});
