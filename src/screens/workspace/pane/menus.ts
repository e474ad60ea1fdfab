import { canEnterEntry } from '@/lib/files/entryKinds';
import type { FileEntry } from '@/lib/files/FileSystem';
import { type Settings, SORT_KEYS, type SortKey } from '@/lib/storage/records';
import type { MenuItem } from '@/services/Services';

import { SIDES } from '../sides';
import type { PaneController } from '../usePaneController';

type UpdateSettings = (changes: Partial<Settings>) => void;

const SORT_LABELS: Record<SortKey, { label: string; ascending: string; descending: string }> = {
  name: { label: 'Name', ascending: 'A to Z', descending: 'Z to A' },
  size: { label: 'Size', ascending: 'Smallest first', descending: 'Largest first' },
  date: { label: 'Date', ascending: 'Oldest first', descending: 'Newest first' },
};

function includeIf(isIncluded: boolean, item: MenuItem): MenuItem[] {
  return isIncluded ? [item] : [];
}

export function getEntryMenu(controller: PaneController, entry: FileEntry): MenuItem[][] {
  const { side, workspace } = controller;
  const { transferLabel, transferIcon } = SIDES[side];
  return [
    [
      { label: transferLabel, icon: transferIcon, onSelect: () => workspace.transferEntries(side, [entry]) },
      ...includeIf(side === 'local' && entry.kind === 'file', {
        label: 'Share',
        icon: 'share',
        onSelect: () => controller.shareFile(entry),
      }),
      ...includeIf(side === 'remote' && canEnterEntry(entry), {
        label: 'Open terminal here',
        icon: 'terminal',
        onSelect: () => controller.openTerminal(entry.path),
      }),
    ],
    [
      { label: 'Details', icon: 'info', onSelect: () => controller.showSheet({ type: 'details', entry }) },
      { label: 'Rename', icon: 'rename', onSelect: () => controller.showSheet({ type: 'rename', entry }) },
      { label: 'Copy path', icon: 'copy', onSelect: () => controller.copyPath(entry.path) },
      { label: 'Select', icon: 'select', onSelect: () => workspace.startSelection(side, [entry.path]) },
    ],
    [
      {
        label: 'Delete',
        icon: 'delete',
        isDestructive: true,
        onSelect: () => controller.deleteEntries([entry]),
      },
    ],
  ];
}

export function getSortMenu(
  { sortKey, isSortDescending }: Settings,
  updateSettings: UpdateSettings,
): MenuItem[][] {
  const { ascending, descending } = SORT_LABELS[sortKey];
  return [
    SORT_KEYS.map((key) => ({
      label: SORT_LABELS[key].label,
      isSelected: key === sortKey,
      // Whoever sorts by size or date looks for the largest or the newest.
      onSelect: () => updateSettings({ sortKey: key, isSortDescending: key !== 'name' }),
    })),
    [false, true].map((isDescending) => ({
      label: isDescending ? descending : ascending,
      isSelected: isDescending === isSortDescending,
      onSelect: () => updateSettings({ isSortDescending: isDescending }),
    })),
  ];
}

export function getDirectoryMenu(
  controller: PaneController,
  path: string | null,
  { isShowingHidden }: Settings,
  updateSettings: UpdateSettings,
): MenuItem[][] {
  const { side, pane, workspace } = controller;
  const isDisabled = path === null;
  return [
    [
      { label: 'Select', icon: 'select', isDisabled, onSelect: () => workspace.startSelection(side, []) },
      {
        label: 'Show hidden',
        icon: 'show',
        isSelected: isShowingHidden,
        onSelect: () => updateSettings({ isShowingHidden: !isShowingHidden }),
      },
      { label: 'Refresh', icon: 'refresh', onSelect: () => void pane.getState().refresh() },
    ],
    [
      { label: 'Go to path', icon: 'goTo', onSelect: () => controller.showSheet({ type: 'goToPath' }) },
      side === 'remote'
        ? { label: 'Home folder', icon: 'home', onSelect: controller.openHome }
        : { label: 'All folders', icon: 'device', onSelect: () => pane.getState().openDirectory('/') },
      { label: 'Copy path', icon: 'copy', isDisabled, onSelect: () => controller.copyPath(path ?? '') },
    ],
    [
      side === 'remote'
        ? {
            label: 'Open terminal here',
            icon: 'terminal',
            onSelect: () => controller.openTerminal(path ?? undefined),
          }
        : { label: 'Add folder', icon: 'add', onSelect: controller.addDirectory },
    ],
  ];
}
