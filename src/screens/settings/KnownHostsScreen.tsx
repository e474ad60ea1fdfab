import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonStack } from '@/components/ui/ButtonStack';
import { DetailBox } from '@/components/ui/DetailBox';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Hero } from '@/components/ui/Hero';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useAppStore, useStores } from '@/hooks/useApp';
import { useBottomInset } from '@/hooks/useBottomInset';
import { formatHostKeyType } from '@/lib/ssh/hostKeyPolicy';
import { formatAddress } from '@/lib/ssh/SshTransport';
import type { KnownHost } from '@/lib/storage/records';
import { formatDate } from '@/lib/text/format';
import { sortNaturally } from '@/lib/text/naturalOrder';
import type { RootScreenProps } from '@/navigation/routes';

const MIN_SEARCHABLE_COUNT = 8;

function describeKnownHost({ keyType, addedAt }: KnownHost): string {
  return `${formatHostKeyType(keyType)} · Trusted since ${formatDate(addedAt)}`;
}

function filterKnownHosts(knownHosts: KnownHost[], query: string): KnownHost[] {
  const lowerCaseQuery = query.trim().toLowerCase();
  const matches = knownHosts.filter((knownHost) =>
    `${formatAddress(knownHost)} ${knownHost.fingerprintSha256}`.toLowerCase().includes(lowerCaseQuery),
  );
  return sortNaturally(matches, formatAddress);
}

function KnownHostRow({ knownHost, onPress }: { knownHost: KnownHost; onPress: () => void }): ReactElement {
  return (
    <ListRow
      accessibilityLabel={`${formatAddress(knownHost)}, ${describeKnownHost(knownHost)}`}
      onPress={onPress}
      leading={<IconTile icon="shield" color="success" size={40} />}
      trailing={<Icon name="chevronRight" size={20} color="textTertiary" />}
    >
      <Text variant="mono" numberOfLines={1} ellipsizeMode="middle">
        {formatAddress(knownHost)}
      </Text>
      <Text variant="metadata" color="textSecondary">
        {describeKnownHost(knownHost)}
      </Text>
    </ListRow>
  );
}

function KnownHostSheet({ knownHost, onClose }: { knownHost: KnownHost; onClose: () => void }): ReactElement {
  const { knownHosts, dialogs, toasts } = useStores();
  const address = formatAddress(knownHost);

  async function deleteKnownHost(): Promise<void> {
    const isConfirmed = await dialogs.getState().confirm({
      title: `Delete the key of ${address}?`,
      message: 'The next connection will ask you to verify this server again.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    knownHosts.getState().deleteKnownHost(knownHost.id);
    toasts.getState().showToast('Known host deleted');
    onClose();
  }

  return (
    <Sheet accessibilityLabel={address} onClose={onClose}>
      <Hero icon="shield" iconColor="success" title={address} message={describeKnownHost(knownHost)} />
      <DetailBox caption="Fingerprint" subject="Fingerprint" text={knownHost.fingerprintSha256} />
      <ButtonStack>
        <Button label="Done" variant="secondary" onPress={onClose} />
        <Button label="Delete known host" variant="danger" onPress={() => void deleteKnownHost()} />
      </ButtonStack>
    </Sheet>
  );
}

export function KnownHostsScreen({ navigation }: RootScreenProps<'KnownHosts'>): ReactElement {
  const knownHosts = useAppStore('knownHosts', (state) => state.knownHosts);
  const [query, setQuery] = useState('');
  const [selectedHost, setSelectedHost] = useState<KnownHost | null>(null);
  const paddingBottom = useBottomInset();
  const matchingHosts = filterKnownHosts(knownHosts, query);

  return (
    <Screen>
      <Header title="Known hosts" />
      {(knownHosts.length >= MIN_SEARCHABLE_COUNT || query !== '') && (
        <SearchField
          accessibilityLabel="Search known hosts"
          placeholder="Host or fingerprint"
          value={query}
          onChangeText={setQuery}
          style={styles.search}
        />
      )}
      {matchingHosts.length > 0 && (
        <FlashList
          data={matchingHosts}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <KnownHostRow knownHost={item} onPress={() => setSelectedHost(item)} />}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          indicatorStyle="white"
          contentContainerStyle={{ paddingBottom }}
        />
      )}
      {matchingHosts.length === 0 && query !== '' && (
        <EmptyState
          icon="search"
          iconColor="textSecondary"
          title="No matches"
          message={`No host or fingerprint contains “${query.trim()}”.`}
        >
          <Button label="Show all known hosts" variant="secondary" onPress={() => setQuery('')} />
        </EmptyState>
      )}
      {knownHosts.length === 0 && query === '' && (
        <EmptyState
          icon="shield"
          iconColor="success"
          title="No known hosts"
          message="A server appears here once you have trusted its key."
        >
          <Button
            label="Go to Connections"
            onPress={() => navigation.popTo('Tabs', { screen: 'Connections' })}
          />
        </EmptyState>
      )}
      {selectedHost && <KnownHostSheet knownHost={selectedHost} onClose={() => setSelectedHost(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginTop: spacing.tiny, marginBottom: spacing.small },
});
