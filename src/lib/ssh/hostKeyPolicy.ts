import { ConnError } from '../errors';
import type { KnownHost } from '../storage/records';
import { formatAddress, type HostKey, type SshEndpoint } from './SshTransport';

type Address = Pick<SshEndpoint, 'host' | 'port'>;

export type HostKeyVerdict =
  | { type: 'trusted' }
  | { type: 'unknown' }
  /** Also when the host is known only by a key of another type. */
  | { type: 'changed'; trustedKey: KnownHost };

export function findKnownHosts(knownHosts: KnownHost[], { host, port }: Address): KnownHost[] {
  const lowerCaseHost = host.toLowerCase();
  return knownHosts.filter((knownHost) => knownHost.host === lowerCaseHost && knownHost.port === port);
}

export function checkHostKey(knownHosts: KnownHost[], address: Address, hostKey: HostKey): HostKeyVerdict {
  const trustedKeys = findKnownHosts(knownHosts, address);
  const trustedKey = trustedKeys.find(({ keyType }) => keyType === hostKey.keyType) ?? trustedKeys[0];
  if (!trustedKey) return { type: 'unknown' };
  return trustedKey.fingerprintSha256 === hostKey.fingerprintSha256
    ? { type: 'trusted' }
    : { type: 'changed', trustedKey };
}

export function createHostKeyMismatchError(
  address: Address,
  trustedKey: HostKey,
  hostKey: HostKey,
): ConnError {
  return new ConnError(
    'HOSTKEY_MISMATCH',
    `Host key for ${formatAddress(address)} has changed`,
    `${formatAddress(address)} · Trusted ${trustedKey.fingerprintSha256}, presented ${hostKey.fingerprintSha256}`,
  );
}

/** Returns the algorithm name as OpenSSH prints it: ED25519, ECDSA or RSA. */
export function formatHostKeyType(keyType: string): string {
  return keyType.startsWith('ecdsa-') ? 'ECDSA' : keyType.replace(/^ssh-/, '').toUpperCase();
}
