import type { AuthMethod, ProfileDraft, SshKey } from '../storage/records';

export function getKeyAuthMethod(key: SshKey): AuthMethod {
  return key.hasPassphrase ? 'keyPassphrase' : 'key';
}

/** Returns `profile` set to sign in with `key`. */
export function linkKey(profile: ProfileDraft, key: SshKey): ProfileDraft {
  return { ...profile, authMethod: getKeyAuthMethod(key), keyId: key.id, neededKey: undefined };
}
