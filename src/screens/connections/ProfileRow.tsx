import { memo, type ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Menu } from '@/components/ui/Menu';
import { Text } from '@/components/ui/Text';
import { useAppStore } from '@/hooks/useApp';
import { formatEndpoint } from '@/lib/ssh/SshTransport';
import type { ProfileDraft } from '@/lib/storage/records';

import { ProfileAvatar } from './ProfileAvatar';
import { useProfileActions } from './useProfileActions';

export const ProfileRow = memo(function ProfileRow({ profile }: { profile: ProfileDraft }): ReactElement {
  const { name, jumpProfileId, neededKey, authMethod } = profile;
  const { isConnected, openWorkspace, menuSections } = useProfileActions(profile);
  const isOnline = useAppStore('network', (state) => state.isOnline);
  const jumpHostName = useAppStore(
    'profiles',
    (state) => jumpProfileId && state.getProfile(jumpProfileId)?.name,
  );
  const route = jumpHostName ? `${formatEndpoint(profile)} via ${jumpHostName}` : formatEndpoint(profile);
  const status = [
    isConnected && 'Connected',
    neededKey !== undefined && 'Key needed',
    !isOnline && 'No network',
  ];

  return (
    <Menu trigger="longPress" title={name} sections={menuSections}>
      {({ onLongPress }) => (
        <ListRow
          accessibilityLabel={[name, route, ...status].filter(Boolean).join(', ')}
          onPress={openWorkspace}
          onLongPress={onLongPress}
          leading={<ProfileAvatar name={name} isConnected={isConnected} backdrop="background" />}
          trailing={
            neededKey === undefined ? (
              <Icon name={authMethod === 'password' ? 'lock' : 'key'} size={18} color="textTertiary" />
            ) : (
              <Badge label="Key needed" color="warning" />
            )
          }
        >
          <Text variant="bodyMedium" color={isOnline ? 'textPrimary' : 'textSecondary'} numberOfLines={1}>
            {name}
          </Text>
          <Text variant="monoSmall" color="textTertiary" numberOfLines={1} ellipsizeMode="middle">
            {route}
          </Text>
        </ListRow>
      )}
    </Menu>
  );
});
