import type { ConnectionProfile, KnownHost } from '../../src/lib/storage/records';
import { serializeSavedPassword } from '../../src/lib/storage/savedPasswords';
import { serializeTable, type TableDefinition } from '../../src/lib/storage/Table';
import { directoryTable, knownHostTable, profileTable } from '../../src/lib/storage/tables';
import { FakeBackgroundTask } from './FakeBackgroundTask';
import { FakeNetwork } from './FakeNetwork';
import { FakeNetworkMonitor } from './FakeNetworkMonitor';
import { FAKE_HOST_KEY, FAKE_PASSWORD } from './FakeServer';
import { MemoryKeyValueStore } from './MemoryKeyValueStore';
import { MemoryLocalFileSystem } from './MemoryLocalFileSystem';
import { MemorySecretStore } from './MemorySecretStore';

export type ProfileFields = Pick<ConnectionProfile, 'name' | 'host'> & Partial<ConnectionProfile>;

/** A device and the servers that it can reach. Call the methods that store records before the app starts. */
export class FakeDevice {
  readonly network = new FakeNetwork();
  readonly networkMonitor = new FakeNetworkMonitor();
  readonly localFileSystem = new MemoryLocalFileSystem();
  readonly keyValueStore = new MemoryKeyValueStore();
  readonly secretStore = new MemorySecretStore();
  readonly backgroundTask = new FakeBackgroundTask();

  readTable<Value>(table: TableDefinition<Value>): Value {
    const text = this.keyValueStore.items.get(table.key);
    return text === undefined ? table.initialValue : JSON.parse(text).data;
  }

  writeTable<Value>(table: TableDefinition<Value>, value: Value): void {
    this.keyValueStore.items.set(table.key, serializeTable(table, value));
  }

  addRecords<Record>(table: TableDefinition<Record[]>, ...records: Record[]): void {
    this.writeTable(table, [...this.readTable(table), ...records]);
  }

  /** Stores a profile whose id is its name. A password profile has `password` saved, unless that is null. */
  addProfile(fields: ProfileFields, password: string | null = FAKE_PASSWORD): ConnectionProfile {
    const profile: ConnectionProfile = {
      id: fields.name.replace(/[^\w.-]/g, '_'),
      port: 22,
      username: 'deploy',
      authMethod: fields.keyId ? 'key' : 'password',
      keepAliveSec: 30,
      createdAt: Date.now(),
      updatedAt: Date.now(),
      ...fields,
    };
    if (profile.authMethod === 'password' && password !== null) {
      profile.hasSavedPassword = true;
      this.secretStore.secrets.set(profile.id, serializeSavedPassword(profile, password));
    }
    this.addRecords(profileTable, profile);
    return profile;
  }

  /** Stores the default key of a FakeServer as a known host. */
  trustHost(host: string, fields?: Partial<KnownHost>): void {
    this.addRecords(knownHostTable, {
      id: host,
      host,
      port: 22,
      ...FAKE_HOST_KEY,
      addedAt: Date.now(),
      ...fields,
    });
  }

  /** Stores an authorised directory whose id is its name. Returns its path in `localFileSystem.tree`. */
  addAuthorisedDirectory(displayName: string): string {
    const grant = this.localFileSystem.addGrant(displayName);
    this.addRecords(directoryTable, { id: displayName, ...grant, addedAt: Date.now() });
    return grant.uri;
  }
}
