import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { version } from '../../../package.json';
import { getBuildNumber } from '../../../plugins/getBuildNumber';
import { icons, type IconName } from '../../../src/constants/icons';
import { getMenuDrawable, NOTIFICATION_DRAWABLE } from '../../../src/services/device/androidResources';

const PROJECT_ROOT = path.resolve(__dirname, '../../..');
const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'tsconfig.json', 'assets', 'plugins', 'src'];

let projectCopy: string;
let config;
let manifest: AndroidConfig.Manifest.AndroidManifest;

function runExpo(...parameters: string[]) {
  return execFileSync('npx', ['expo', ...parameters], {
    cwd: projectCopy,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
  });
}

const getResourcePath = (relativePath: string) =>
  path.join(projectCopy, 'android/app/src/main/res', relativePath);

beforeAll(async () => {
  projectCopy = fs.mkdtempSync(path.join(os.tmpdir(), 'twinport-prebuild-'));
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_ROOT, name), path.join(projectCopy, name), { recursive: true });
  }
  fs.symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(projectCopy, 'node_modules'));
  runExpo('prebuild', '--no-install');
  config = JSON.parse(runExpo('config', '--type', 'introspect', '--json'));
  manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(getResourcePath('../AndroidManifest.xml'));
});

afterAll(() => fs.rmSync(projectCopy, { recursive: true, force: true }));

describe('Android', () => {
  it('requests only the permissions that the app uses', () => {
    const permissions = manifest.manifest['uses-permission']
      ?.filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(permissions?.sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_DATA_SYNC',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  it('declares the transfer service as a private dataSync service', () => {
    const { service } = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);

    expect(service).toMatchObject([
      { $: { 'android:exported': 'false', 'android:foregroundServiceType': 'dataSync' } },
    ]);
  });

  it('keeps the activity when a keyboard connects, the device rotates or the text size changes', () => {
    const configChanges = AndroidConfig.Manifest.getMainActivityOrThrow(manifest).$['android:configChanges'];

    expect(configChanges?.split('|')).toEqual(
      expect.arrayContaining(['keyboard', 'navigation', 'orientation', 'fontScale']),
    );
  });

  it('keeps secrets out of backups and device transfers', () => {
    expect(AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  it('contains every drawable that the app or its theme loads by name', () => {
    const styles = fs.readFileSync(getResourcePath('values/styles.xml'), 'utf8');
    const drawablePaths = [
      `drawable/${/popupBackground">@drawable\/(\w+)/.exec(styles)?.[1]}.xml`,
      `drawable-xxxhdpi/${NOTIFICATION_DRAWABLE}.png`,
      ...Object.keys(icons).map((icon) => `drawable/${getMenuDrawable(icon as IconName)}.xml`),
    ];

    expect(drawablePaths.filter((drawablePath) => !fs.existsSync(getResourcePath(drawablePath)))).toEqual([]);
  });
});

describe('iOS', () => {
  it('is dark, uses scenes and shows its documents in the Files app', () => {
    expect(config.ios.infoPlist).toMatchObject({
      UIUserInterfaceStyle: 'Dark',
      UIApplicationSceneManifest: expect.any(Object),
      UIFileSharingEnabled: true,
      LSSupportsOpeningDocumentsInPlace: true,
    });
  });

  it('supports every orientation on phone and tablet', () => {
    expect(config.ios.infoPlist.UISupportedInterfaceOrientations).toHaveLength(4);
    expect(config.ios.infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  });

  it('asks only for the local network and for saving to Photos', () => {
    const usageKeys = Object.keys(config.ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys.sort()).toEqual(['NSLocalNetworkUsageDescription', 'NSPhotoLibraryAddUsageDescription']);
  });

  it('ships a privacy manifest that collects nothing', () => {
    const privacyManifest = fs.readFileSync(
      path.join(projectCopy, 'ios/Twinport/PrivacyInfo.xcprivacy'),
      'utf8',
    );

    expect(privacyManifest).toMatch(/<key>NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
    expect(privacyManifest).toMatch(/<key>NSPrivacyTracking<\/key>\s*<false\/>/);
  });
});

it('takes both build numbers from the package version', () => {
  expect(config.android.versionCode).toBe(getBuildNumber(version));
  expect(config.ios.infoPlist).toMatchObject({
    CFBundleShortVersionString: version,
    CFBundleVersion: String(getBuildNumber(version)),
  });
});
