import type { ConnectionProfile, ProfileDraft } from '../storage/records';
import { foldText, sortNaturally } from '../text/naturalOrder';

const RECENT_PROFILE_COUNT = 5;

export function sortProfilesByName<Profile extends ProfileDraft>(profiles: Profile[]): Profile[] {
  return sortNaturally(profiles, ({ name }) => name);
}

/** Returns the profiles whose name, user or host contain every word of `query`, ignoring case and accents. */
export function searchProfiles<Profile extends ProfileDraft>(profiles: Profile[], query: string): Profile[] {
  const words = foldText(query).split(/\s+/);
  return profiles.filter(({ name, username, host }) => {
    const searchedText = foldText(`${name} ${username}@${host}`);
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
