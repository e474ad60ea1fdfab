import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';

import { FormPicker } from '@/components/ui/FormField';
import { useAppStore } from '@/hooks/useApp';

import { JumpHostSheet } from './JumpHostSheet';
import type { ProfileForm } from './useProfileForm';

export function JumpHostField({ form, profileId }: { form: ProfileForm; profileId: string }): ReactElement {
  const profiles = useAppStore('profiles', (state) => state.profiles);
  const { field } = useController({ control: form.control, name: 'jumpProfileId' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const jumpProfile = profiles.find(({ id }) => id === field.value);
  const isDeleted = field.value !== '' && !jumpProfile;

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
        <JumpHostSheet
          profileId={profileId}
          selectedId={field.value}
          onSelect={field.onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
