import type { KeyMaterial, KeyOperations } from '../../src/lib/keys/KeyOperations';
import { keyTable } from '../../src/lib/storage/tables';
import type { FakeDevice, ProfileFields } from '../fakes/FakeDevice';
import { FAKE_PASSWORD } from '../fakes/FakeServer';
import { FAULTY_HOSTS, getDemoHost } from './addDemoServers';
import { APP_PATH } from './demoFiles';
import { getDemoTime } from './getDemoTime';

const HOUR_MS = 3_600_000;
const EXTRA_PROFILE_COUNT = 200;

function addKey(device: FakeDevice, label: string, { secret, ...publicParts }: KeyMaterial): void {
  device.secretStore.secrets.set(label, secret);
  device.addRecords(keyTable, { ...publicParts, id: label, label, createdAt: getDemoTime(40, '10:00') });
}

function addTrustedProfile(device: FakeDevice, hostName: string, fields: Omit<ProfileFields, 'host'>): void {
  const { host } = device.addProfile({ ...fields, host: getDemoHost(hostName) });
  device.trustHost(host, { addedAt: getDemoTime(20, '10:00') });
}

function addWorkingProfiles(device: FakeDevice): void {
  const keyId = 'phone';
  const now = Date.now();
  addTrustedProfile(device, 'srv', {
    name: 'web-prod',
    keyId,
    defaultRemotePath: APP_PATH,
    lastUsedAt: now - HOUR_MS / 5,
  });
  addTrustedProfile(device, 'bastion', {
    name: 'bastion',
    username: 'ops',
    keyId,
    lastUsedAt: now - 80 * HOUR_MS,
  });
  addTrustedProfile(device, 'db', {
    name: 'db-replica',
    username: 'postgres',
    keyId,
    jumpProfileId: 'bastion',
    lastUsedAt: now - 2 * HOUR_MS,
  });
  addTrustedProfile(device, 'nas', { name: 'nas', username: 'admin', lastUsedAt: getDemoTime(1, '08:00') });
  addTrustedProfile(device, 'worker-1', {
    name: 'worker-1',
    keyId: 'production',
    authMethod: 'keyPassphrase',
  });
  // The host key of this profile is not trusted yet.
  device.addProfile({ name: 'staging', host: getDemoHost('stg'), keyId, defaultRemotePath: APP_PATH });
  device.addProfile(
    {
      name: 'ci-runner',
      host: getDemoHost('ci'),
      port: 2222,
      username: 'build',
      neededKey: '~/.ssh/ci_ed25519',
      importedFrom: 'config',
    },
    null,
  );
}

function addExtraProfiles(device: FakeDevice): void {
  addTrustedProfile(device, 'analytics-warehouse-primary.eu-central-1.internal', {
    name: 'analytics-warehouse-primary (Frankfurt, read-only replica)',
    username: 'reporting-service-account',
    lastUsedAt: Date.now() - HOUR_MS,
  });
  for (let nodeNumber = 1; nodeNumber <= EXTRA_PROFILE_COUNT; nodeNumber += 1) {
    addTrustedProfile(device, `node-${nodeNumber}`, { name: `node-${nodeNumber}` });
  }
}

/** Stores the records of an app that has been in use. Its keys are generated anew on each start. */
export async function addDemoRecords(
  device: FakeDevice,
  keyOperations: KeyOperations,
  hasManyItems: boolean,
): Promise<void> {
  addKey(device, 'phone', await keyOperations.generateKey('phone'));
  addKey(device, 'production', await keyOperations.generateKey('production', FAKE_PASSWORD));

  addWorkingProfiles(device);
  for (const hostName of Object.keys(FAULTY_HOSTS)) {
    addTrustedProfile(device, hostName, { name: `x-${hostName}`, defaultRemotePath: APP_PATH });
  }
  if (hasManyItems) addExtraProfiles(device);

  const { localFileSystem } = device;
  const projectsPath = device.addAuthorisedDirectory('Projects');
  localFileSystem.tree.addFile(
    `${projectsPath}/infra/main.tf`,
    'terraform {\n  required_version = ">= 1.9"\n}\n',
  );
  localFileSystem.tree.addFile(`${projectsPath}/screencast.mp4`, { size: 10_000_000 });
  localFileSystem.revokeGrant(device.addAuthorisedDirectory('USB drive'));
}
