import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FormPicker } from '@/components/ui/FormField';
import { FormGroup } from '@/components/ui/FormGroup';
import { FormSwitch } from '@/components/ui/FormRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { type Segment, SegmentedControl } from '@/components/ui/SegmentedControl';
import { spacing } from '@/constants/theme';
import { useAppStore, useStores } from '@/hooks/useApp';
import { describeKey, KEY_TYPE_LABELS } from '@/lib/keys/describeKey';
import { getKeyAuthMethod } from '@/lib/profiles/linkKey';
import type { AuthMethod, ProfileDraft, SshKey } from '@/lib/storage/records';

import { ProfileField } from './ProfileField';
import type { ProfileForm } from './useProfileForm';

const AUTH_SEGMENTS: Segment<AuthMethod>[] = [
  { value: 'password', label: 'Password' },
  { value: 'key', label: 'Key' },
  { value: 'keyPassphrase', label: 'Key + passphrase' },
];

interface SignInSectionProps {
  form: ProfileForm;
  profile: ProfileDraft;
}

function PasswordGroup({ form, profile }: SignInSectionProps): ReactElement {
  const { field } = useController({ control: form.control, name: 'shouldRememberPassword' });
  const hasSavedPassword = useAppStore('profiles', (state) => state.getProfile(profile.id)?.hasSavedPassword);
  const footer = field.value
    ? 'The password is kept in this device’s secure storage.'
    : 'The password is not kept. Twinport asks for it each time you connect.';

  return (
    <FormGroup footer={footer}>
      <ProfileField
        form={form}
        name="password"
        nextName="defaultRemotePath"
        label="Password"
        placeholder={hasSavedPassword && field.value ? 'Saved' : 'Ask when connecting'}
        secureTextEntry
      />
      <FormSwitch label="Remember password" isOn={field.value} onChange={field.onChange} />
    </FormGroup>
  );
}

function KeyGroup({ form, profile }: SignInSectionProps): ReactElement {
  const navigation = useNavigation();
  const stores = useStores();
  const keys = useAppStore('keys', (state) => state.keys);
  const { field, fieldState } = useController({ control: form.control, name: 'keyId' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectedKey = keys.find(({ id }) => id === field.value);

  function selectKey(key: SshKey | undefined): void {
    if (!key) return;
    form.setValue('authMethod', getKeyAuthMethod(key), { shouldDirty: true });
    field.onChange(key.id);
  }

  function addKey(): void {
    setIsPickerOpen(false);
    navigation.navigate('AddKey');
  }

  const handleKeyAdded = useEffectEvent(selectKey);
  useEffect(
    () =>
      stores.keys.subscribe((state, previous) =>
        handleKeyAdded(state.keys.find((key) => !previous.keys.includes(key))),
      ),
    [stores],
  );

  let footer: string | undefined;
  if (selectedKey?.hasPassphrase) footer = 'Twinport asks for the passphrase each time you connect.';
  else if (!selectedKey && profile.neededKey)
    footer = `Key needed: ${profile.neededKey} is not on this device.`;

  return (
    <>
      <FormGroup footer={footer}>
        <FormPicker
          label="Key"
          value={selectedKey?.label}
          remark={selectedKey && KEY_TYPE_LABELS[selectedKey.type]}
          placeholder="Choose a key"
          error={fieldState.error?.message}
          onPress={() => setIsPickerOpen(true)}
        />
      </FormGroup>
      {isPickerOpen && (
        <OptionSheet
          title={keys.length > 0 ? 'Choose a key' : 'No keys yet'}
          message={
            keys.length > 0 ? undefined : 'Generate a key for this device, or import one you already have.'
          }
          options={keys.map((key) => ({ value: key.id, label: key.label, description: describeKey(key) }))}
          selectedValue={field.value}
          onSelect={(keyId) => selectKey(keys.find(({ id }) => id === keyId))}
          onClose={() => setIsPickerOpen(false)}
        >
          <Button
            label="Add key"
            icon="add"
            variant={keys.length > 0 ? 'secondary' : 'primary'}
            onPress={addKey}
          />
        </OptionSheet>
      )}
    </>
  );
}

export function SignInSection({ form, profile }: SignInSectionProps): ReactElement {
  const stores = useStores();
  const { field } = useController({ control: form.control, name: 'authMethod' });

  /** Keeps the key if it fits `authMethod`, and otherwise takes the only key that does. */
  function changeAuthMethod(authMethod: AuthMethod): void {
    const keyIds = stores.keys
      .getState()
      .keys.filter((key) => getKeyAuthMethod(key) === authMethod)
      .map(({ id }) => id);
    if (authMethod !== 'password' && !keyIds.includes(form.getValues('keyId'))) {
      form.setValue('keyId', (keyIds.length === 1 && keyIds[0]) || '', { shouldDirty: true });
    }
    field.onChange(authMethod);
  }

  return (
    <View>
      <SectionHeader title="Sign in with" />
      <SegmentedControl
        accessibilityLabel="Sign in with"
        segments={AUTH_SEGMENTS}
        value={field.value}
        onChange={changeAuthMethod}
        style={styles.segments}
      />
      {field.value === 'password' ? (
        <PasswordGroup form={form} profile={profile} />
      ) : (
        <KeyGroup form={form} profile={profile} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  segments: { marginBottom: spacing.small },
});
