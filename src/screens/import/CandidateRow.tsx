import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { CheckMark } from '@/components/ui/CheckMark';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { type ColorName, spacing } from '@/constants/theme';
import { type ImportCandidate, isUsernameNeeded } from '@/lib/profiles/sshConfig/planImport';
import { formatEndpoint } from '@/lib/ssh/SshTransport';
import { escapeControlCharacters } from '@/lib/text/escapeControlCharacters';

interface CandidateRowProps {
  candidate: ImportCandidate;
  /** Shown for a host without a User. Empty until the user has entered one. */
  defaultUsername: string;
  isSelected: boolean;
  onToggle: () => void;
}

interface Mark {
  label: string;
  color: ColorName;
}

function listMarks(candidate: ImportCandidate, defaultUsername: string): Mark[] {
  if (candidate.problem !== undefined) return [];
  const marks: Mark[] = [];
  if (candidate.duplicate) marks.push({ label: 'Duplicate', color: 'textSecondary' });
  if (isUsernameNeeded(candidate) && defaultUsername === '')
    marks.push({ label: 'Username needed', color: 'accent' });
  if (candidate.route[0].identityFile !== undefined) marks.push({ label: 'Key needed', color: 'warning' });
  return marks;
}

function describeCandidate({ route: [server, ...jumpHops], duplicate, problem }: ImportCandidate): string {
  const jumpNames = jumpHops.map(({ name }) => name).reverse();
  const remarks = [
    duplicate && (duplicate.isSameServer ? `Saved as ${duplicate.profileName}` : 'Name already in use'),
    jumpNames.length > 0 && `via ${jumpNames.join(' → ')}`,
    server.identityFile,
  ];
  return problem ?? remarks.filter(Boolean).join(' · ');
}

export function CandidateRow({
  candidate,
  defaultUsername,
  isSelected,
  onToggle,
}: CandidateRowProps): ReactElement {
  const [server] = candidate.route;
  const hasProblem = candidate.problem !== undefined;
  const name = escapeControlCharacters(candidate.alias);
  const username = server.username ?? (defaultUsername || '…');
  const endpoint = escapeControlCharacters(formatEndpoint({ ...server, username }));
  const description = escapeControlCharacters(describeCandidate(candidate));
  const marks = listMarks(candidate, defaultUsername);

  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      accessibilityLabel={[name, endpoint, ...marks.map(({ label }) => label), description]
        .filter(Boolean)
        .join(', ')}
      disabled={hasProblem}
      onPress={onToggle}
      leading={
        hasProblem ? (
          <Icon name="blocked" size={24} color="textTertiary" />
        ) : (
          <CheckMark isChecked={isSelected} />
        )
      }
    >
      <View style={styles.lines}>
        <View style={styles.titleLine}>
          <Text
            variant="bodyMedium"
            color={hasProblem ? 'textSecondary' : 'textPrimary'}
            numberOfLines={1}
            style={styles.name}
          >
            {name}
          </Text>
          {marks.map((mark) => (
            <Badge key={mark.label} {...mark} />
          ))}
        </View>
        <Text variant="monoSmall" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
          {endpoint}
        </Text>
        {description !== '' && (
          <Text variant="metadata" color={hasProblem ? 'danger' : 'textTertiary'} numberOfLines={2}>
            {description}
          </Text>
        )}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 2, paddingVertical: spacing.tiny },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 2 },
  name: { maxWidth: '100%' },
});
