declare module 'bcrypt-pbkdf' {
  export const HASHSIZE: number;
  /** Writes the Blowfish hash of two SHA-512 digests into `output`, which has HASHSIZE bytes. */
  export function hash(passphraseDigest: Uint8Array, saltDigest: Uint8Array, output: Uint8Array): void;
}
