import { findEntry, followLink } from '../files/entryLookup';
import { FileError } from '../files/FileError';
import type { FileSystem } from '../files/FileSystem';
import { joinPath } from '../files/paths';
import { readFile } from '../files/readFile';
import { saveFile } from '../files/saveFile';

const DIRECTORY_MODE = 0o700;
const FILE_MODE = 0o600;
/** sshd ignores authorized_keys if it, or its directory, has one of these bits. */
const GROUP_OR_OTHER_WRITE_BITS = 0o022;
const MAX_FILE_BYTES = 4_000_000;
const LINE_FEED = 0x0a;

export type InstallResult = 'added' | 'alreadyPresent';

/** Compares the key itself: the options before it and the comment after it may differ. */
function containsKey(authorizedKeys: string, publicKey: string): boolean {
  const [, keyData = ''] = publicKey.split(' ');
  return authorizedKeys.split('\n').some((line) => {
    const fields = line.trim().split(/\s+/);
    return !fields[0]?.startsWith('#') && fields.includes(keyData);
  });
}

/** Works on bytes, so that existing lines survive in any encoding. */
function appendLine(content: Uint8Array, line: string): Uint8Array {
  const isLastLineOpen = content.length > 0 && content[content.length - 1] !== LINE_FEED;
  const addition = new TextEncoder().encode(`${isLastLineOpen ? '\n' : ''}${line}\n`);
  const result = new Uint8Array(content.length + addition.length);
  result.set(content);
  result.set(addition, content.length);
  return result;
}

async function repairMode(fileSystem: FileSystem, path: string, mode: number): Promise<void> {
  const { mode: currentMode = 0 } = await followLink(fileSystem, await fileSystem.stat(path));
  if ((currentMode & GROUP_OR_OTHER_WRITE_BITS) !== 0) await fileSystem.setAttributes(path, { mode });
}

/**
 * Adds the authorized_keys line `publicKey` to ~/.ssh/authorized_keys, unless the key is there. Creates
 * the directory and the file if they are missing, and corrects a mode that sshd would refuse.
 */
export async function installPublicKey(fileSystem: FileSystem, publicKey: string): Promise<InstallResult> {
  const directoryPath = joinPath(await fileSystem.resolvePath('.'), '.ssh');
  const filePath = joinPath(directoryPath, 'authorized_keys');

  if (!(await findEntry(fileSystem, directoryPath))) await fileSystem.mkdir(directoryPath, DIRECTORY_MODE);
  await repairMode(fileSystem, directoryPath, DIRECTORY_MODE);
  if (!(await findEntry(fileSystem, filePath))) {
    const stream = await fileSystem.writeStream(filePath, { isExclusive: true, mode: FILE_MODE });
    await stream.close();
  }
  await repairMode(fileSystem, filePath, FILE_MODE);

  const { bytes, isTruncated } = await readFile(fileSystem, filePath, { maxBytes: MAX_FILE_BYTES });
  if (isTruncated) throw new FileError('unsupported', 'change', filePath, 'The file is larger than 4 MB');
  if (containsKey(new TextDecoder().decode(bytes), publicKey)) return 'alreadyPresent';
  await saveFile(fileSystem, filePath, appendLine(bytes, publicKey));
  return 'added';
}
