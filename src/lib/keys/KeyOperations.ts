export const KEY_TYPES = ['ed25519', 'rsa', 'ecdsa'] as const;

export type KeyType = (typeof KEY_TYPES)[number];

export const MAX_KEY_BYTES = 64_000;

export interface KeyMaterial {
  type: KeyType;
  /** One authorized_keys line. */
  publicKey: string;
  /** As `ssh-keygen -l` prints it. */
  fingerprint: string;
  hasPassphrase: boolean;
  /** The value for secure storage. It is encrypted under the passphrase, if the key has one. */
  secret: string;
}

export type KeyErrorReason = 'passphraseRequired' | 'wrongPassphrase' | 'unsupportedFormat';

/** `message` is shown to the user, and never contains key material. */
export class KeyError extends Error {
  override name = 'KeyError';
  readonly reason: KeyErrorReason;

  constructor(reason: KeyErrorReason, message: string) {
    super(message);
    this.reason = reason;
  }
}

/** Decrypting an OpenSSH key takes seconds on a phone. No other format reports progress. */
export interface ImportOptions {
  /** Makes the import reject with a CancelledError. */
  signal?: AbortSignal;
  /** `fraction` rises from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Every method rejects with a KeyError, and none blocks the JavaScript thread for long. */
export interface KeyOperations {
  importKey(privateKeyText: string, passphrase?: string, options?: ImportOptions): Promise<KeyMaterial>;
  /** Generates an ed25519 key. */
  generateKey(comment: string, passphrase?: string): Promise<KeyMaterial>;
  /** Turns a stored `secret` into unencrypted private key text that the transport accepts. */
  unlockKey(secret: string, passphrase?: string): Promise<string>;
}
