import { type ReactElement, useEffect, useState } from 'react';

import { TextPromptSheet } from '@/components/ui/TextPromptSheet';
import type { FileEntry, NameRules } from '@/lib/files/FileSystem';
import { validateEntryName } from '@/lib/files/validateEntryName';
import { escapeControlCharacters } from '@/lib/text/escapeControlCharacters';

import type { PaneController } from '../usePaneController';

const PERMISSIVE_RULES: NameRules = { reservedCharacters: '', isCaseSensitive: true };

interface NameSheetProps {
  controller: PaneController;
  directoryPath: string;
  /** The entry to rename. Without it, the sheet creates a directory. */
  entry?: FileEntry;
  onClose: () => void;
}

export function NameSheet({ controller, directoryPath, entry, onClose }: NameSheetProps): ReactElement {
  const { pane, side, workspace } = controller;
  const [rules, setRules] = useState(PERMISSIVE_RULES);
  const [siblingNames] = useState(() =>
    (pane.getState().entries ?? [])
      .map((sibling) => sibling.entry.name)
      .filter((name) => name !== entry?.name),
  );

  useEffect(() => {
    const loadRules = async (): Promise<NameRules> =>
      workspace.getFileSystem(side).getNameRules(directoryPath);
    // The rules only make the message earlier: the file system checks the name again.
    loadRules().then(setRules, () => undefined);
  }, [directoryPath, side, workspace]);

  return (
    <TextPromptSheet
      title={entry ? 'Rename' : 'New folder'}
      message={escapeControlCharacters(entry?.name ?? `In ${workspace.formatPath(side, directoryPath)}`)}
      field={{ label: entry ? 'New name' : 'Folder name' }}
      initialText={entry?.name}
      submitLabel={entry ? 'Rename' : 'Create'}
      validate={(name) => validateEntryName(name, rules, siblingNames) ?? undefined}
      onSubmit={(name) =>
        entry
          ? workspace.renameEntry(side, entry, name)
          : workspace.createDirectory(side, directoryPath, name)
      }
      onClose={onClose}
    />
  );
}
