import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, useCallback, useMemo } from 'react';

import { spacing } from '@/constants/theme';
import { useAppStore } from '@/hooks/useApp';
import { useBottomInset } from '@/hooks/useBottomInset';

import { TransferRow } from './TransferRow';
import { type SectionTitle, TransferSectionHeader } from './TransferSectionHeader';

type ListItem =
  | { type: 'header'; key: SectionTitle }
  | { type: 'transfer'; key: string; isFirst: boolean; isLast: boolean };

/** A new transfer belongs in view at the top; FlashList would otherwise keep the old first row there. */
const CONTENT_POSITION = { disabled: true };

function createSectionItems(title: SectionTitle, ids: string[]): ListItem[] {
  if (ids.length === 0) return [];
  const rows = ids.map((key, index): ListItem => ({
    type: 'transfer',
    key,
    isFirst: index === 0,
    isLast: index === ids.length - 1,
  }));
  return [{ type: 'header', key: title }, ...rows];
}

export function TransferList({ onOpen }: { onOpen: (transferId: string) => void }): ReactElement {
  const activeIds = useAppStore('transfers', (state) => state.activeIds);
  const queuedIds = useAppStore('transfers', (state) => state.queuedIds);
  const finishedIds = useAppStore('transfers', (state) => state.finishedIds);
  const paddingBottom = useBottomInset() + spacing.section;

  const items = useMemo(
    () => [
      ...createSectionItems('Active', activeIds),
      ...createSectionItems('Queued', queuedIds),
      ...createSectionItems('Finished', finishedIds),
    ],
    [activeIds, queuedIds, finishedIds],
  );

  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<ListItem>) =>
      item.type === 'header' ? (
        <TransferSectionHeader title={item.key} />
      ) : (
        <TransferRow transferId={item.key} isFirst={item.isFirst} isLast={item.isLast} onOpen={onOpen} />
      ),
    [onOpen],
  );

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      maintainVisibleContentPosition={CONTENT_POSITION}
      indicatorStyle="white"
      contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom }}
    />
  );
}
