import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAppStore } from '@/hooks/useApp';
import { useBottomInset } from '@/hooks/useBottomInset';
import { describeKey } from '@/lib/keys/describeKey';
import type { SshKey } from '@/lib/storage/records';
import { formatCount } from '@/lib/text/format';
import type { RootScreenProps } from '@/navigation/routes';

function KeyRow({ sshKey, onPress }: { sshKey: SshKey; onPress: () => void }): ReactElement {
  const profileCount = useAppStore(
    'profiles',
    (state) => state.profiles.filter(({ keyId }) => keyId === sshKey.id).length,
  );
  const summary = `${describeKey(sshKey)} · ${profileCount === 0 ? 'Not in use' : formatCount(profileCount, 'connection')}`;
  return (
    <ListRow
      accessibilityLabel={`${sshKey.label}, ${summary}`}
      onPress={onPress}
      leading={<IconTile icon="key" color="warning" size={40} />}
      trailing={<Icon name="chevronRight" size={20} color="textTertiary" />}
    >
      <Text variant="bodyMedium" numberOfLines={1}>
        {sshKey.label}
      </Text>
      <Text variant="metadata" color="textSecondary">
        {summary}
      </Text>
    </ListRow>
  );
}

export function KeysScreen({ navigation }: RootScreenProps<'Keys'>): ReactElement {
  const keys = useAppStore('keys', (state) => state.keys);
  const paddingBottom = useBottomInset();
  const openAddKey = (): void => navigation.navigate('AddKey');

  return (
    <Screen>
      <Header
        title="Keys"
        trailing={
          keys.length > 0 && (
            <IconButton icon="add" variant="primary" accessibilityLabel="Add key" onPress={openAddKey} />
          )
        }
      />
      {keys.length === 0 ? (
        <EmptyState
          icon="key"
          iconColor="warning"
          title="No keys yet"
          message="Generate a key for this device, or import one you already have."
        >
          <Button label="Add key" onPress={openAddKey} />
        </EmptyState>
      ) : (
        <FlashList
          data={keys}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <KeyRow sshKey={item} onPress={() => navigation.navigate('KeyDetails', { keyId: item.id })} />
          )}
          indicatorStyle="white"
          contentContainerStyle={{ paddingBottom }}
        />
      )}
    </Screen>
  );
}
