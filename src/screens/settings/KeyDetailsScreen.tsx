import { type ReactElement, useState } from 'react';

import { DetailBox } from '@/components/ui/DetailBox';
import { FormGroup } from '@/components/ui/FormGroup';
import { FormRow } from '@/components/ui/FormRow';
import { Header } from '@/components/ui/Header';
import { Hero } from '@/components/ui/Hero';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { TextPromptSheet } from '@/components/ui/TextPromptSheet';
import { useAppStore, useStores } from '@/hooks/useApp';
import { describeKey } from '@/lib/keys/describeKey';
import { keyLabelSchema } from '@/lib/keys/keyLabelSchema';
import type { SshKey } from '@/lib/storage/records';
import { formatDate, formatNames } from '@/lib/text/format';
import type { RootScreenProps } from '@/navigation/routes';

import { PublicKeyCard } from './keys/PublicKeyCard';

function KeyDetails({ sshKey, onDeleted }: { sshKey: SshKey; onDeleted: () => void }): ReactElement {
  const { keys, dialogs, toasts } = useStores();
  const profiles = useAppStore('profiles', (state) => state.profiles);
  const [isRenaming, setIsRenaming] = useState(false);
  const profileNames = formatNames(
    profiles.filter(({ keyId }) => keyId === sshKey.id).map(({ name }) => name),
  );

  async function deleteKey(): Promise<void> {
    const usageWarning = profileNames && `${profileNames} will need another key or a password. `;
    const isConfirmed = await dialogs.getState().confirm({
      title: `Delete “${sshKey.label}”?`,
      message: `${usageWarning}The private key is erased from this device and cannot be recovered.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await keys.getState().deleteKey(sshKey.id);
    } catch (error) {
      return dialogs.getState().showError('Could not delete the key', error);
    }
    toasts.getState().showToast('Key deleted');
    onDeleted();
  }

  return (
    <>
      <Header
        title="Key"
        trailing={
          <IconButton icon="rename" accessibilityLabel="Rename key" onPress={() => setIsRenaming(true)} />
        }
      />
      <ScreenScrollView>
        <Hero icon="key" iconColor="warning" title={sshKey.label} message={describeKey(sshKey)} />
        <PublicKeyCard publicKey={sshKey.publicKey} />
        <DetailBox caption="Fingerprint" subject="Fingerprint" text={sshKey.fingerprint} />
        <FormGroup>
          <FormRow label="Added" value={formatDate(sshKey.createdAt)} />
          <FormRow label="Used by" value={profileNames || 'No connection'} />
        </FormGroup>
        <FormGroup>
          <FormRow label="Delete key" labelColor="danger" onPress={() => void deleteKey()} />
        </FormGroup>
      </ScreenScrollView>
      {isRenaming && (
        <TextPromptSheet
          title="Rename key"
          field={{ label: 'Name' }}
          initialText={sshKey.label}
          submitLabel="Rename"
          validate={(label) => keyLabelSchema.safeParse(label).error?.issues[0]?.message}
          onSubmit={(label) => keys.getState().renameKey(sshKey.id, label.trim())}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}

export function KeyDetailsScreen({ navigation, route }: RootScreenProps<'KeyDetails'>): ReactElement {
  const sshKey = useAppStore('keys', (state) => state.keys.find(({ id }) => id === route.params.keyId));
  return (
    <Screen>
      {sshKey ? <KeyDetails sshKey={sshKey} onDeleted={navigation.goBack} /> : <Header title="Key" />}
    </Screen>
  );
}
