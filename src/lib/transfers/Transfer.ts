import { z } from 'zod';

import { CONN_ERROR_CODES } from '../errors';
import type { FileEntry } from '../files/FileSystem';
import { getBaseName, getParentPath } from '../files/paths';

export const serverIdentitySchema = z.object({
  host: z.string(),
  port: z.number(),
  username: z.string(),
  hostKeyFingerprint: z.string(),
});

const transferNoteSchema = z.object({
  /** `failed` and `skipped` items were not copied; the others were. */
  type: z.enum(['failed', 'skipped', 'renamed', 'restarted']),
  /** Relative to the source directory. Like `message`, it can hold server-supplied text. */
  path: z.string(),
  message: z.string(),
});

export const transferSchema = z.object({
  id: z.string(),
  /** Shared by the transfers of one `enqueue` call. It is the scope of "Apply to all". */
  batchId: z.string(),
  sessionProfileId: z.string(),
  /** The profile name when the transfer was queued. */
  sessionName: z.string(),
  server: serverIdentitySchema,
  direction: z.enum(['upload', 'download']),
  /** The file or directory. For a group, the directory that holds `groupedNames`. */
  sourcePath: z.string(),
  /** The file or directory, under its final name once that is known. For a group, its directory. */
  destPath: z.string(),
  isDirectory: z.boolean(),
  /** Set if the transfer is a group: many small files that were selected together. */
  groupedNames: z.array(z.string()).nullable(),
  status: z.enum(['queued', 'running', 'paused', 'completed', 'failed', 'cancelled']),
  /** 0 for a directory until its pre-walk ends. */
  totalBytes: z.number(),
  doneBytes: z.number(),
  /** Null for a directory until its pre-walk ends. */
  totalFileCount: z.number().nullable(),
  doneFileCount: z.number(),
  /** Bytes per second over the last 3 s. 0 unless the transfer is running. */
  speedBps: z.number(),
  /** Set while the status is `failed`. */
  error: z.object({ code: z.enum(CONN_ERROR_CODES), message: z.string(), detail: z.string() }).nullable(),
  /** At most MAX_NOTE_COUNT, failures first. */
  notes: z.array(transferNoteSchema),
  /** The number of notes of each type, including those that `notes` omits. */
  noteCounts: z.record(transferNoteSchema.shape.type, z.number()),
  createdAt: z.number(),
  finishedAt: z.number().nullable(),
});

/** An immutable snapshot: every change makes a new object. */
export type Transfer = z.infer<typeof transferSchema>;
export type TransferStatus = Transfer['status'];
export type TransferDirection = Transfer['direction'];
export type TransferNote = z.infer<typeof transferNoteSchema>;
/** The account and host key that a transfer is bound to. */
export type ServerIdentity = z.infer<typeof serverIdentitySchema>;

export const MAX_NOTE_COUNT = 200;

export type ConflictResolution = 'overwrite' | 'skip' | 'rename';

export interface TransferSettings {
  maxConcurrent: number;
  conflictPolicy: 'ask' | ConflictResolution;
}

export interface Conflict {
  source: FileEntry;
  /** The entry that has the name already. For a symlink, the size and date are those of its target. */
  destination: FileEntry;
  /** False unless both are files: an overwrite never removes a directory, nor turns a file into one. */
  canOverwrite: boolean;
}

export interface ConflictQuestion extends Conflict {
  id: number;
  transferId: string;
  direction: TransferDirection;
  /** True if the same selection holds other files, which could conflict too. */
  canApplyToAll: boolean;
}

export function isFinished({ status }: Transfer): boolean {
  return status === 'completed' || status === 'failed' || status === 'cancelled';
}

export function canPause({ status }: Transfer): boolean {
  return status === 'running' || status === 'queued';
}

/** Resume continues from the last confirmed byte, and copies what a directory still lacks. */
export function canResume({ status }: Transfer): boolean {
  return status === 'paused' || status === 'failed';
}

/** Retry starts from zero. */
export function canRetry({ status }: Transfer): boolean {
  return status === 'failed' || status === 'cancelled';
}

/** Returns "dump.sql" or, for a group, "a.txt and 199 more". It can hold server-supplied text. */
export function getTransferName({ sourcePath, groupedNames }: Transfer): string {
  if (groupedNames) return `${groupedNames[0]} and ${groupedNames.length - 1} more`;
  return getBaseName(sourcePath);
}

/** Returns the names of the selected entries in the source directory. */
export function getSourceNames({ sourcePath, groupedNames }: Transfer): string[] {
  return groupedNames ?? [getBaseName(sourcePath)];
}

export function getSourceDirectory({ sourcePath, groupedNames }: Transfer): string {
  return groupedNames ? sourcePath : getParentPath(sourcePath);
}

export function getDestinationDirectory({ destPath, groupedNames }: Transfer): string {
  return groupedNames ? destPath : getParentPath(destPath);
}

/** Returns an integer from 0 to 100. A completed transfer reads 100, even if it has no bytes. */
export function getPercent({ status, doneBytes, totalBytes }: Transfer): number {
  if (status === 'completed') return 100;
  return totalBytes === 0 ? 0 : Math.min(100, Math.floor((doneBytes / totalBytes) * 100));
}

/** Returns null while there is no speed to estimate from. */
export function getRemainingSeconds({ doneBytes, totalBytes, speedBps }: Transfer): number | null {
  return speedBps > 0 ? Math.ceil(Math.max(0, totalBytes - doneBytes) / speedBps) : null;
}
