import { type BottomTabNavigationOptions, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/constants/icons';
import { colors, fonts } from '@/constants/theme';
import { useUnfinishedTransferCount } from '@/hooks/useUnfinishedTransferCount';
import { ConnectionsScreen } from '@/screens/connections/ConnectionsScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { TransfersScreen } from '@/screens/transfers/TransfersScreen';

import type { TabParams } from './routes';

const Tab = createBottomTabNavigator<TabParams>();
const MAX_BADGE_COUNT = 99;
const TAB_BAR_HEIGHT = 54;
/** In landscape, each label is beside its icon. */
const LANDSCAPE_TAB_BAR_HEIGHT = 44;

function createTabOptions(label: string, icon: IconName, focusedIcon: IconName): BottomTabNavigationOptions {
  return {
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? focusedIcon : icon} size={25} color={focused ? 'accent' : 'textTertiary'} />
    ),
  };
}

export function TabNavigator(): ReactElement {
  const { bottom: bottomInset } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const barHeight = isLandscape ? LANDSCAPE_TAB_BAR_HEIGHT : TAB_BAR_HEIGHT;
  const transferCount = useUnfinishedTransferCount();
  const transfersLabel = transferCount === 0 ? 'Transfers' : `Transfers, ${transferCount} unfinished`;
  const badge = transferCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : transferCount || undefined;

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textTertiary,
        tabBarStyle: [styles.bar, { height: barHeight + bottomInset }],
        tabBarLabelStyle: styles.label,
        // The bar has a fixed height. This is already the default on iOS, which enlarges a held tab instead.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: isLandscape ? 'beside-icon' : 'below-icon',
        tabBarBadgeStyle: [styles.badge, !isLandscape && styles.badgeAboveLabel],
      }}
    >
      <Tab.Screen
        name="Connections"
        component={ConnectionsScreen}
        options={createTabOptions('Connections', 'server', 'serverFilled')}
      />
      <Tab.Screen
        name="Transfers"
        component={TransfersScreen}
        options={{ ...createTabOptions(transfersLabel, 'transfers', 'transfers'), tabBarBadge: badge }}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions('Settings', 'settings', 'settingsFilled')}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.tabBar, borderTopColor: colors.separator },
  label: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 15 },
  badge: { backgroundColor: colors.accent, color: colors.onAccent, fontFamily: fonts.semibold, fontSize: 11 },
  // Anchored at its start, so that a long count grows away from the icon.
  badgeAboveLabel: { start: '58%', end: 'auto' },
});
