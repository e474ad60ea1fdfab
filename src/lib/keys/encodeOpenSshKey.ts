import { type JsonWebKey, randomBytes } from 'node:crypto';

import { formatPem } from './findPrivateKey';
import { createFormatError } from './keyErrors';
import { encodeMpint, encodeString, encodeUint32 } from './sshEncoding';

export const OPENSSH_KEY_MAGIC = 'openssh-key-v1\0';

const PADDING_BLOCK_SIZE = 8;
const UNCOMPRESSED_POINT_TAG = 4;
const SSH_CURVE_NAMES: Record<string, string> = {
  'P-256': 'nistp256',
  'P-384': 'nistp384',
  'P-521': 'nistp521',
};

interface KeyFields {
  publicFields: Buffer[];
  privateFields: Buffer[];
}

function decodeJwkField(field: string | undefined): Buffer {
  if (field === undefined) throw createFormatError('damaged');
  return Buffer.from(field, 'base64url');
}

function encodeJwkIntegers(fields: (string | undefined)[]): Buffer[] {
  return fields.map((field) => encodeMpint(decodeJwkField(field)));
}

/** Both halves are fixed-length strings, not integers: a leading zero byte is significant. */
function encodeEd25519Fields({ x, d }: JsonWebKey): KeyFields {
  const publicKey = decodeJwkField(x);
  const publicFields = [encodeString('ssh-ed25519'), encodeString(publicKey)];
  const keyPair = Buffer.concat([decodeJwkField(d), publicKey]);
  return { publicFields, privateFields: [...publicFields, encodeString(keyPair)] };
}

function encodeRsaFields({ n, e, d, qi, p, q }: JsonWebKey): KeyFields {
  const algorithm = encodeString('ssh-rsa');
  return {
    publicFields: [algorithm, ...encodeJwkIntegers([e, n])],
    privateFields: [algorithm, ...encodeJwkIntegers([n, e, d, qi, p, q])],
  };
}

function encodeEcdsaFields({ x, y, d }: JsonWebKey, curveName: string): KeyFields {
  const point = Buffer.concat([Buffer.from([UNCOMPRESSED_POINT_TAG]), decodeJwkField(x), decodeJwkField(y)]);
  const publicFields = [
    encodeString(`ecdsa-sha2-${curveName}`),
    encodeString(curveName),
    encodeString(point),
  ];
  return { publicFields, privateFields: [...publicFields, ...encodeJwkIntegers([d])] };
}

function encodeKeyFields(jwk: JsonWebKey): KeyFields {
  if (jwk.crv === 'Ed25519') return encodeEd25519Fields(jwk);
  if (jwk.n !== undefined) return encodeRsaFields(jwk);
  const curveName = SSH_CURVE_NAMES[jwk.crv ?? ''];
  if (curveName === undefined) throw createFormatError('algorithm');
  return encodeEcdsaFields(jwk, curveName);
}

/** Returns an unencrypted key file, as OpenSSH's PROTOCOL.key defines it. */
export function formatOpenSshFile(publicBlob: Buffer, privateSection: Buffer): string {
  const bytes = Buffer.concat([
    Buffer.from(OPENSSH_KEY_MAGIC),
    encodeString('none'), // cipher name
    encodeString('none'), // KDF name
    encodeString(''), // KDF options
    encodeUint32(1), // key count
    encodeString(publicBlob),
    encodeString(privateSection),
  ]);
  return formatPem('OPENSSH PRIVATE KEY', bytes);
}

/** Converts a private JSON Web Key to an unencrypted OpenSSH key file. */
export function encodeOpenSshKey(jwk: JsonWebKey, comment: string): string {
  const { publicFields, privateFields } = encodeKeyFields(jwk);
  const checkInteger = randomBytes(4);
  const content = Buffer.concat([checkInteger, checkInteger, ...privateFields, encodeString(comment)]);
  const paddingLength = (PADDING_BLOCK_SIZE - (content.length % PADDING_BLOCK_SIZE)) % PADDING_BLOCK_SIZE;
  const padding = Buffer.from(Array.from({ length: paddingLength }, (_, index) => index + 1));
  return formatOpenSshFile(Buffer.concat(publicFields), Buffer.concat([content, padding]));
}
