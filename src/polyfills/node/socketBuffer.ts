import { toByteArray } from 'react-native-quick-base64';

import { Buffer as FullBuffer } from './buffer';

/**
 * The part of `Buffer` that react-native-tcp-socket uses. Every received byte passes through
 * `from(text, 'base64')`, where the full implementation decodes twice and then copies in a JavaScript loop.
 */
export const Buffer = {
  isBuffer: FullBuffer.isBuffer,
  concat: FullBuffer.concat,
  from(value: string | Uint8Array, encoding?: string): FullBuffer {
    if (typeof value !== 'string') return FullBuffer.from(value);
    if (encoding !== 'base64') return FullBuffer.from(value, encoding);
    return FullBuffer.from(toByteArray(value).buffer as ArrayBuffer);
  },
};
