import { isEntryError } from '../files/entryLookup';
import { readFile } from '../files/readFile';
import type { PartialFile } from '../files/writeFileSafely';
import type { RunContext } from './RunContext';

const SAMPLE_BYTES = 16 * 1024;

/**
 * Compares the first and the last confirmed bytes of `partial` with the source. That finds a rewrite
 * that kept the size and the date, which SFTP has only in whole seconds, and a tail lost to a power cut.
 */
export async function differsFromSource(
  { source, destination, signal, limitOpenFiles }: RunContext,
  sourcePath: string,
  partial: PartialFile,
): Promise<boolean> {
  const maxBytes = Math.min(SAMPLE_BYTES, partial.offset);

  async function differsAt(offset: number): Promise<boolean> {
    const options = { offset, maxBytes, expectedSize: partial.offset, signal };
    const original = await readFile(source, sourcePath, options);
    const copy = await readFile(destination, partial.path, options);
    return copy.bytes.length === maxBytes && copy.bytes.some((byte, index) => byte !== original.bytes[index]);
  }

  try {
    return (
      maxBytes > 0 &&
      (await limitOpenFiles(async () => (await differsAt(0)) || differsAt(partial.offset - maxBytes)))
    );
  } catch (error) {
    // The write itself deals with a partial file that is missing or short, and with an unreadable source.
    if (isEntryError(error)) return false;
    throw error;
  }
}
