import { KeyError } from './KeyOperations';

const REFUSAL_MESSAGES = {
  empty: 'There is no key here. Choose or paste a private key.',
  tooLarge: 'This is over 64 KB, too large to be a private key. Choose a file such as id_ed25519.',
  binary: 'This is not a UTF-8 text file. Choose a private key in OpenSSH, PEM or PKCS#8 text format.',
  unknown:
    'This is not a private key. A private key starts with a line such as “-----BEGIN OPENSSH PRIVATE KEY-----”.',
  damaged:
    'This private key is incomplete or damaged. Copy all of it again, from the BEGIN line to the END line.',
  multipleKeys: 'This holds more than one private key. Import them one at a time.',
  publicKey:
    'This is a public key. Import the private key instead: usually the file of the same name without “.pub”.',
  certificate:
    'This is a certificate, and certificate login is not supported. Import the private key that it was issued for.',
  putty:
    'This is a PuTTY key (.ppk). Open it in PuTTYgen, choose Conversions, then Export OpenSSH key, and import that file.',
  puttyV3:
    'This is a PuTTY v3 key (.ppk). Open it in PuTTYgen, choose Conversions, then Export OpenSSH key, and import that file.',
  sshCom: 'This is an SSH.com (SSH2) key. Convert it with “ssh-keygen -i -f FILE” and import the result.',
  pgp: 'This is a PGP key, not an SSH key. Import an SSH private key or generate a new one.',
  hardware:
    'This is a hardware-backed (FIDO) key, which only works with its security key. Generate a new key for this device instead.',
  dsa: 'This is a DSA key, which current servers no longer accept. Generate a new ed25519 key instead.',
  weakRsa:
    'This RSA key is shorter than 1,024 bits, which servers no longer accept. Generate a new ed25519 key instead.',
  algorithm: 'This type of key is not supported. Use an ed25519, RSA or ECDSA (P-256, P-384, P-521) key.',
  encryption:
    'This key’s encryption is not supported. Re-encrypt it with “ssh-keygen -p -f FILE” and import it again.',
  tooManyRounds:
    'This key uses over 1,000 bcrypt rounds, too slow to unlock here. Lower them on a copy with “ssh-keygen -p -a 100 -f FILE”.',
  storedDamaged: 'The stored key cannot be read. Delete it in Settings and import it again.',
  storedByNewerVersion: 'This key was saved by a newer version of Twinport. Update the app to use it.',
} as const;

export function createFormatError(refusal: keyof typeof REFUSAL_MESSAGES): KeyError {
  return new KeyError('unsupportedFormat', REFUSAL_MESSAGES[refusal]);
}

export function createWrongPassphraseError(): KeyError {
  return new KeyError('wrongPassphrase', 'Wrong passphrase for this key.');
}

export function assertPassphrase(passphrase: string | undefined): asserts passphrase is string {
  if (!passphrase) throw new KeyError('passphraseRequired', 'This key is protected. Enter its passphrase.');
}
