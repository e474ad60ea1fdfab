import { type ReactElement, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ReconnectBanner } from '@/components/session/ReconnectBanner';
import { Button } from '@/components/ui/Button';
import { ErrorDetail } from '@/components/ui/DetailBox';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { MenuButton } from '@/components/ui/Menu';
import { Screen } from '@/components/ui/Screen';
import { colors, spacing } from '@/constants/theme';
import { useAppStore, useServices, useStores } from '@/hooks/useApp';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useCopyText } from '@/hooks/useCopyText';
import { useMessageText } from '@/hooks/useMessageText';
import type { ViewedFile } from '@/lib/files/loadViewedFile';
import { getBaseName } from '@/lib/files/paths';
import { getDominantLineEnding } from '@/lib/files/textDocument';
import { escapeControlCharacters } from '@/lib/text/escapeControlCharacters';
import { formatBytes } from '@/lib/text/format';
import type { RootScreenProps } from '@/navigation/routes';
import type { MenuItem } from '@/services/Services';

import { FileContent } from './FileContent';
import { TextEditor } from './TextEditor';
import { useViewedFile } from './useViewedFile';

/** Returns "web-prod · 2.1 KB", and names Windows line endings. */
function describeFile(origin: string, file: ViewedFile | undefined): string {
  if (!file) return origin;
  const hasCrLf = file.type === 'text' && getDominantLineEnding(file.document.lineEndings) === '\r\n';
  return `${origin} · ${formatBytes(file.size)}${hasCrLf ? ' · CRLF' : ''}`;
}

export function FileViewerScreen({ route }: RootScreenProps<'FileViewer'>): ReactElement {
  const { sessionId, side, path } = route.params;
  const { localFileSystem } = useServices();
  const { dialogs, workspaces } = useStores();
  const bottomInset = useBottomInset();
  const formatMessage = useMessageText();
  const copyText = useCopyText();
  const session = useAppStore('sessions', (state) =>
    side === 'remote' ? state.sessions[sessionId] : undefined,
  );
  const [workspace] = useState(() => workspaces.getState().getWorkspace(sessionId));
  const location = { workspace, side, path };
  const { file, error, setFile, reloadFile } = useViewedFile(location, session?.state === 'connected');
  const scrollOffsetRef = useRef(0);
  // The editor is open while this is not null.
  const [caretOffset, setCaretOffset] = useState<number | null>(null);
  const name = escapeControlCharacters(getBaseName(path));
  const origin = session?.profile.name ?? 'This device';
  const exportLabel = side === 'local' ? 'Share' : 'Download';
  const banner = session && <ReconnectBanner session={session} style={styles.banner} />;

  function closeEditor(savedFile?: ViewedFile): void {
    if (savedFile) setFile(savedFile);
    setCaretOffset(null);
  }

  /** Hands the file to something that can open it: another app, or first this device. */
  async function exportFile(): Promise<void> {
    try {
      if (side === 'local') await localFileSystem.shareFile(path);
      else workspace.transferEntries(side, [await workspace.getFileSystem(side).stat(path)]);
    } catch (exportError) {
      await dialogs.getState().showError(`Could not ${exportLabel.toLowerCase()} the file`, exportError);
    }
  }

  if (caretOffset !== null && file?.type === 'text') {
    return (
      <Screen isFullWidth>
        <TextEditor
          location={location}
          name={name}
          origin={origin}
          file={file}
          caretOffset={caretOffset}
          banner={banner}
          onClose={closeEditor}
        />
      </Screen>
    );
  }

  const menuItems: MenuItem[] = [
    { label: 'Reload', icon: 'refresh', onSelect: reloadFile },
    { label: exportLabel, icon: side === 'local' ? 'share' : 'download', onSelect: exportFile },
  ];
  if (file?.type === 'text') {
    menuItems.push({
      label: 'Copy text',
      icon: 'copy',
      onSelect: () => copyText(file.document.text, 'Text'),
    });
  }

  return (
    <Screen isFullWidth>
      <Header
        title={name}
        subtitle={describeFile(origin, file)}
        trailing={<MenuButton icon="more" accessibilityLabel="File actions" sections={[menuItems]} />}
      />
      {banner}
      <View style={styles.body}>
        {file && (
          <FileContent
            file={file}
            name={name}
            fallbackAction={{ label: exportLabel, onPress: exportFile }}
            onScrollText={(textOffset) => (scrollOffsetRef.current = textOffset)}
          />
        )}
        {error && (
          <EmptyState
            icon="warning"
            iconColor="warning"
            title="Cannot open this file"
            message={formatMessage(error.message)}
          >
            <ErrorDetail error={error} />
            <Button label="Try again" onPress={reloadFile} />
          </EmptyState>
        )}
        {!file && !error && (
          <ActivityIndicator aria-label="Loading file" color={colors.textSecondary} style={styles.spinner} />
        )}
      </View>
      {file?.type === 'text' && file.document.readOnlyReason === null && (
        <Button
          label="Edit"
          icon="edit"
          onPress={() => setCaretOffset(scrollOffsetRef.current)}
          style={[styles.editButton, { bottom: bottomInset + spacing.gap }]}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginBottom: spacing.small },
  body: { flex: 1, borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.separator },
  editButton: { position: 'absolute', right: spacing.gutter },
  spinner: { flex: 1 },
});
