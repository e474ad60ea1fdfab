import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { MenuButton } from '@/components/ui/Menu';
import { SearchField } from '@/components/ui/SearchField';
import { colors, sizes, spacing } from '@/constants/theme';
import { useAppStore } from '@/hooks/useApp';
import { useDisconnect } from '@/hooks/useDisconnect';
import type { MenuItem } from '@/services/Services';

import type { PaneController } from '../usePaneController';
import { Breadcrumb } from './Breadcrumb';
import { getDirectoryMenu, getSortMenu } from './menus';

interface PaneToolbarProps {
  controller: PaneController;
}

function DirectoryTools({ controller }: PaneToolbarProps): ReactElement {
  const { pane, side, workspace } = controller;
  const disconnect = useDisconnect();
  const isConnected = useAppStore(
    'sessions',
    (state) => state.sessions[workspace.sessionId]?.state === 'connected',
  );
  const { settings, updateSettings } = useAppStore('settings', (state) => state);
  const path = useStore(pane, (state) => state.path);
  const hasListing = useStore(pane, (state) => state.entries !== null);
  const disconnectItem: MenuItem = {
    label: 'Disconnect',
    icon: 'disconnect',
    onSelect: () => disconnect(workspace.sessionId),
  };

  return (
    <View style={styles.tools}>
      <IconButton
        icon="search"
        accessibilityLabel="Filter"
        variant="plain"
        isDisabled={!hasListing}
        onPress={() => pane.getState().setFilterText('')}
      />
      <IconButton
        icon="directoryAdd"
        accessibilityLabel="New folder"
        variant="plain"
        isDisabled={!hasListing}
        onPress={() => path !== null && controller.showSheet({ type: 'newDirectory', parentPath: path })}
      />
      <MenuButton
        icon="sort"
        accessibilityLabel="Sort"
        size={sizes.touchTarget}
        variant="plain"
        title="Sort by"
        sections={getSortMenu(settings, updateSettings)}
      />
      <MenuButton
        icon="more"
        accessibilityLabel="More"
        size={sizes.touchTarget}
        variant="plain"
        sections={[
          ...getDirectoryMenu(controller, path, settings, updateSettings),
          side === 'remote' && isConnected ? [disconnectItem] : [],
        ]}
      />
    </View>
  );
}

export function PaneToolbar({ controller }: PaneToolbarProps): ReactElement {
  const { pane, side } = controller;
  const filterText = useStore(pane, (state) => state.filterText);
  const isRootList = useStore(pane, (state) => side === 'local' && state.path === '/');
  const { setFilterText } = pane.getState();

  if (filterText !== null) {
    return (
      <View style={styles.toolbar}>
        <SearchField
          autoFocus={filterText === ''}
          accessibilityLabel="Filter by name"
          placeholder="Filter by name"
          value={filterText}
          onChangeText={setFilterText}
          style={styles.filter}
        />
        <Button
          label="Cancel"
          accessibilityLabel="Close filter"
          variant="plain"
          size="small"
          onPress={() => setFilterText(null)}
        />
      </View>
    );
  }
  return (
    <View style={styles.toolbar}>
      <Breadcrumb controller={controller} />
      {!isRootList && <DirectoryTools controller={controller} />}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 2,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.separator,
  },
  tools: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.tiny },
  filter: { flex: 1, marginLeft: spacing.gutter, marginVertical: spacing.tiny },
});
