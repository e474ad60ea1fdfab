// The data types of RFC 4251, section 5.
import { createFormatError } from './keyErrors';

export function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value, 0);
  return bytes;
}

export function encodeString(value: Uint8Array | string): Buffer {
  const bytes = Buffer.from(value);
  return Buffer.concat([encodeUint32(bytes.length), bytes]);
}

/** Encodes an unsigned big-endian `magnitude` in its shortest two's complement form. */
export function encodeMpint(magnitude: Uint8Array): Buffer {
  const firstIndex = magnitude.findIndex((byte) => byte !== 0);
  if (firstIndex === -1) return encodeString('');
  const signByteCount = (magnitude[firstIndex] ?? 0) >= 0x80 ? 1 : 0;
  return encodeString(
    Buffer.concat([Buffer.alloc(signByteCount), Buffer.from(magnitude).subarray(firstIndex)]),
  );
}

/** Reads the consecutive values of a key. Each method throws a KeyError if too few bytes remain. */
export class SshReader {
  private readonly bytes: Buffer;
  private offset = 0;

  constructor(bytes: Buffer) {
    this.bytes = bytes;
  }

  readBytes(byteCount: number): Buffer {
    const endOffset = this.offset + byteCount;
    if (endOffset > this.bytes.length) throw createFormatError('damaged');
    const value = this.bytes.subarray(this.offset, endOffset);
    this.offset = endOffset;
    return value;
  }

  readUint32(): number {
    return this.readBytes(4).readUInt32BE(0);
  }

  readString(): Buffer {
    return this.readBytes(this.readUint32());
  }

  readText(): string {
    return this.readString().toString('utf8');
  }
}
