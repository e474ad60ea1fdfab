import { useStores } from '@/hooks/useApp';
import type { ProfileDraft } from '@/lib/storage/records';

/** Returns a function that confirms, deletes a profile, and resolves with whether it was deleted. */
export function useDeleteProfile(): (profile: ProfileDraft) => Promise<boolean> {
  const { dialogs, profiles, toasts } = useStores();

  return async ({ id, name }) => {
    const dependentNames = profiles
      .getState()
      .profiles.filter(({ jumpProfileId }) => jumpProfileId === id)
      .map((dependent) => dependent.name);
    const jumpWarning =
      dependentNames.length > 0
        ? `\n\nIt is the jump host of ${dependentNames.join(', ')}, which will need another.`
        : '';
    const isConfirmed = await dialogs.getState().confirm({
      title: `Delete ${name}?`,
      message: `The connection and its saved password are removed from this device.${jumpWarning}`,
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
