import type { Stats } from 'ssh2';

import type { FileEntry, FileKind } from '../../files/FileSystem';
import { isAddressablePath } from './remotePaths';
import type { SftpChannel } from './SftpChannel';
import { getResultOrNull } from './sftpErrors';
import { statPath } from './sftpRequests';

const FILE_TYPE_MASK = 0o170000;
const PERMISSION_MASK = 0o7777;
/** A server that reports no file type has only regular files. */
const FILE_KINDS: Record<number, FileKind> = {
  0: 'file',
  0o100000: 'file',
  0o040000: 'dir',
  0o120000: 'symlink',
};

/** The start of an `ls -l` line: mode, link count, owner, group and size. */
const LONG_NAME_PATTERN = /^\S{10,11}\s+\S+\s+(\S+)\s+(\S.*?)\s+\d+\s/;

/** Each attribute is optional in SFTP. */
type Attributes = Partial<Pick<Stats, 'mode' | 'size' | 'mtime' | 'uid' | 'gid'>>;

function getKind({ mode = 0 }: Attributes): FileKind {
  return FILE_KINDS[mode & FILE_TYPE_MASK] ?? 'special';
}

export function createFileEntry(
  name: string,
  path: string,
  attributes: Attributes,
  longName = '',
): FileEntry {
  const { mode, size = 0, mtime = 0, uid, gid } = attributes;
  const ownerMatch = LONG_NAME_PATTERN.exec(longName);
  return {
    name,
    path,
    kind: getKind(attributes),
    size,
    modifiedAt: mtime * 1000,
    mode: mode === undefined ? undefined : mode & PERMISSION_MASK,
    uid,
    gid,
    owner: ownerMatch?.[1],
    group: ownerMatch?.[2],
  };
}

/** Returns a symlink entry with its target fields, and any other entry unchanged. */
export async function resolveSymlink(channel: SftpChannel, entry: FileEntry): Promise<FileEntry> {
  if (entry.kind !== 'symlink' || !isAddressablePath(entry.path)) return entry;
  const [linkTarget, targetStats] = await Promise.all([
    getResultOrNull(channel.request<string>((sftp, callback) => sftp.readlink(entry.path, callback))),
    getResultOrNull(statPath(channel, entry.path)),
  ]);
  const targetKind = targetStats ? getKind(targetStats) : undefined;
  return {
    ...entry,
    linkTarget: linkTarget ?? undefined,
    targetKind: targetKind === 'symlink' ? undefined : targetKind,
  };
}
