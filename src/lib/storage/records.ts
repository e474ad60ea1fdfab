import { z } from 'zod';

import { KEY_TYPES } from '../keys/KeyOperations';

export const AUTH_METHODS = ['password', 'key', 'keyPassphrase'] as const;
const CONFLICT_POLICIES = ['ask', 'overwrite', 'skip', 'rename'] as const;
export const SORT_KEYS = ['name', 'size', 'date'] as const;
export const MAX_KEEP_ALIVE_SEC = 600;
export const MAX_NAME_LENGTH = 64;
export const TERMINAL_FONT_SIZE_RANGE = { min: 8, max: 24 } as const;

/** Milliseconds since the epoch. */
const timestamp = z.number();
const port = z.int().min(1).max(65535);
const keepAliveSec = z.int().min(0).max(MAX_KEEP_ALIVE_SEC);

export const connectionProfileSchema = z.object({
  id: z.string(),
  name: z.string().min(1).max(MAX_NAME_LENGTH),
  host: z.string().min(1),
  port,
  username: z.string().min(1),
  authMethod: z.enum(AUTH_METHODS),
  keyId: z.string().optional(),
  /** Marks the profile "Key needed": an imported IdentityFile path, or the label of a deleted key. */
  neededKey: z.string().optional(),
  /** Whether secure storage holds a password under the profile id. */
  hasSavedPassword: z.boolean().optional(),
  jumpProfileId: z.string().optional(),
  defaultRemotePath: z.string().optional(),
  keepAliveSec,
  lastUsedAt: timestamp.optional(),
  createdAt: timestamp,
  updatedAt: timestamp,
  /** The name of the SSH config file. */
  importedFrom: z.string().optional(),
});

export const sshKeySchema = z.object({
  id: z.string(),
  label: z.string(),
  type: z.enum(KEY_TYPES),
  publicKey: z.string(),
  fingerprint: z.string(),
  hasPassphrase: z.boolean(),
  createdAt: timestamp,
});

export const knownHostSchema = z.object({
  id: z.string(),
  /** Lower-case. */
  host: z.string(),
  port,
  keyType: z.string(),
  fingerprintSha256: z.string(),
  addedAt: timestamp,
});

export const authorisedDirectorySchema = z.object({
  id: z.string(),
  displayName: z.string(),
  uri: z.string(),
  addedAt: timestamp,
});

export const settingsSchema = z.object({
  maxConcurrent: z.int().min(1).max(4),
  conflictPolicy: z.enum(CONFLICT_POLICIES),
  defaultKeepAliveSec: keepAliveSec,
  terminalFontSize: z.int().min(TERMINAL_FONT_SIZE_RANGE.min).max(TERMINAL_FONT_SIZE_RANGE.max),
  sortKey: z.enum(SORT_KEYS),
  isSortDescending: z.boolean(),
  isShowingHidden: z.boolean(),
});

export type AuthMethod = (typeof AUTH_METHODS)[number];
export type ConflictPolicy = (typeof CONFLICT_POLICIES)[number];
export type SortKey = (typeof SORT_KEYS)[number];
export type ConnectionProfile = z.infer<typeof connectionProfileSchema>;
export type SshKey = z.infer<typeof sshKeySchema>;
export type KnownHost = z.infer<typeof knownHostSchema>;
export type AuthorisedDirectory = z.infer<typeof authorisedDirectorySchema>;
export type Settings = z.infer<typeof settingsSchema>;

/** A profile without the fields that the profile store maintains. */
export type ProfileDraft = Omit<
  ConnectionProfile,
  'hasSavedPassword' | 'lastUsedAt' | 'createdAt' | 'updatedAt'
>;
