import type { ProfileDraft } from '../storage/records';
import { ProfileError } from './ProfileError';

type Hop = Pick<ProfileDraft, 'id' | 'name' | 'jumpProfileId'>;

function createChainError(message: string, chain: Hop[], outcome: string): ProfileError {
  const detail = `${chain.map(({ name }) => name).join(' → ')} ${outcome}`;
  return new ProfileError('PROTOCOL', message, detail, 'Edit the connection and choose another jump host.');
}

/** Returns `profile`, then its jump host, then that host's jump host. Throws on a cycle or a deleted hop. */
export function resolveJumpChain<Profile extends Hop>(profile: Profile, profiles: Profile[]): Profile[] {
  const chain = [profile];
  for (let hop = profile; hop.jumpProfileId !== undefined;) {
    const { jumpProfileId, name } = hop;
    if (chain.some(({ id }) => id === jumpProfileId)) {
      throw createChainError('The jump hosts form a loop', chain, 'leads back to itself');
    }
    const jumpProfile = profiles.find(({ id }) => id === jumpProfileId);
    if (!jumpProfile) {
      throw createChainError(`The jump host of ${name} was deleted`, chain, 'leads to a deleted connection');
    }
    chain.push(jumpProfile);
    hop = jumpProfile;
  }
  return chain;
}

/** Returns the profiles that the profile `profileId` can jump through without forming a cycle. */
export function listJumpCandidates<Profile extends Hop>(profileId: string, profiles: Profile[]): Profile[] {
  const dependentIds = new Map<string | undefined, string[]>();
  for (const { id, jumpProfileId } of profiles) {
    const ids = dependentIds.get(jumpProfileId) ?? [];
    ids.push(id);
    dependentIds.set(jumpProfileId, ids);
  }
  const excludedIds = new Set([profileId]);
  // A Set's iterator also visits the members that are added during the loop.
  for (const excludedId of excludedIds) dependentIds.get(excludedId)?.forEach((id) => excludedIds.add(id));
  return profiles.filter(({ id }) => !excludedIds.has(id));
}
