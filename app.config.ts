// Lets Expo load the TypeScript modules below.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { getBuildNumber } from './plugins/getBuildNumber';
import { colors } from './src/constants/theme';

const APP_ID = 'app.twinport';
const buildNumber = getBuildNumber(version);

const config: ExpoConfig = {
  name: 'Twinport',
  slug: 'twinport',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.background,
  primaryColor: colors.accent,
  icon: './assets/icon.png',

  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(buildNumber),
    supportsTablet: true,
    icon: { light: './assets/icon.png', tinted: './assets/icon-tinted.png' },
    // ITSAppUsesNonExemptEncryption is the publisher's declaration: see docs/release.md.
    infoPlist: {
      NSLocalNetworkUsageDescription:
        'Twinport connects to the SSH servers on your local network that you choose.',
      // Together, these two show the documents directory in the Files app.
      UIFileSharingEnabled: true,
      LSSupportsOpeningDocumentsInPlace: true,
      // The share sheet's "Save Image" action ends an app that lacks this text.
      NSPhotoLibraryAddUsageDescription: 'Twinport saves an image or a video to Photos when you ask it to.',
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: [
        {
          // Dates shown to the user, of files in the app's container and in picked directories.
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryFileTimestamp',
          NSPrivacyAccessedAPITypeReasons: ['DDA9.1', 'C617.1', '3B52.1'],
        },
        {
          // Free space, shown to the user and checked before a download.
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
          NSPrivacyAccessedAPITypeReasons: ['85F4.1', 'E174.1'],
        },
        {
          // React Native's own settings.
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['CA92.1'],
        },
        {
          // React Native's timers.
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategorySystemBootTime',
          NSPrivacyAccessedAPITypeReasons: ['35F9.1'],
        },
      ],
    },
  },

  android: {
    package: APP_ID,
    versionCode: buildNumber,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: colors.background,
    },
    permissions: [
      'android.permission.INTERNET',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.VIBRATE',
    ],
    // The template or a library declares these for features that Twinport does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.CHANGE_NETWORK_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },

  plugins: [
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    // Its Android rules also keep secrets out of device-to-device transfer, which ignores `allowBackup`.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: true }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 120, backgroundColor: colors.background },
    ],
    'react-native-quick-crypto',
    './plugins/withAndroidDrawables.ts',
    './plugins/withAndroidLifecycle.ts',
    './plugins/withAndroidTheme.ts',
    './plugins/withTransferService.ts',
  ],
};

export default config;
