import type { ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { Menu } from '@/components/ui/Menu';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { colors, LONG_PRESS_DELAY_MS, PRESSED_OPACITY, radii, spacing } from '@/constants/theme';
import { useAppStore } from '@/hooks/useApp';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import type { ConnectionProfile } from '@/lib/storage/records';
import { formatAge } from '@/lib/text/format';

import { ProfileAvatar } from './ProfileAvatar';
import { useProfileActions } from './useProfileActions';

function RecentCard({ profile }: { profile: ConnectionProfile }): ReactElement {
  const { isConnected, openWorkspace, menuSections } = useProfileActions(profile);
  const isOnline = useAppStore('network', (state) => state.isOnline);
  const isLargeText = useIsLargeText();
  const isShortWindow = useIsShortWindow();
  const status = isConnected ? 'Connected' : formatAge(profile.lastUsedAt ?? profile.createdAt);

  return (
    <Menu trigger="longPress" title={profile.name} sections={menuSections}>
      {({ onLongPress }) => (
        <Pressable
          role="button"
          aria-label={`Recent: ${profile.name}, ${status}`}
          onPress={openWorkspace}
          onLongPress={onLongPress}
          delayLongPress={LONG_PRESS_DELAY_MS}
          style={({ pressed }) => [
            styles.card,
            isShortWindow && styles.lowCard,
            isLargeText && styles.wideCard,
            pressed && styles.pressed,
          ]}
        >
          <ProfileAvatar name={profile.name} isConnected={isConnected} backdrop="surface" />
          <View style={isShortWindow ? styles.textsBesideAvatar : styles.texts}>
            <Text variant="label" color={isOnline ? 'textPrimary' : 'textSecondary'} numberOfLines={1}>
              {profile.name}
            </Text>
            <Text variant="metadata" color="textTertiary" numberOfLines={1}>
              {status}
            </Text>
          </View>
        </Pressable>
      )}
    </Menu>
  );
}

export function RecentStrip({ profiles }: { profiles: ConnectionProfile[] }): ReactElement {
  return (
    <View style={styles.strip}>
      <SectionHeader title="Recent" style={styles.header} />
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.cards}>
        {profiles.map((profile) => (
          <RecentCard key={profile.id} profile={profile} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { paddingBottom: 20 },
  header: { paddingHorizontal: spacing.gutter },
  cards: { gap: 10, paddingHorizontal: spacing.gutter },
  card: {
    width: 112,
    gap: spacing.small,
    padding: spacing.gap,
    borderRadius: radii.group,
    borderCurve: 'continuous',
    backgroundColor: colors.surface,
  },
  lowCard: { width: 144, flexDirection: 'row', alignItems: 'center', padding: spacing.small },
  wideCard: { width: 200 },
  texts: { alignSelf: 'stretch' },
  textsBesideAvatar: { flex: 1 },
  pressed: { opacity: PRESSED_OPACITY },
});
