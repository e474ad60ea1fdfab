import { useNavigation } from '@react-navigation/native';

import { useAppStore, useStores } from '@/hooks/useApp';
import { useDisconnect } from '@/hooks/useDisconnect';
import type { ProfileDraft } from '@/lib/storage/records';
import type { MenuItem } from '@/services/Services';
import { isConnecting } from '@/stores/sessions/sessionStore';

import { useDeleteProfile } from './useDeleteProfile';

interface ProfileActions {
  isConnected: boolean;
  openWorkspace: () => void;
  menuSections: MenuItem[][];
}

/** Returns what a tap and a long press do for a saved profile or a quick connection. */
export function useProfileActions(profile: ProfileDraft): ProfileActions {
  const { id, name, neededKey } = profile;
  const navigation = useNavigation();
  const { dialogs, profiles, sessions, terminals, toasts } = useStores();
  const disconnect = useDisconnect();
  const deleteProfile = useDeleteProfile();
  const isOnline = useAppStore('network', (state) => state.isOnline);
  const session = useAppStore('sessions', (state) => state.sessions[id]);
  const isConnected = session?.state === 'connected';
  const isSaved = session?.isSaved ?? true;

  const editProfile = (): void => navigation.navigate('ProfileEditor', { profileId: id });

  async function connectAndShow(showSession: () => void): Promise<void> {
    if (!isOnline) return toasts.getState().showToast('No network', 'error');
    if (neededKey !== undefined && !isConnected) {
      const choice = await dialogs.getState().choose({
        title: 'Key needed',
        message: `${name} signs in with ${neededKey}, which is not on this device.`,
        choices: [
          { label: 'Choose a key', value: 'edit' },
          { label: 'Connect anyway', value: 'connect' },
        ],
      });
      if (choice === 'edit') editProfile();
      if (choice !== 'connect') return;
    }
    void sessions.getState().connect(id);
    showSession();
  }

  const sessionItems: MenuItem[] = [
    {
      label: 'Open terminal',
      icon: 'terminal',
      isDisabled: !isOnline,
      onSelect: () => connectAndShow(() => terminals.getState().openTerminal(id)),
    },
  ];
  if (session && (isConnected || isConnecting(session))) {
    sessionItems.push({ label: 'Disconnect', icon: 'disconnect', onSelect: () => disconnect(id) });
  } else if (!isSaved) {
    sessionItems.push({ label: 'Remove', icon: 'close', onSelect: () => disconnect(id) });
  }

  const savedItems: MenuItem[] = [
    { label: 'Edit', icon: 'edit', onSelect: editProfile },
    {
      label: 'Duplicate',
      icon: 'duplicate',
      onSelect: () =>
        toasts.getState().showToast(`Created ${profiles.getState().duplicateProfile(profile).name}`),
    },
  ];
  if (profile.authMethod === 'password') {
    const onSelect = (): void => navigation.navigate('InstallKey', { profileId: id });
    savedItems.push({ label: 'Install key on server', icon: 'keyAdd', isDisabled: !isOnline, onSelect });
  }
  const deleteItem: MenuItem = {
    label: 'Delete',
    icon: 'delete',
    isDestructive: true,
    onSelect: () => deleteProfile(profile),
  };

  return {
    isConnected,
    openWorkspace: () => connectAndShow(() => navigation.navigate('Workspace', { sessionId: id })),
    menuSections: isSaved
      ? [sessionItems, savedItems, [deleteItem]]
      : [sessionItems, [{ label: 'Save as profile', icon: 'save', onSelect: editProfile }]],
  };
}
