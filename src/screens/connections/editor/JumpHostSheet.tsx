import { type ReactElement, useMemo, useState } from 'react';

import { OptionSheet } from '@/components/ui/OptionSheet';
import { SearchField } from '@/components/ui/SearchField';
import { useAppStore } from '@/hooks/useApp';
import { listJumpCandidates } from '@/lib/profiles/jumpChain';
import { searchProfiles, sortProfilesByName } from '@/lib/profiles/searchProfiles';
import { formatEndpoint } from '@/lib/ssh/SshTransport';
import { formatInteger } from '@/lib/text/format';

const MIN_SEARCHABLE_COUNT = 8;
/** A sheet renders all of its rows at once. */
const MAX_VISIBLE_COUNT = 30;
const DIRECT_OPTION = { value: '', label: 'None', description: 'Connect directly' };

interface JumpHostSheetProps {
  /** The profile that is being edited. */
  profileId: string;
  /** Empty for none. */
  selectedId: string;
  onSelect: (jumpProfileId: string) => void;
  onClose: () => void;
}

export function JumpHostSheet({
  profileId,
  selectedId,
  onSelect,
  onClose,
}: JumpHostSheetProps): ReactElement {
  const profiles = useAppStore('profiles', (state) => state.profiles);
  const [query, setQuery] = useState('');
  const candidates = useMemo(
    () => sortProfilesByName(listJumpCandidates(profileId, profiles)),
    [profileId, profiles],
  );
  const matches = searchProfiles(candidates, query);
  const options = matches
    .slice(0, MAX_VISIBLE_COUNT)
    .map((profile) => ({ value: profile.id, label: profile.name, description: formatEndpoint(profile) }));

  let footer: string | undefined;
  if (candidates.length === 0) footer = 'Save the jump host as a connection first.';
  else if (matches.length === 0) footer = `No name, host or user contains “${query.trim()}”.`;
  else if (matches.length > options.length)
    footer = `Search to find ${formatInteger(matches.length - options.length)} more.`;

  return (
    <OptionSheet
      title="Jump host"
      message="Reach this server through another saved connection."
      header={
        candidates.length >= MIN_SEARCHABLE_COUNT && (
          <SearchField
            accessibilityLabel="Search jump hosts"
            placeholder="Name, host or user"
            value={query}
            onChangeText={setQuery}
          />
        )
      }
      options={[DIRECT_OPTION, ...options]}
      footer={footer}
      selectedValue={selectedId}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
