import { type ReactElement, useEffect } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { SessionStatusLine } from '@/components/session/SessionStatusLine';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { colors } from '@/constants/theme';
import type { FileEntry } from '@/lib/files/FileSystem';
import { formatBytes, formatCount, formatInteger } from '@/lib/text/format';
import type { Session } from '@/stores/sessions/sessionStore';
import { getSelectedEntries, type PaneStore } from '@/stores/workspace/paneStore';

interface WorkspaceHeaderProps {
  session: Session;
  isWide: boolean;
  onOpenTerminal: () => void;
}

export function WorkspaceHeader({ session, isWide, onOpenTerminal }: WorkspaceHeaderProps): ReactElement {
  return (
    <Header
      title={session.profile.name}
      subtitle={<SessionStatusLine session={session} content={isWide ? 'both' : 'state'} />}
      trailing={
        isWide ? (
          <Button
            label="Terminal"
            icon="terminal"
            variant="secondary"
            size="small"
            onPress={onOpenTerminal}
            style={styles.terminalButton}
          />
        ) : (
          <IconButton icon="terminal" accessibilityLabel="Terminal" onPress={onOpenTerminal} />
        )
      }
    />
  );
}

/** Returns "2.25 GB", "2 folders" or "2.25 GB and 2 folders": the size of a directory is not known. */
function describeSelection(entries: FileEntry[]): string {
  if (entries.length === 0) return 'Tap items to select them';
  const files = entries.filter(({ kind }) => kind === 'file');
  const directoryCount = entries.filter(({ kind }) => kind === 'dir').length;
  const parts = [];
  if (files.length > 0) parts.push(formatBytes(files.reduce((total, { size }) => total + size, 0)));
  if (directoryCount > 0) parts.push(formatCount(directoryCount, 'folder'));
  return parts.join(' and ') || formatCount(entries.length, 'item');
}

export function SelectionHeader({ pane }: { pane: PaneStore }): ReactElement {
  const { rows, selectedPaths, setSelection } = useStore(
    pane,
    useShallow(({ rows, selectedPaths, setSelection }) => ({ rows, selectedPaths, setSelection })),
  );
  const entries = getSelectedEntries({ rows, selectedPaths });
  const isAllSelected = rows.length > 0 && entries.length === rows.length;

  // The keyboard of the filter field would cover the actions in the floating bar.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Header
      title={`${formatInteger(entries.length)} selected`}
      subtitle={describeSelection(entries)}
      leading={
        <IconButton icon="close" accessibilityLabel="Cancel selection" onPress={() => setSelection(null)} />
      }
      trailing={
        <IconButton
          icon="selectAll"
          accessibilityLabel={isAllSelected ? 'Deselect all' : 'Select all'}
          variant={isAllSelected ? 'primary' : 'surface'}
          onPress={() => setSelection(isAllSelected ? [] : rows.map(({ path }) => path))}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  terminalButton: { minHeight: 40, backgroundColor: colors.surface },
});
