import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';

import { useAppStore, useStores } from '@/hooks/useApp';
import {
  createProfileFormSchema,
  createProfileFormValues,
  type ProfileFormResult,
  type ProfileFormValues,
} from '@/lib/profiles/profileForm';
import type { ProfileDraft } from '@/lib/storage/records';
import type { AppStores } from '@/stores/createAppStores';

export type ProfileForm = UseFormReturn<ProfileFormValues, unknown, ProfileFormResult>;

interface ProfileEditor {
  form: ProfileForm;
  /** The profile as it was when the editor opened. */
  initialProfile: ProfileDraft;
  isNew: boolean;
}

function findInitialProfile(
  stores: AppStores,
  profileId: string = createUuid(),
): Omit<ProfileEditor, 'form'> {
  const savedProfile = stores.profiles.getState().getProfile(profileId);
  if (savedProfile) return { initialProfile: savedProfile, isNew: false };

  const keepAliveSec = stores.settings.getState().settings.defaultKeepAliveSec;
  const blankProfile = {
    id: profileId,
    host: '',
    port: 22,
    username: '',
    authMethod: 'password',
    keepAliveSec,
  } as const;
  const quickProfile = stores.sessions.getState().sessions[profileId]?.profile;
  return { initialProfile: { ...(quickProfile ?? blankProfile), name: '' }, isNew: true };
}

/** Creates the form for a saved profile, a quick connection or, without `profileId`, a new profile. */
export function useProfileForm(profileId: string | undefined): ProfileEditor {
  const stores = useStores();
  const profiles = useAppStore('profiles', (state) => state.profiles);
  const [{ initialProfile, isNew }] = useState(() => findInitialProfile(stores, profileId));
  const schema = useMemo(() => createProfileFormSchema(initialProfile, profiles), [initialProfile, profiles]);
  const form = useForm({
    defaultValues: createProfileFormValues(initialProfile),
    resolver: zodResolver(schema),
    mode: 'all',
  });

  // The sign-in prompt of a test can save a password, which Save would otherwise delete.
  const hasSavedPassword = profiles.find(({ id }) => id === initialProfile.id)?.hasSavedPassword;
  useEffect(() => {
    if (hasSavedPassword) form.setValue('shouldRememberPassword', true);
  }, [form, hasSavedPassword]);

  return { form, initialProfile, isNew };
}
