import { AndroidConfig, withAndroidStyles, type ConfigPlugin } from 'expo/config-plugins';

import { colors } from '../src/constants/theme';
import { MENU_BACKGROUND_DRAWABLE } from '../src/services/device/androidResources';

const MENU_STYLE = { name: 'Twinport.ContextMenu', parent: 'android:Widget.Material.PopupMenu' };

const MENU_ITEMS = {
  'android:popupBackground': `@drawable/${MENU_BACKGROUND_DRAWABLE}`,
  'android:overlapAnchor': 'true',
};

const APP_THEME_ITEMS = {
  // Text cursors, selection handles and progress indicators.
  colorAccent: colors.accent,
  'android:colorBackground': colors.background,
  'android:contextPopupMenuStyle': `@style/${MENU_STYLE.name}`,
};

/** Gives Android's own menus and controls the app's colours. */
const withAndroidTheme: ConfigPlugin = (config) =>
  withAndroidStyles(config, (stylesConfig) => {
    const groups = [
      { parent: AndroidConfig.Styles.getAppThemeGroup(), items: APP_THEME_ITEMS },
      { parent: MENU_STYLE, items: MENU_ITEMS },
    ];
    for (const { parent, items } of groups) {
      for (const [name, value] of Object.entries(items)) {
        stylesConfig.modResults = AndroidConfig.Styles.assignStylesValue(stylesConfig.modResults, {
          add: true,
          parent,
          name,
          value,
        });
      }
    }
    return stylesConfig;
  });

export default withAndroidTheme;
