import { createHash } from 'node:crypto';

import type { HostKey } from './SshTransport';

/** Describes a public key in SSH wire format, which starts with its length-prefixed type. */
export function describeHostKey(keyBlob: Buffer): HostKey {
  const digest = createHash('sha256').update(keyBlob).digest('base64');
  return {
    keyType: keyBlob.toString('latin1', 4, 4 + keyBlob.readUInt32BE(0)),
    fingerprintSha256: `SHA256:${digest.replace(/=+$/, '')}`,
  };
}
