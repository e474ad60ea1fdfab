import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ReconnectBanner } from '@/components/session/ReconnectBanner';
import { SaveProfileBanner } from '@/components/session/SaveProfileBanner';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { colors, spacing } from '@/constants/theme';
import { useAppStore } from '@/hooks/useApp';
import type { Session } from '@/stores/sessions/sessionStore';
import { getOtherSide, type Side } from '@/stores/workspace/paneStore';

import { WorkspaceBar } from './bar/WorkspaceBar';
import { Pane } from './pane/Pane';
import { WorkspaceSheet } from './sheets/WorkspaceSheet';
import { SIDES } from './sides';
import { useAutoRefresh } from './useAutoRefresh';
import { type SheetRequest, usePaneController } from './usePaneController';
import { useWorkspaceBack } from './useWorkspaceBack';
import { useWorkspaceLayout } from './useWorkspaceLayout';
import { SelectionHeader, WorkspaceHeader } from './WorkspaceHeader';

const BOTH_SIDES: Side[] = ['local', 'remote'];
const SEGMENTS = BOTH_SIDES.map((side) => ({
  value: side,
  label: SIDES[side].label,
  icon: SIDES[side].icon,
  iconColor: side,
}));

/** The Workspace of a session that has connected. */
export function WorkspacePanes({ session }: { session: Session }): ReactElement {
  const workspace = useAppStore('workspaces', (state) => state.getWorkspace(session.id));
  const layout = useWorkspaceLayout();
  // With two panes on screen, the one that was touched last.
  const [activeSide, setActiveSide] = useState<Side>('remote');
  const [sheet, setSheet] = useState<(SheetRequest & { side: Side }) | null>(null);
  const controllers = {
    local: usePaneController(workspace, 'local', setSheet),
    remote: usePaneController(workspace, 'remote', setSheet),
  };
  const isSelecting = {
    local: useStore(workspace.panes.local, (state) => state.selectedPaths !== null),
    remote: useStore(workspace.panes.remote, (state) => state.selectedPaths !== null),
  };
  const isSingle = layout === 'single';
  const visibleSides = isSingle ? [activeSide] : BOTH_SIDES;
  const selectingSide = visibleSides.find((side) => isSelecting[side]);

  useWorkspaceBack(workspace.panes[selectingSide ?? activeSide]);
  useAutoRefresh(workspace);

  useEffect(
    () => () => {
      for (const side of BOTH_SIDES) {
        workspace.panes[side].getState().setSelection(null);
        workspace.panes[side].getState().setFilterText(null);
      }
    },
    [workspace],
  );

  return (
    <>
      {selectingSide ? (
        <SelectionHeader pane={workspace.panes[selectingSide]} />
      ) : (
        <WorkspaceHeader
          session={session}
          isWide={!isSingle}
          onOpenTerminal={() => controllers.remote.openTerminal()}
        />
      )}
      <ReconnectBanner session={session} style={styles.banner} />
      <SaveProfileBanner session={session} style={styles.banner} />
      {isSingle && (
        <SegmentedControl
          accessibilityLabel="Side"
          segments={SEGMENTS}
          value={activeSide}
          onChange={setActiveSide}
          style={styles.switch}
        />
      )}
      <View style={styles.panes}>
        {visibleSides.map((side, index) => (
          <View
            key={side}
            testID={`${side}-pane`}
            onTouchStart={() => setActiveSide(side)}
            style={[styles.pane, index > 0 && styles.secondPane]}
          >
            <Pane
              controller={controllers[side]}
              hasTitle={layout === 'split'}
              isDisconnected={side === 'remote' && session.state !== 'connected'}
            />
          </View>
        ))}
      </View>
      <WorkspaceBar
        workspace={workspace}
        selectingController={selectingSide && controllers[selectingSide]}
        hiddenController={isSingle ? controllers[getOtherSide(activeSide)] : undefined}
        onShowHiddenPane={() => setActiveSide(getOtherSide(activeSide))}
      />
      {sheet && (
        <WorkspaceSheet
          controller={controllers[sheet.side]}
          request={sheet}
          // A sheet can open the next one before it closes itself.
          onClose={() => setSheet((currentSheet) => (currentSheet === sheet ? null : currentSheet))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginBottom: spacing.small },
  switch: { marginHorizontal: spacing.gutter, marginTop: 2, marginBottom: spacing.tiny },
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  secondPane: { borderLeftWidth: StyleSheet.hairlineWidth, borderLeftColor: colors.separator },
});
