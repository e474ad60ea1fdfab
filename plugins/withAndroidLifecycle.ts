import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** `navigation` changes when a hardware keyboard connects. React Native cannot follow a change of `density`. */
const HANDLED_CONFIG_CHANGES = ['navigation', 'touchscreen', 'fontScale', 'locale', 'layoutDirection'];

/** Keeps the activity through configuration changes, because its recreation closes every connection. */
const withAndroidLifecycle: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const { $: attributes } = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults);
    const templateChanges = attributes['android:configChanges']?.split('|') ?? [];
    attributes['android:configChanges'] = [...new Set([...templateChanges, ...HANDLED_CONFIG_CHANGES])].join(
      '|',
    );
    return manifestConfig;
  });

export default withAndroidLifecycle;
