import type { ReactElement } from 'react';

import { FormGroup } from '@/components/ui/FormGroup';
import { FormRow } from '@/components/ui/FormRow';
import { BackButton, Header } from '@/components/ui/Header';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { useStores } from '@/hooks/useApp';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { ProfileFormResult } from '@/lib/profiles/profileForm';
import type { RootScreenProps } from '@/navigation/routes';

import { useDeleteProfile } from '../useDeleteProfile';
import { ConnectionTestCard } from './ConnectionTestCard';
import { JumpHostField } from './JumpHostField';
import { ProfileField } from './ProfileField';
import { SignInSection } from './SignInSection';
import { useOfferKey } from './useOfferKey';
import { useProfileForm } from './useProfileForm';

export function ProfileEditorScreen({ navigation, route }: RootScreenProps<'ProfileEditor'>): ReactElement {
  const { dialogs, profiles, toasts } = useStores();
  const { form, initialProfile, isNew } = useProfileForm(route.params?.profileId);
  const { isDirty, isValid, isSubmitting } = form.formState;
  const allowLeaving = useDiscardGuard(isDirty);
  const deleteProfile = useDeleteProfile();
  const offerKey = useOfferKey();

  async function saveProfile({ draft, password, shouldRememberPassword }: ProfileFormResult): Promise<void> {
    const { saveProfiles, rememberPassword, forgetPassword } = profiles.getState();
    // A failed write is shown by StorageNotice, and the profile stays in memory.
    if (await saveProfiles([draft])) toasts.getState().showToast(`Saved ${draft.name}`);

    if (!shouldRememberPassword) {
      await forgetPassword(draft.id).catch((error) =>
        dialogs.getState().showError('Could not forget the password', error),
      );
    } else if (password !== undefined && !(await rememberPassword(draft.id, password))) {
      toasts
        .getState()
        .showToast('Secure storage refused the password. Twinport will ask when you connect.', 'error');
    }
    allowLeaving();
    navigation.goBack();
    if (draft.keyId && initialProfile.neededKey) await offerKey(draft.keyId, initialProfile.neededKey);
  }

  async function deleteAndLeave(): Promise<void> {
    if (!(await deleteProfile(initialProfile))) return;
    allowLeaving();
    navigation.popToTop();
  }

  return (
    <Screen>
      <Header
        title={isNew ? 'New connection' : 'Edit connection'}
        leading={<BackButton icon="close" />}
        action={{
          label: 'Save',
          isDisabled: !isValid || isSubmitting,
          onPress: () => form.handleSubmit(saveProfile)(),
        }}
      />
      <ScreenScrollView>
        <FormGroup title="Server">
          <ProfileField form={form} name="name" nextName="host" label="Name" placeholder="Same as host" />
          <ProfileField
            form={form}
            name="host"
            nextName="port"
            label="Host"
            placeholder="Name or IP address"
            inputMode="url"
            isMono
            isErrorDeferred
          />
          <ProfileField form={form} name="port" nextName="username" label="Port" inputMode="numeric" isMono />
          <ProfileField
            form={form}
            name="username"
            nextName={form.watch('authMethod') === 'password' ? 'password' : 'defaultRemotePath'}
            label="Username"
            placeholder="Required"
            isMono
          />
        </FormGroup>
        <SignInSection form={form} profile={initialProfile} />
        <FormGroup title="Options">
          <ProfileField
            form={form}
            name="defaultRemotePath"
            nextName="keepAliveSec"
            label="Start folder"
            placeholder="Home folder"
            isMono
          />
          <JumpHostField form={form} profileId={initialProfile.id} />
          <ProfileField
            form={form}
            name="keepAliveSec"
            label="Keep-alive"
            suffix="seconds"
            inputMode="numeric"
            isMono
          />
        </FormGroup>
        <ConnectionTestCard form={form} />
        {!isNew && (
          <FormGroup>
            <FormRow label="Delete connection" labelColor="danger" onPress={deleteAndLeave} />
          </FormGroup>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
