import { z } from 'zod';

import {
  type AuthorisedDirectory,
  authorisedDirectorySchema,
  type ConnectionProfile,
  connectionProfileSchema,
  type KnownHost,
  knownHostSchema,
  type Settings,
  settingsSchema,
  type SshKey,
  sshKeySchema,
} from './records';
import type { TableDefinition } from './Table';

export const profileTable: TableDefinition<ConnectionProfile[]> = {
  key: 'twinport.profiles',
  label: 'connections',
  version: 1,
  schema: z.array(connectionProfileSchema),
  initialValue: [],
};

export const keyTable: TableDefinition<SshKey[]> = {
  key: 'twinport.keys',
  label: 'keys',
  version: 1,
  schema: z.array(sshKeySchema),
  initialValue: [],
};

export const knownHostTable: TableDefinition<KnownHost[]> = {
  key: 'twinport.knownHosts',
  label: 'known hosts',
  version: 1,
  schema: z.array(knownHostSchema),
  initialValue: [],
};

export const directoryTable: TableDefinition<AuthorisedDirectory[]> = {
  key: 'twinport.authorisedDirectories',
  label: 'authorised folders',
  version: 1,
  schema: z.array(authorisedDirectorySchema),
  initialValue: [],
};

export const settingsTable: TableDefinition<Settings> = {
  key: 'twinport.settings',
  label: 'settings',
  version: 1,
  schema: settingsSchema,
  initialValue: {
    maxConcurrent: 2,
    conflictPolicy: 'ask',
    defaultKeepAliveSec: 30,
    terminalFontSize: 13,
    sortKey: 'name',
    isSortDescending: false,
    isShowingHidden: false,
  },
};
