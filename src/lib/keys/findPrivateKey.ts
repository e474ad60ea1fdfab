import { createFormatError } from './keyErrors';
import { type KeyError, MAX_KEY_BYTES } from './KeyOperations';

export type PrivateKeySource =
  | { format: 'openssh'; bytes: Buffer }
  /** PKCS#1, SEC 1 or PKCS#8, in the strict layout that OpenSSL reads. */
  | { format: 'pem'; text: string; isEncrypted: boolean }
  | { format: 'putty'; text: string; isEncrypted: boolean };

const BEGIN_LINE = /-----BEGIN ((?:[A-Z]+ )?PRIVATE KEY)-----/g;
const ENCRYPTION_HEADERS = /Proc-Type:\s*4,ENCRYPTED\s+DEK-Info:\s*([\w-]+),([0-9A-Fa-f]+)/;
const SUPPORTED_PEM_CIPHER = /^(AES-(128|192|256)|DES-EDE3)-CBC$/i;

const OTHER_FORMATS = [
  [/PuTTY-User-Key-File-3:/, 'puttyV3'],
  [/PuTTY-User-Key-File-\d+: ssh-dss/, 'dsa'],
  [/PuTTY-User-Key-File-/, 'putty'],
  [/BEGIN SSH2 ENCRYPTED PRIVATE KEY/, 'sshCom'],
  [/BEGIN PGP /, 'pgp'],
  [/-cert-v01@openssh\.com|BEGIN CERTIFICATE/, 'certificate'],
  [/BEGIN (\w+ )?PUBLIC KEY|(ssh-(ed25519|rsa|dss)|nistp\d{3})(@openssh\.com)?\s+AAAA/, 'publicKey'],
  [/PRIVATE KEY-----|b3BlbnNzaC1rZXktdjE/, 'damaged'],
  [/\0/, 'binary'],
  [/^$/, 'empty'],
] as const;

export function formatPem(label: string, bytes: Buffer, headerLines: string[] = []): string {
  const bodyLines = bytes.toString('base64').match(/.{1,64}/g) ?? [];
  return [`-----BEGIN ${label}-----`, ...headerLines, ...bodyLines, `-----END ${label}-----`, ''].join('\n');
}

function describeOtherFormat(text: string): KeyError {
  return createFormatError(OTHER_FORMATS.find(([pattern]) => pattern.test(text))?.[1] ?? 'unknown');
}

function parsePemBlock(label: string, content: string): PrivateKeySource {
  if (label === 'DSA PRIVATE KEY') throw createFormatError('dsa');
  const [headers, cipherName, iv] = ENCRYPTION_HEADERS.exec(content) ?? [''];
  if (cipherName && !SUPPORTED_PEM_CIPHER.test(cipherName)) throw createFormatError('encryption');

  const base64 = content.replace(headers, '').replace(/\s/g, '');
  if (!/^[A-Za-z0-9+/]+={0,2}$/.test(base64)) throw createFormatError('damaged');
  const bytes = Buffer.from(base64, 'base64');
  if (label === 'OPENSSH PRIVATE KEY') return { format: 'openssh', bytes };

  const headerLines = cipherName ? ['Proc-Type: 4,ENCRYPTED', `DEK-Info: ${cipherName},${iv}`, ''] : [];
  const isEncrypted = cipherName !== undefined || label === 'ENCRYPTED PRIVATE KEY';
  return { format: 'pem', text: formatPem(label, bytes, headerLines), isEncrypted };
}

/**
 * Extracts the one private key in `input`, whatever surrounds it and however its lines are broken or
 * indented. Throws a KeyError that names the format of anything else.
 */
export function findPrivateKey(input: string): PrivateKeySource {
  if (input.length > MAX_KEY_BYTES) throw createFormatError('tooLarge');
  const text = input
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter((line) => line !== '')
    .join('\n');

  // The only PuTTY format that ssh2 reads.
  if (text.startsWith('PuTTY-User-Key-File-2: ssh-rsa')) {
    return { format: 'putty', text, isEncrypted: !text.includes('\nEncryption: none\n') };
  }

  const [beginMatch, ...otherMatches] = text.matchAll(BEGIN_LINE);
  if (!beginMatch) throw describeOtherFormat(text);
  if (otherMatches.length > 0) throw createFormatError('multipleKeys');

  const [beginLine, label = ''] = beginMatch;
  const endIndex = text.indexOf(`-----END ${label}-----`, beginMatch.index);
  if (endIndex === -1) throw createFormatError('damaged');
  const content = text.slice(beginMatch.index + beginLine.length, endIndex);
  // A key copied from JSON or an environment file has escaped line breaks.
  return parsePemBlock(label, content.replace(/\\[rn]/g, '\n'));
}
