import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { FormGroup } from '@/components/ui/FormGroup';
import { FormRow, type FormRowProps } from '@/components/ui/FormRow';
import { Hero } from '@/components/ui/Hero';
import { Sheet } from '@/components/ui/Sheet';
import { canEnterEntry } from '@/lib/files/entryKinds';
import type { FileEntry } from '@/lib/files/FileSystem';
import { getFileType } from '@/lib/files/fileTypes';
import { formatOctalMode, formatPermissions } from '@/lib/files/permissions';
import { escapeControlCharacters } from '@/lib/text/escapeControlCharacters';
import { formatBytes, formatCount, formatDateTime } from '@/lib/text/format';
import type { MenuItem } from '@/services/Services';

import { getEntryIcon } from '../getEntryIcon';
import { SIDES } from '../sides';
import type { PaneController } from '../usePaneController';
import { ActionTiles } from './ActionTiles';
import { DirectorySizeRow } from './DirectorySizeRow';

interface DetailsSheetProps {
  controller: PaneController;
  entry: FileEntry;
  onClose: () => void;
}

function DetailRow({ value, ...rowProps }: FormRowProps & { value: string }): ReactElement {
  return (
    <FormRow
      labelColor="textSecondary"
      valueColor="textPrimary"
      value={escapeControlCharacters(value)}
      {...rowProps}
    />
  );
}

function getActions(controller: PaneController, entry: FileEntry): MenuItem[] {
  const { side, workspace } = controller;
  const { transferLabel, transferIcon } = SIDES[side];
  const { viewer } = getFileType(entry);
  const openActions: MenuItem[] = [];
  if (canEnterEntry(entry)) {
    openActions.push({
      label: 'Open',
      icon: 'directoryOutline',
      onSelect: () => controller.openEntry(entry),
    });
  } else if (viewer) {
    const icon = viewer === 'text' ? 'edit' : 'show';
    openActions.push({ label: 'Open', icon, onSelect: () => controller.openViewer(entry) });
  }
  return [
    { label: transferLabel, icon: transferIcon, onSelect: () => workspace.transferEntries(side, [entry]) },
    ...openActions,
    { label: 'Rename', icon: 'rename', onSelect: () => controller.showSheet({ type: 'rename', entry }) },
    {
      label: 'Delete',
      icon: 'delete',
      isDestructive: true,
      onSelect: () => controller.deleteEntries([entry]),
    },
  ];
}

export function DetailsSheet({ controller, entry: openedEntry, onClose }: DetailsSheetProps): ReactElement {
  const { pane, side, workspace } = controller;
  const entries = useStore(pane, (state) => state.entries);
  // The listing is newer, and unlike `stat` it has the name of the owner.
  const entry = entries?.find((listed) => listed.entry.path === openedEntry.path)?.entry ?? openedEntry;
  const { kind, mode, path, size } = entry;
  const { category, description } = getFileType(entry);
  const icon = getEntryIcon(category, side);
  const owner = [entry.owner ?? entry.uid, entry.group ?? entry.gid]
    .filter((part) => part !== undefined)
    .join(':');
  // A change of mode would follow a link to its target, whose mode is not the one shown.
  const canChangeMode = kind !== 'symlink';

  const actions = getActions(controller, entry).map((action) => ({
    ...action,
    onSelect(): void {
      onClose();
      action.onSelect();
    },
  }));

  return (
    <Sheet accessibilityLabel="Details" onClose={onClose}>
      <Hero
        icon={icon.name}
        iconColor={icon.color}
        title={escapeControlCharacters(entry.name)}
        message={kind === 'file' ? `${description} · ${formatBytes(size)}` : description}
      />
      <ActionTiles actions={actions} />
      <FormGroup>
        <DetailRow
          label="Path"
          value={workspace.formatPath(side, path)}
          isValueMono
          onPress={() => controller.copyPath(path)}
        />
        {entry.linkTarget !== undefined && <DetailRow label="Target" value={entry.linkTarget} isValueMono />}
        {kind === 'dir' ? (
          <DirectorySizeRow controller={controller} entry={openedEntry} />
        ) : (
          <DetailRow label="Size" value={formatCount(size, 'byte')} />
        )}
        <DetailRow label="Modified" value={formatDateTime(entry.modifiedAt)} />
        {mode !== undefined && (
          <DetailRow
            label="Permissions"
            value={`${formatPermissions(kind, mode)} ${formatOctalMode(mode)}`}
            isValueMono
            valueColor={canChangeMode ? 'accent' : 'textPrimary'}
            onPress={canChangeMode ? () => controller.showSheet({ type: 'permissions', entry }) : undefined}
          />
        )}
        {owner !== '' && <DetailRow label="Owner" value={owner} />}
      </FormGroup>
      {side === 'local' && kind === 'file' && (
        <Button label="Share" icon="share" variant="secondary" onPress={() => controller.shareFile(entry)} />
      )}
    </Sheet>
  );
}
