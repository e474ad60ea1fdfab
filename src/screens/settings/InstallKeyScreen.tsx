import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonStack } from '@/components/ui/ButtonStack';
import { FormGroup } from '@/components/ui/FormGroup';
import { FormRow } from '@/components/ui/FormRow';
import { BackButton, Header } from '@/components/ui/Header';
import { Hero } from '@/components/ui/Hero';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { spacing } from '@/constants/theme';
import { useAppStore, useStores } from '@/hooks/useApp';
import { describeKey } from '@/lib/keys/describeKey';
import { linkKey } from '@/lib/profiles/linkKey';
import { formatEndpoint } from '@/lib/ssh/SshTransport';
import type { ConnectionProfile, SshKey } from '@/lib/storage/records';
import type { RootScreenProps } from '@/navigation/routes';

import { InstallationProgress } from './keys/InstallationProgress';
import { useKeyInstallation } from './keys/useKeyInstallation';

interface KeyChoiceProps {
  profile: ConnectionProfile;
  selectedKey: SshKey | undefined;
  onSelect: (keyId: string | undefined) => void;
  onInstall: () => void;
}

function KeyChoice({ profile, selectedKey, onSelect, onInstall }: KeyChoiceProps): ReactElement {
  const navigation = useNavigation();
  const keys = useAppStore('keys', (state) => state.keys);
  const isOnline = useAppStore('network', (state) => state.isOnline);

  function openAddKey(): void {
    onSelect(undefined);
    navigation.navigate('AddKey');
  }

  return (
    <>
      <Hero
        icon="keyAdd"
        iconColor="warning"
        title="Sign in without a password"
        message={`Adds a public key to ~/.ssh/authorized_keys of ${formatEndpoint(profile)}. The keys already there are kept.`}
      />
      {keys.length === 0 ? (
        <Button label="Add key" onPress={openAddKey} />
      ) : (
        <>
          <FormGroup title="Key">
            {keys.map((key) => (
              <FormRow
                key={key.id}
                label={key.label}
                description={describeKey(key)}
                isSelected={key === selectedKey}
                onPress={() => onSelect(key.id)}
              />
            ))}
            <FormRow label="Add key" labelColor="accent" onPress={openAddKey} />
          </FormGroup>
          <Button
            label={isOnline ? 'Install key' : 'No network'}
            icon={isOnline ? undefined : 'offline'}
            isDisabled={!isOnline}
            onPress={onInstall}
          />
        </>
      )}
    </>
  );
}

function InstallKeyFlow({ profile }: { profile: ConnectionProfile }): ReactElement {
  const navigation = useNavigation();
  const { profiles, toasts, dialogs } = useStores();
  const [selectedKeyId, setSelectedKeyId] = useState<string>();
  // The newest key is the default, so a key that was just added is selected.
  const key = useAppStore('keys', ({ keys }) => keys.find(({ id }) => id === selectedKeyId) ?? keys.at(-1));
  const { status, startInstallation, cancelInstallation } = useKeyInstallation();

  function installKey(): void {
    if (key) void startInstallation(profile, key);
  }

  async function switchToKey(verifiedKey: SshKey): Promise<void> {
    navigation.goBack();
    const isStored = await profiles.getState().saveProfiles([linkKey(profile, verifiedKey)]);
    // After a failed write the stored profile still needs its password. StorageNotice reports the failure.
    if (!isStored) return;
    toasts.getState().showToast(`${profile.name} now uses “${verifiedKey.label}”`);
    try {
      await profiles.getState().forgetPassword(profile.id);
    } catch (error) {
      await dialogs.getState().showError('Could not remove the saved password', error);
    }
  }

  if (status.type === 'idle' || !key) {
    return (
      <KeyChoice profile={profile} selectedKey={key} onSelect={setSelectedKeyId} onInstall={installKey} />
    );
  }
  return (
    <>
      <InstallationProgress status={status} keyLabel={key.label} profileName={profile.name} />
      {status.type === 'running' && (
        <Button label="Cancel" variant="secondary" onPress={cancelInstallation} />
      )}
      {status.type === 'failed' && (
        <ButtonStack>
          <Button label="Try again" onPress={installKey} />
          <Button label="Choose another key" variant="secondary" onPress={cancelInstallation} />
        </ButtonStack>
      )}
      {status.type === 'verified' && (
        <ButtonStack>
          <Button label="Use this key" onPress={() => switchToKey(key)} />
          <Button label="Not now" variant="secondary" onPress={() => navigation.goBack()} />
        </ButtonStack>
      )}
    </>
  );
}

export function InstallKeyScreen({ route }: RootScreenProps<'InstallKey'>): ReactElement {
  const profile = useAppStore('profiles', (state) => state.getProfile(route.params.profileId));
  return (
    <Screen>
      <Header title="Install a key" subtitle={profile?.name} leading={<BackButton icon="close" />} />
      <ScreenScrollView contentStyle={styles.content}>
        {profile && <InstallKeyFlow profile={profile} />}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.gutter },
});
