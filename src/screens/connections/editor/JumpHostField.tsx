import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';

import { FormPicker } from '@/components/ui/FormField';
import { type Option, OptionSheet } from '@/components/ui/OptionSheet';
import { useAppStore } from '@/hooks/useApp';
import { listJumpCandidates } from '@/lib/profiles/jumpChain';
import { sortProfilesByName } from '@/lib/profiles/searchProfiles';
import { formatEndpoint } from '@/lib/ssh/SshTransport';

import type { ProfileForm } from './useProfileForm';

export function JumpHostField({ form, profileId }: { form: ProfileForm; profileId: string }): ReactElement {
  const profiles = useAppStore('profiles', (state) => state.profiles);
  const { field } = useController({ control: form.control, name: 'jumpProfileId' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const jumpProfile = profiles.find(({ id }) => id === field.value);
  const isDeleted = field.value !== '' && !jumpProfile;

  function listOptions(): Option<string>[] {
    const candidates = sortProfilesByName(listJumpCandidates(profileId, profiles));
    return [
      { value: '', label: 'None', description: 'Connect directly' },
      ...candidates.map((profile) => ({
        value: profile.id,
        label: profile.name,
        description: formatEndpoint(profile),
      })),
    ];
  }

  return (
    <>
      <FormPicker
        label="Jump host"
        value={jumpProfile?.name}
        placeholder={isDeleted ? 'Deleted' : 'None'}
        error={isDeleted ? 'Choose another jump host, or None' : undefined}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <OptionSheet
          title="Jump host"
          message="Reach this server through another saved connection."
          options={listOptions()}
          selectedValue={field.value}
          onSelect={field.onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
