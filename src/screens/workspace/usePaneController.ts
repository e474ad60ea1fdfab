import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { useServices, useStores } from '@/hooks/useApp';
import { useCopyText } from '@/hooks/useCopyText';
import { canEnterEntry } from '@/lib/files/entryKinds';
import type { FileEntry } from '@/lib/files/FileSystem';
import type { AuthorisedDirectory } from '@/lib/storage/records';
import type { PaneStore, Side } from '@/stores/workspace/paneStore';
import type { Workspace } from '@/stores/workspace/Workspace';

export type SheetRequest =
  | { type: 'details' | 'rename' | 'permissions'; entry: FileEntry }
  | { type: 'newDirectory'; parentPath: string }
  | { type: 'goToPath' };

/** One pane and what the user can do in it. Every action reports its own failure. */
export interface PaneController {
  side: Side;
  pane: PaneStore;
  workspace: Workspace;
  showSheet(request: SheetRequest): void;
  /** Enters a directory, or shows the details of anything else. */
  openEntry(entry: FileEntry): void;
  openViewer(entry: FileEntry): void;
  openHome(): void;
  openTerminal(directoryPath?: string): void;
  copyPath(path: string): void;
  shareFile(entry: FileEntry): void;
  deleteEntries(entries: FileEntry[]): void;
  addDirectory(): void;
  reauthoriseDirectory(directoryId: string): void;
}

export function usePaneController(
  workspace: Workspace,
  side: Side,
  onShowSheet: (sheet: SheetRequest & { side: Side }) => void,
): PaneController {
  const navigation = useNavigation();
  const { localFileSystem } = useServices();
  const { dialogs, directories, terminals } = useStores();
  const copyText = useCopyText();

  return useMemo(() => {
    const { sessionId } = workspace;
    const pane = workspace.panes[side];
    const showSheet = (request: SheetRequest): void => onShowSheet({ ...request, side });

    function reportFailure(title: string, operation: Promise<unknown>): void {
      operation.catch((error: unknown) => dialogs.getState().showError(title, error));
    }

    function openGrantedDirectory(directory: AuthorisedDirectory | null): void {
      if (directory) pane.getState().openDirectory(`/${directory.id}`);
    }

    return {
      side,
      pane,
      workspace,
      showSheet,
      openEntry: (entry) =>
        canEnterEntry(entry)
          ? pane.getState().openDirectory(entry.path)
          : showSheet({ type: 'details', entry }),
      openViewer: ({ path }) => navigation.navigate('FileViewer', { sessionId, side, path }),
      openHome: () => reportFailure('Could not open the home folder', workspace.openTypedPath(side, '~')),
      openTerminal: (directoryPath) => terminals.getState().openTerminal(sessionId, directoryPath),
      copyPath: (path) => void copyText(workspace.formatPath(side, path), 'Path'),
      shareFile: ({ path }) => reportFailure('Could not share the file', localFileSystem.shareFile(path)),
      deleteEntries: (entries) => reportFailure('Could not delete', workspace.deleteEntries(side, entries)),
      addDirectory: () =>
        reportFailure(
          'Could not add the folder',
          directories.getState().addDirectory().then(openGrantedDirectory),
        ),
      reauthoriseDirectory: (directoryId) =>
        reportFailure(
          'Could not re-authorise the folder',
          directories.getState().reauthoriseDirectory(directoryId).then(openGrantedDirectory),
        ),
    };
  }, [copyText, dialogs, directories, localFileSystem, navigation, onShowSheet, side, terminals, workspace]);
}
