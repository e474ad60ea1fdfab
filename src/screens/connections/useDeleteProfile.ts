import { useStores } from '@/hooks/useApp';
import type { ProfileDraft } from '@/lib/storage/records';
import { formatNames } from '@/lib/text/format';

/** Returns a function that confirms, deletes a profile, and resolves with whether it was deleted. */
export function useDeleteProfile(): (profile: ProfileDraft) => Promise<boolean> {
  const { dialogs, profiles, sessions, toasts } = useStores();

  return async ({ id, name }) => {
    const dependentNames = profiles
      .getState()
      .profiles.filter(({ jumpProfileId }) => jumpProfileId === id)
      .map((dependent) => dependent.name);
    const paragraphs = [
      'The connection and its saved password are removed from this device.',
      sessions.getState().sessions[id]?.state === 'connected' &&
        'It is connected now. Its terminal and running transfers will stop.',
      dependentNames.length > 0 &&
        `It is the jump host of ${formatNames(dependentNames)}, which will need another.`,
    ];
    const isConfirmed = await dialogs.getState().confirm({
      title: `Delete “${name}”?`,
      message: paragraphs.filter(Boolean).join('\n\n'),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return false;

    try {
      await profiles.getState().deleteProfile(id);
    } catch (error) {
      await dialogs.getState().showError(`Could not delete the saved password of ${name}`, error);
      return false;
    }
    toasts.getState().showToast(`Deleted ${name}`);
    return true;
  };
}
