import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { spacing } from '@/constants/theme';
import { listRecentProfiles, searchProfiles, sortProfilesByName } from '@/lib/profiles/searchProfiles';
import type { ConnectionProfile, ProfileDraft } from '@/lib/storage/records';
import { formatInteger } from '@/lib/text/format';

import { ProfileRow } from './ProfileRow';
import { RecentStrip } from './RecentStrip';

interface ProfileListProps {
  profiles: ConnectionProfile[];
  /** The quick connections that are open. */
  unsavedProfiles: ProfileDraft[];
}

export function ProfileList({ profiles, unsavedProfiles }: ProfileListProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText).trim();
  const sortedProfiles = useMemo(() => sortProfilesByName(profiles), [profiles]);
  const recentProfiles = useMemo(() => listRecentProfiles(profiles), [profiles]);
  const matches = useMemo(() => searchProfiles(sortedProfiles, query), [sortedProfiles, query]);
  const isSearching = query !== '';
  const listRef = useRef<FlashListRef<ConnectionProfile>>(null);

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  const listHeader = (
    <View style={styles.listHeader}>
      {!isSearching && recentProfiles.length > 0 && <RecentStrip profiles={recentProfiles} />}
      {!isSearching && unsavedProfiles.length > 0 && (
        <View style={styles.unsavedSection}>
          <SectionHeader title="Quick connections" style={styles.sectionHeader} />
          {unsavedProfiles.map((profile) => (
            <ProfileRow key={profile.id} profile={profile} />
          ))}
        </View>
      )}
      {matches.length > 0 && (
        <SectionHeader
          title={isSearching ? 'Results' : 'All connections'}
          trailing={formatInteger(matches.length)}
          style={styles.sectionHeader}
        />
      )}
    </View>
  );

  return (
    <>
      <SearchField
        accessibilityLabel="Search connections"
        placeholder="Name, host or user"
        value={searchText}
        onChangeText={setSearchText}
        style={styles.search}
      />
      {isSearching && matches.length === 0 ? (
        <EmptyState
          icon="search"
          iconColor="textSecondary"
          title="No matches"
          message={`No name, host or user contains “${query}”.`}
        >
          <Button label="Show all connections" variant="secondary" onPress={() => setSearchText('')} />
        </EmptyState>
      ) : (
        <FlashList
          ref={listRef}
          data={matches}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <ProfileRow profile={item} />}
          ListHeaderComponent={listHeader}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          indicatorStyle="white"
          contentContainerStyle={styles.listContent}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginBottom: spacing.small },
  listHeader: { paddingTop: spacing.gap },
  unsavedSection: { paddingBottom: 20 },
  sectionHeader: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.tiny },
  listContent: { paddingBottom: spacing.gutter },
});
