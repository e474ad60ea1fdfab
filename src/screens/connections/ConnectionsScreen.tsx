import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Banner } from '@/components/ui/Banner';
import { LargeTitleHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { MenuButton } from '@/components/ui/Menu';
import { Screen } from '@/components/ui/Screen';
import { spacing } from '@/constants/theme';
import { useAppStore } from '@/hooks/useApp';
import type { ProfileDraft } from '@/lib/storage/records';
import type { MenuItem } from '@/services/Services';
import type { SessionState } from '@/stores/sessions/sessionStore';

import { NoConnections } from './NoConnections';
import { ProfileList } from './ProfileList';
import { QuickConnectSheet } from './QuickConnectSheet';

/** Selects the quick connections that are open, or that were lost and can be reconnected. */
function selectUnsavedProfiles({ sessions }: SessionState): ProfileDraft[] {
  return Object.values(sessions)
    .filter(
      ({ isSaved, serverInfo, state, error }) =>
        !isSaved && serverInfo && (state !== 'disconnected' || error),
    )
    .map(({ profile }) => profile);
}

export function ConnectionsScreen(): ReactElement {
  const navigation = useNavigation();
  const profiles = useAppStore('profiles', (state) => state.profiles);
  const unsavedProfiles = useAppStore('sessions', useShallow(selectUnsavedProfiles));
  const isOnline = useAppStore('network', (state) => state.isOnline);
  const [isQuickConnectOpen, setIsQuickConnectOpen] = useState(false);

  const addItems: MenuItem[] = [
    { label: 'New connection', icon: 'server', onSelect: () => navigation.navigate('ProfileEditor') },
    { label: 'Import SSH config', icon: 'import', onSelect: () => navigation.navigate('ImportConfig') },
  ];

  return (
    <Screen>
      <LargeTitleHeader title="Connections">
        <IconButton
          icon="quickConnect"
          accessibilityLabel="Quick connect"
          onPress={() => setIsQuickConnectOpen(true)}
        />
        <MenuButton icon="add" accessibilityLabel="Add connection" variant="primary" sections={[addItems]} />
      </LargeTitleHeader>
      {!isOnline && (
        <Banner
          icon="offline"
          color="warning"
          title="No network"
          message="Go online to connect to a server."
          style={styles.banner}
        />
      )}
      {profiles.length + unsavedProfiles.length === 0 ? (
        <NoConnections />
      ) : (
        <ProfileList profiles={profiles} unsavedProfiles={unsavedProfiles} />
      )}
      {isQuickConnectOpen && <QuickConnectSheet onClose={() => setIsQuickConnectOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginBottom: spacing.gap },
});
