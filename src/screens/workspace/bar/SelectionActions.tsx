import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { sizes, spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { getOtherSide, getSelectedEntries } from '@/stores/workspace/paneStore';
import { getDestinationPath } from '@/stores/workspace/Workspace';

import { SIDES } from '../sides';
import type { PaneController } from '../usePaneController';
import { usePathSegments } from '../usePathSegments';

export function SelectionActions({ controller }: { controller: PaneController }): ReactElement {
  const { pane, side, workspace } = controller;
  const otherSide = getOtherSide(side);
  const isEmpty = useStore(pane, (state) => !state.selectedPaths?.size);
  const destinationPath = useStore(workspace.panes[otherSide], (state) =>
    getDestinationPath(otherSide, state),
  );
  const destinationName = usePathSegments(otherSide, destinationPath).at(-1) ?? '/';
  const { transferLabel, transferIcon } = SIDES[side];
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.actions}>
      <Button
        label={destinationPath === null ? transferLabel : `${transferLabel} to ${destinationName}`}
        size={isLargeText ? 'small' : undefined}
        icon={transferIcon}
        isDisabled={isEmpty}
        onPress={() => workspace.transferEntries(side, getSelectedEntries(pane.getState()))}
        style={styles.transferButton}
      />
      <IconButton
        icon="delete"
        accessibilityLabel="Delete selected"
        variant="raised"
        color="danger"
        size={sizes.touchTarget}
        isDisabled={isEmpty}
        onPress={() => controller.deleteEntries(getSelectedEntries(pane.getState()))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.small, padding: 6 },
  transferButton: { flex: 1, minHeight: sizes.touchTarget },
});
