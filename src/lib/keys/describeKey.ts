import type { SshKey } from '../storage/records';
import type { KeyType } from './KeyOperations';

export const KEY_TYPE_LABELS: Record<KeyType, string> = { ed25519: 'ed25519', rsa: 'RSA', ecdsa: 'ECDSA' };

/** Returns "ed25519" or "RSA · Passphrase". */
export function describeKey({ type, hasPassphrase }: SshKey): string {
  return hasPassphrase ? `${KEY_TYPE_LABELS[type]} · Passphrase` : KEY_TYPE_LABELS[type];
}
