import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { createNodeDirectoryAccess } from '../../support/directoryAccess/createNodeDirectoryAccess';

const PROJECT_ROOT = path.resolve(__dirname, '../../..');
const MODULE_ROOT = path.join(PROJECT_ROOT, 'modules/directory-access');
const TEST_CONTROLS = ['conditions', 'grantDirectory', 'revokeGrant', 'getOpenFileCount'];

function resolveModule(platform: string) {
  const output = execFileSync(
    'npx',
    ['expo-modules-autolinking', 'resolve', '--platform', platform, '--json'],
    {
      cwd: PROJECT_ROOT,
      encoding: 'utf8',
    },
  );
  return JSON.parse(output).modules.find(({ packageName }) => packageName === 'directory-access');
}

function readFunctionNames(sourcePath: string) {
  const source = fs.readFileSync(sourcePath, 'utf8');
  return [...source.matchAll(/AsyncFunction\("(\w+)"\)/g)].map(([, name]) => name).sort();
}

const interfaceNames = Object.keys(createNodeDirectoryAccess(PROJECT_ROOT))
  .filter((name) => !TEST_CONTROLS.includes(name))
  .sort();

it('links a Kotlin module that defines every function of the interface', () => {
  const [{ sourceDir, modules }] = resolveModule('android').projects;
  const sourcePath = path.join(
    sourceDir,
    'src/main/java',
    `${modules[0].classifier.replaceAll('.', '/')}.kt`,
  );

  expect(sourceDir).toBe(path.join(MODULE_ROOT, 'android'));
  expect(readFunctionNames(sourcePath)).toEqual([...interfaceNames, 'shareDocument'].sort());
});

it('links a Swift module that defines every function but the Android document operations', () => {
  const { pods, modules } = resolveModule('apple');
  const sourcePath = path.join(pods[0].podspecDir, `${modules[0].class}.swift`);

  expect(pods).toEqual([{ podName: 'DirectoryAccess', podspecDir: path.join(MODULE_ROOT, 'ios') }]);
  expect(readFunctionNames(sourcePath)).toEqual(interfaceNames.filter((name) => !/Documents?$/.test(name)));
});
