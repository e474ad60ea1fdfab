import type { ConnectionProfile, ProfileDraft } from '../storage/records';

const RECENT_PROFILE_COUNT = 5;

const nameCollator = new Intl.Collator('en', { numeric: true, sensitivity: 'base' });

export function sortProfilesByName<Profile extends ProfileDraft>(profiles: Profile[]): Profile[] {
  return [...profiles].sort((first, second) => nameCollator.compare(first.name, second.name));
}

/** Returns the profiles whose name, user or host contain every word of `query`, in any case. */
export function searchProfiles<Profile extends ProfileDraft>(profiles: Profile[], query: string): Profile[] {
  const words = query.toLowerCase().split(/\s+/);
  return profiles.filter(({ name, username, host }) => {
    const searchedText = `${name} ${username}@${host}`.toLowerCase();
    return words.every((word) => searchedText.includes(word));
  });
}

/** Returns the five profiles that were opened last, the latest first. */
export function listRecentProfiles(profiles: ConnectionProfile[]): ConnectionProfile[] {
  return profiles
    .filter(({ lastUsedAt }) => lastUsedAt !== undefined)
    .sort((first, second) => (second.lastUsedAt ?? 0) - (first.lastUsedAt ?? 0))
    .slice(0, RECENT_PROFILE_COUNT);
}
