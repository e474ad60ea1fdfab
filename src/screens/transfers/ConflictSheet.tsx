import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { FormGroup } from '@/components/ui/FormGroup';
import { FormRow, FormSwitch } from '@/components/ui/FormRow';
import { Hero } from '@/components/ui/Hero';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/theme';
import { useAppStore, useStores } from '@/hooks/useApp';
import type { FileEntry } from '@/lib/files/FileSystem';
import { getLocalRoots, getLocalSegments } from '@/lib/files/localPaths';
import { getParentPath } from '@/lib/files/paths';
import { escapeControlCharacters } from '@/lib/text/escapeControlCharacters';
import { formatBytes, formatDateTime } from '@/lib/text/format';
import { joinFacts } from '@/lib/transfers/describeTransfer';
import type { ConflictQuestion, ConflictResolution } from '@/lib/transfers/Transfer';

/** SFTP stores whole seconds, and FAT even seconds. */
const TIME_TOLERANCE_MS = 2000;

interface VersionRowProps {
  label: string;
  entry: FileEntry;
  otherEntry: FileEntry;
  isRemote: boolean;
}

function VersionRow({ label, entry, otherEntry, isRemote }: VersionRowProps): ReactElement {
  const isNewer = entry.modifiedAt - otherEntry.modifiedAt > TIME_TOLERANCE_MS;
  return (
    <FormRow
      icon={isRemote ? 'server' : 'device'}
      iconColor={isRemote ? 'remote' : 'local'}
      label={label}
      description={joinFacts(
        entry.kind === 'dir' ? 'Folder' : formatBytes(entry.size),
        formatDateTime(entry.modifiedAt),
      )}
      trailing={isNewer && <Badge label="Newer" color="success" />}
    />
  );
}

function ConflictForm({ question }: { question: ConflictQuestion }): ReactElement {
  const { id, transferId, direction, source, destination, canOverwrite, canApplyToAll } = question;
  const { answerQuestion } = useStores().transfers.getState();
  const transfer = useAppStore('transfers', (state) => state.transfers.get(transferId));
  const localRoots = getLocalRoots(useAppStore('directories', (state) => state.directories));
  const [isAppliedToAll, setIsAppliedToAll] = useState(false);
  const isUpload = direction === 'upload';
  const directoryPath = getParentPath(destination.path);
  const location = isUpload
    ? `${transfer?.sessionName}:${directoryPath}`
    : getLocalSegments(directoryPath, localRoots).join('/');
  const answer = (resolution: ConflictResolution) => () => answerQuestion(id, resolution, isAppliedToAll);

  return (
    <>
      <Hero
        icon="duplicate"
        iconColor="warning"
        title={`“${escapeControlCharacters(destination.name)}” already exists`}
        message={`in ${escapeControlCharacters(location)}`}
      />
      <FormGroup hasIcons>
        <VersionRow label="Existing" entry={destination} otherEntry={source} isRemote={isUpload} />
        <VersionRow label="Incoming" entry={source} otherEntry={destination} isRemote={!isUpload} />
      </FormGroup>
      {canApplyToAll && (
        <FormGroup>
          <FormSwitch
            label="Apply to all"
            description="Every conflict in this selection"
            isOn={isAppliedToAll}
            onChange={setIsAppliedToAll}
          />
        </FormGroup>
      )}
      <View style={styles.actions}>
        <Button label="Rename and keep both" onPress={answer('rename')} style={styles.mainAction} />
        {canOverwrite && (
          <Button label="Overwrite" variant="danger" onPress={answer('overwrite')} style={styles.action} />
        )}
        <Button label="Skip" variant="secondary" onPress={answer('skip')} style={styles.action} />
      </View>
    </>
  );
}

/** Asks what to do with a name that is taken. Dismissing it pauses the transfer, which asks again on Resume. */
export function ConflictSheet(): ReactElement | null {
  const question = useAppStore('transfers', (state) => state.question);
  const { pause } = useStores().transfers.getState();
  if (!question) return null;
  // Each question has its own sheet, so that a double tap on Overwrite does not answer the next one too.
  return (
    <Sheet key={question.id} accessibilityLabel="Name conflict" onClose={() => pause(question.transferId)}>
      <ConflictForm question={question} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  // Wide enough to take a row of its own on a phone in portrait.
  mainAction: { flexGrow: 1, minWidth: 260 },
  action: { flexGrow: 1 },
});
