import type { Algorithms, ServerHostKeyAlgorithm } from 'ssh2';

/** The signature algorithms of each host key type, strongest first. */
const HOST_KEY_ALGORITHMS: Record<string, ServerHostKeyAlgorithm[]> = {
  'ssh-ed25519': ['ssh-ed25519'],
  'ecdsa-sha2-nistp256': ['ecdsa-sha2-nistp256'],
  'ecdsa-sha2-nistp384': ['ecdsa-sha2-nistp384'],
  'ecdsa-sha2-nistp521': ['ecdsa-sha2-nistp521'],
  'ssh-rsa': ['rsa-sha2-512', 'rsa-sha2-256', 'ssh-rsa'],
};

/** Returns the algorithms to offer. The host key types in `trustedKeyTypes` come first. */
export function getAlgorithms(trustedKeyTypes: string[]): Algorithms {
  const keyTypes = new Set([...trustedKeyTypes, ...Object.keys(HOST_KEY_ALGORITHMS)]);
  return {
    // Group exchange fails in ssh2 2.1.0 with "Invalid DH subgroup generator".
    kex: { append: [], prepend: [], remove: ['diffie-hellman-group-exchange-sha256'] },
    serverHostKey: [...keyTypes].flatMap((keyType) => HOST_KEY_ALGORITHMS[keyType] ?? []),
    // ChaCha20-Poly1305 is last because its MAC runs in JavaScript on the phone.
    cipher: [
      'aes128-gcm@openssh.com',
      'aes256-gcm@openssh.com',
      'aes128-ctr',
      'aes192-ctr',
      'aes256-ctr',
      'chacha20-poly1305@openssh.com',
    ],
    compress: ['none'],
  };
}
