import { type ReactElement, useEffect } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FormGroup } from '@/components/ui/FormGroup';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { PRESSED_OPACITY, spacing } from '@/constants/theme';
import { useAppStore, useStores } from '@/hooks/useApp';
import type { AuthorisedDirectory } from '@/lib/storage/records';
import { escapeControlCharacters } from '@/lib/text/escapeControlCharacters';
import { formatDate } from '@/lib/text/format';

function DirectoryRow({ directory }: { directory: AuthorisedDirectory }): ReactElement {
  const { directories, dialogs, toasts } = useStores();
  const isLost = useAppStore('directories', (state) => state.lostDirectoryIds.includes(directory.id));
  const name = escapeControlCharacters(directory.displayName);
  const status = isLost ? 'Access lost — re-authorise' : `Added ${formatDate(directory.addedAt)}`;

  async function reauthoriseDirectory(): Promise<void> {
    try {
      if (await directories.getState().reauthoriseDirectory(directory.id))
        toasts.getState().showToast('Access restored');
    } catch (error) {
      await dialogs.getState().showError('Could not authorise the folder', error);
    }
  }

  async function revokeDirectory(): Promise<void> {
    const isConfirmed = await dialogs.getState().confirm({
      title: `Revoke access to “${name}”?`,
      message: 'Twinport will no longer reach this folder. Its files are not deleted.',
      confirmLabel: 'Revoke',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await directories.getState().revokeDirectory(directory.id);
      toasts.getState().showToast('Access revoked');
    } catch (error) {
      await dialogs.getState().showError('Could not revoke access', error);
    }
  }

  return (
    <View style={styles.row}>
      <Pressable
        role={isLost ? 'button' : undefined}
        aria-label={`${name}, ${status}`}
        onPress={isLost ? reauthoriseDirectory : undefined}
        style={({ pressed }) => [styles.summary, isLost && pressed && styles.pressed]}
      >
        <IconTile
          icon={isLost ? 'directoryLost' : 'directory'}
          color={isLost ? 'warning' : 'local'}
          size={40}
        />
        <View style={styles.texts}>
          <Text variant="bodyMedium" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="metadata" color={isLost ? 'warning' : 'textSecondary'}>
            {status}
          </Text>
        </View>
      </Pressable>
      <Button
        label="Revoke"
        accessibilityLabel={`Revoke ${name}`}
        size="small"
        variant="plainDanger"
        onPress={() => void revokeDirectory()}
      />
    </View>
  );
}

export function AuthorisedDirectoriesScreen(): ReactElement {
  const { directories, addDirectory, checkAccess } = useAppStore('directories', (state) => state);
  const showError = useAppStore('dialogs', (state) => state.showError);

  useEffect(() => void checkAccess(), [checkAccess]);

  function pickDirectory(): void {
    addDirectory().catch((error: unknown) => showError('Could not add the folder', error));
  }

  return (
    <Screen>
      <Header
        title="Authorised folders"
        trailing={
          directories.length > 0 && (
            <IconButton
              icon="add"
              variant="primary"
              accessibilityLabel="Add folder"
              onPress={pickDirectory}
            />
          )
        }
      />
      {directories.length === 0 ? (
        <EmptyState
          icon="directoryOutline"
          iconColor="local"
          title="No authorised folders"
          message="Twinport reaches only its own documents until you add a folder."
        >
          <Button label="Add folder" onPress={pickDirectory} />
        </EmptyState>
      ) : (
        <ScreenScrollView>
          <FormGroup footer="Twinport reaches only these folders and its own documents.">
            {directories.map((directory) => (
              <DirectoryRow key={directory.id} directory={directory} />
            ))}
          </FormGroup>
        </ScreenScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.gutter },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.gap, paddingVertical: 10 },
  texts: { flex: 1 },
  pressed: { opacity: PRESSED_OPACITY },
});
