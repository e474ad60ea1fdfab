import { Buffer } from '@craftzdog/react-native-buffer';

export * from '@craftzdog/react-native-buffer';

const ENCODINGS = ['utf8', 'latin1', 'ascii', 'hex', 'base64'] as const;

// ssh2 calls Node's undocumented `utf8Slice`, `utf8Write` and their siblings.
for (const encoding of ENCODINGS) {
  Object.assign(Buffer.prototype, {
    [`${encoding}Slice`](this: Buffer, start?: number, end?: number): string {
      return this.toString(encoding, start, end);
    },
    [`${encoding}Write`](this: Buffer, text: string, offset = 0, length = this.length - offset): number {
      return this.write(text, offset, length, encoding);
    },
  });
}

// ssh2 creates views with `new Buffer[Symbol.species](...)`. On Hermes `Symbol.species` is undefined,
// so both this definition and that lookup use the key "undefined".
Object.defineProperty(Buffer, Symbol.species, { value: Buffer });
