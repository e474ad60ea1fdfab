import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import { useAppStore } from '@/hooks/useApp';
import type { FileEntry } from '@/lib/files/FileSystem';

import { useBarClearance } from '../bar/useBarClearance';
import type { PaneController } from '../usePaneController';
import { EmptyDirectory } from './EmptyDirectory';
import { FileRow } from './FileRow';
import { formatPaneSummary } from './formatPaneSummary';

/** Following the visible row would scroll a new first row, or a new sort order, out of view. */
const NO_POSITION_TRACKING = { disabled: true };

function getEntryKey({ path }: FileEntry): string {
  return path;
}

function ListSummary({ controller }: { controller: PaneController }): ReactElement {
  return (
    <Text variant="metadata" color="textTertiary" align="center" style={styles.summary}>
      {useStore(controller.pane, formatPaneSummary)}
    </Text>
  );
}

interface FileListProps {
  controller: PaneController;
  hasSummary: boolean;
}

/** The rows of one directory. Give it the path as its key. */
export function FileList({ controller, hasSummary }: FileListProps): ReactElement {
  const { pane } = controller;
  const rows = useStore(pane, (state) => state.rows);
  const filterText = useStore(pane, (state) => state.filterText ?? '');
  const sortOrder = useAppStore(
    'settings',
    ({ settings }) => `${settings.sortKey} ${settings.isSortDescending}`,
  );
  const paddingBottom = useBarClearance();
  const listRef = useRef<FlashListRef<FileEntry>>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [initialIndex] = useState(() => Math.min(pane.getState().getScrollIndex(), rows.length - 1));

  const arrangement = `${sortOrder} ${filterText}`;
  const shownArrangement = useRef(arrangement);
  useEffect(() => {
    if (shownArrangement.current !== arrangement) listRef.current?.scrollToTop({ animated: false });
    shownArrangement.current = arrangement;
  }, [arrangement]);

  const renderRow = useCallback(
    ({ item }: ListRenderItemInfo<FileEntry>) => <FileRow controller={controller} entry={item} />,
    [controller],
  );

  async function refreshRows(): Promise<void> {
    setIsRefreshing(true);
    await pane.getState().refresh();
    setIsRefreshing(false);
  }

  function saveScrollIndex(): void {
    // An index among filtered rows means nothing once the filter is gone.
    pane.getState().saveScrollIndex(filterText === '' ? (listRef.current?.getFirstVisibleIndex() ?? 0) : 0);
  }

  return (
    <FlashList
      ref={listRef}
      testID={`${controller.side}-list`}
      data={rows}
      renderItem={renderRow}
      keyExtractor={getEntryKey}
      initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
      maintainVisibleContentPosition={NO_POSITION_TRACKING}
      onScroll={saveScrollIndex}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      contentContainerStyle={{ flexGrow: 1, paddingBottom }}
      ListEmptyComponent={<EmptyDirectory controller={controller} />}
      ListFooterComponent={hasSummary && rows.length > 0 ? <ListSummary controller={controller} /> : null}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshRows}
          tintColor={colors.textSecondary}
          colors={[colors.accent]}
          progressBackgroundColor={colors.surfaceRaised}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  summary: { padding: spacing.gutter, paddingBottom: 0 },
});
