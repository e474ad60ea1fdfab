import { z } from 'zod';

import { formatEndpoint, type SshEndpoint } from '../ssh/SshTransport';
import type { SecretStore } from './KeyValueStore';

const savedPasswordSchema = z.object({ account: z.string(), password: z.string() });

/** `account` is the `user@host:port` that the password was entered for. */
export type SavedPassword = z.infer<typeof savedPasswordSchema>;

export function formatAccount(endpoint: SshEndpoint): string {
  return formatEndpoint({ ...endpoint, host: endpoint.host.toLowerCase() });
}

/** Returns the text that secure storage holds under a profile id. */
export function serializeSavedPassword(endpoint: SshEndpoint, password: string): string {
  return JSON.stringify({ account: formatAccount(endpoint), password } satisfies SavedPassword);
}

/** Resolves with null if the secret is gone, unreadable or refused: the user is then asked for it. */
export async function readSavedPassword(
  store: SecretStore,
  profileId: string,
): Promise<SavedPassword | null> {
  try {
    const text = await store.getSecret(profileId);
    return text === null ? null : savedPasswordSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
