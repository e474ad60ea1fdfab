import { ConnError } from '../errors';
import type { ProfileDraft } from '../storage/records';

type Hop = Pick<ProfileDraft, 'id' | 'name' | 'jumpProfileId'>;

/** Returns `profile`, then its jump host, then that host's jump host. Throws on a cycle or a deleted hop. */
export function resolveJumpChain<Profile extends Hop>(profile: Profile, profiles: Profile[]): Profile[] {
  const chain = [profile];
  for (let hop = profile; hop.jumpProfileId !== undefined;) {
    const { jumpProfileId, name } = hop;
    if (chain.some(({ id }) => id === jumpProfileId)) {
      const route = chain.map((member) => member.name).join(' → ');
      throw new ConnError('PROTOCOL', 'The jump hosts form a loop', `${route} leads back to itself`);
    }
    const jumpProfile = profiles.find(({ id }) => id === jumpProfileId);
    if (!jumpProfile) {
      throw new ConnError('PROTOCOL', `The jump host of ${name} was deleted`, 'Choose another jump host');
    }
    chain.push(jumpProfile);
    hop = jumpProfile;
  }
  return chain;
}

/** Returns the profiles that the profile `profileId` can jump through without forming a cycle. */
export function listJumpCandidates<Profile extends Hop>(profileId: string, profiles: Profile[]): Profile[] {
  const excludedIds = new Set([profileId]);
  // A Set's iterator also visits the members that are added during the loop.
  for (const excludedId of excludedIds) {
    for (const { id, jumpProfileId } of profiles) if (jumpProfileId === excludedId) excludedIds.add(id);
  }
  return profiles.filter(({ id }) => !excludedIds.has(id));
}
