import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Hero } from '@/components/ui/Hero';
import { spacing } from '@/constants/theme';
import { useAppStore } from '@/hooks/useApp';
import { DOCUMENTS_PATH } from '@/lib/files/localPaths';
import { formatCount } from '@/lib/text/format';

import type { PaneController } from '../usePaneController';

interface EmptyContent {
  title: string;
  message: string;
  action: { label: string; onPress: () => void };
}

/** Why a listing has no rows, and the next action. */
export function EmptyDirectory({ controller }: { controller: PaneController }): ReactElement {
  const { pane, side } = controller;
  const { path, entries, filterText, setFilterText } = useStore(pane);
  const updateSettings = useAppStore('settings', (state) => state.updateSettings);

  function getContent(): EmptyContent {
    if (filterText) {
      return {
        title: 'No matches',
        message: `No name in this folder contains “${filterText}”.`,
        action: { label: 'Clear filter', onPress: () => setFilterText('') },
      };
    }
    if (entries?.length) {
      return {
        title: 'Only hidden items',
        message: `This folder has ${formatCount(entries.length, 'hidden item')}.`,
        action: { label: 'Show hidden', onPress: () => updateSettings({ isShowingHidden: true }) },
      };
    }
    if (side === 'local' && path === DOCUMENTS_PATH) {
      return {
        title: 'No documents yet',
        message: 'Downloads land here. To upload your own files, add a folder from this device.',
        action: { label: 'Add folder', onPress: controller.addDirectory },
      };
    }
    return {
      title: 'This folder is empty',
      message: `${side === 'local' ? 'Downloads' : 'Uploads'} land here while it is open.`,
      action: {
        label: 'Create a folder',
        onPress: () => path !== null && controller.showSheet({ type: 'newDirectory', parentPath: path }),
      },
    };
  }

  const { title, message, action } = getContent();
  // With a filter, the keyboard covers the middle of the screen.
  return (
    <View style={[styles.empty, !filterText && styles.centred]}>
      <Hero
        icon={filterText ? 'search' : 'directoryOutline'}
        iconColor={side}
        title={title}
        message={message}
      />
      <Button {...action} variant="secondary" />
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    width: '100%',
    maxWidth: 360,
    alignSelf: 'center',
    alignItems: 'center',
    gap: 20,
    padding: spacing.section,
  },
  centred: { flexGrow: 1, justifyContent: 'center' },
});
