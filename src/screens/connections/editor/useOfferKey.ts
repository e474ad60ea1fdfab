import { useStores } from '@/hooks/useApp';
import { linkKey } from '@/lib/profiles/linkKey';
import { formatCount, formatNames } from '@/lib/text/format';

/** Returns a function that offers the key `keyId` to every profile that still lacks `neededKey`. */
export function useOfferKey(): (keyId: string, neededKey: string) => Promise<void> {
  const { dialogs, keys, profiles } = useStores();

  return async (keyId, neededKey) => {
    const key = keys.getState().keys.find(({ id }) => id === keyId);
    const otherProfiles = profiles.getState().profiles.filter((profile) => profile.neededKey === neededKey);
    if (!key || otherProfiles.length === 0) return;

    const isConfirmed = await dialogs.getState().confirm({
      title: `Use “${key.label}” for ${formatCount(otherProfiles.length, 'more connection')}?`,
      message: `${neededKey} is also needed by ${formatNames(otherProfiles.map(({ name }) => name))}.`,
      confirmLabel: 'Use for all',
      cancelLabel: 'Only this one',
    });
    if (isConfirmed)
      await profiles.getState().saveProfiles(otherProfiles.map((profile) => linkKey(profile, key)));
  };
}
