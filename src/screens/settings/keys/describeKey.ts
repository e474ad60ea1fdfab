import type { KeyType } from '@/lib/keys/KeyOperations';
import type { SshKey } from '@/lib/storage/records';

export const KEY_TYPE_LABELS: Record<KeyType, string> = { ed25519: 'ed25519', rsa: 'RSA', ecdsa: 'ECDSA' };

/** Returns "ed25519" or "RSA · Passphrase". */
export function describeKey({ type, hasPassphrase }: SshKey): string {
  return hasPassphrase ? `${KEY_TYPE_LABELS[type]} · Passphrase` : KEY_TYPE_LABELS[type];
}
