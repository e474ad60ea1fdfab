import fs from 'node:fs/promises';
import path from 'node:path';

import * as materialIcons from '@mdi/js';
import { AndroidConfig, withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

import { icons, type IconName } from '../src/constants/icons';
import { colors, radii } from '../src/constants/theme';
import {
  getMenuDrawable,
  MENU_BACKGROUND_DRAWABLE,
  NOTIFICATION_DRAWABLE,
} from '../src/services/device/androidResources';

const NAMESPACE = 'xmlns:android="http://schemas.android.com/apk/res/android"';

const MENU_BACKGROUND = `<shape ${NAMESPACE}>
  <solid android:color="${colors.surfaceRaised}" />
  <corners android:radius="${radii.input}dp" />
</shape>
`;

function createVectorDrawable(glyph: string): string {
  const exportName = `mdi-${glyph}`.replace(/-(.)/g, (_, letter: string) => letter.toUpperCase());
  const pathData = materialIcons[exportName as keyof typeof materialIcons];
  if (!pathData) throw new Error(`@mdi/js has no export ${exportName} for the glyph "${glyph}"`);
  return `<vector ${NAMESPACE} android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
  <path android:fillColor="${colors.textPrimary}" android:pathData="${pathData}" />
</vector>
`;
}

async function writeResource(resourcePath: string, content: string | Buffer): Promise<void> {
  await fs.mkdir(path.dirname(resourcePath), { recursive: true });
  await fs.writeFile(resourcePath, content);
}

/** Writes the drawables that native menus and the transfer notification load by name. */
const withAndroidDrawables: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      const resources: Record<string, string | Buffer> = {
        [`drawable/${MENU_BACKGROUND_DRAWABLE}.xml`]: MENU_BACKGROUND,
        [`drawable-xxxhdpi/${NOTIFICATION_DRAWABLE}.png`]: await fs.readFile(
          path.join(projectRoot, 'assets/notification-icon.png'),
        ),
      };
      for (const [name, { material }] of Object.entries(icons)) {
        resources[`drawable/${getMenuDrawable(name as IconName)}.xml`] = createVectorDrawable(material);
      }
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
      for (const [relativePath, content] of Object.entries(resources)) {
        await writeResource(path.join(resourceDirectory, relativePath), content);
      }
      return modConfig;
    },
  ]);

export default withAndroidDrawables;
