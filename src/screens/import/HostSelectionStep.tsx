import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { FormGroup } from '@/components/ui/FormGroup';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { spacing } from '@/constants/theme';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useAppStore } from '@/hooks/useApp';
import { useBottomInset } from '@/hooks/useBottomInset';
import { usernameSchema } from '@/lib/profiles/profileRules';
import { type ImportCandidate, type ImportPlan, isUsernameNeeded } from '@/lib/profiles/sshConfig/planImport';
import { formatCount, formatInteger } from '@/lib/text/format';

import { CandidateRow } from './CandidateRow';
import { WarningBanner } from './WarningBanner';

interface HostSelectionStepProps {
  plan: ImportPlan;
  sourceName: string;
  onBack: () => void;
  /** `username` is valid whenever one of `candidates` needs it. */
  onImport: (candidates: ImportCandidate[], username: string) => Promise<void>;
}

export function HostSelectionStep({
  plan,
  sourceName,
  onBack,
  onImport,
}: HostSelectionStepProps): ReactElement {
  const validCandidates = plan.candidates.filter(({ problem }) => problem === undefined);
  const [selection, setSelection] = useState(
    () => new Set(validCandidates.filter(({ duplicate }) => !duplicate)),
  );
  const [username, setUsername] = useState('');
  const [isImporting, setIsImporting] = useState(false);
  const showError = useAppStore('dialogs', (state) => state.showError);
  const paddingBottom = useBottomInset() + spacing.section;
  useAndroidBack(true, onBack);

  const selectedCandidates = validCandidates.filter((candidate) => selection.has(candidate));
  const isAllSelected = selection.size === validCandidates.length;
  const usernameError = usernameSchema.safeParse(username).error?.issues[0]?.message;
  const isUsernameMissing = usernameError !== undefined && selectedCandidates.some(isUsernameNeeded);
  const missingUserCount = validCandidates.filter(isUsernameNeeded).length;

  function toggleCandidate(candidate: ImportCandidate): void {
    const nextSelection = new Set(selection);
    if (!nextSelection.delete(candidate)) nextSelection.add(candidate);
    setSelection(nextSelection);
  }

  function importSelection(): void {
    setIsImporting(true);
    onImport(selectedCandidates, username).catch((error: unknown) => {
      setIsImporting(false);
      void showError('Cannot import these hosts', error);
    });
  }

  const listHeader = (
    <View style={styles.listHeader}>
      {plan.warnings.length > 0 && <WarningBanner warnings={plan.warnings} />}
      {missingUserCount > 0 && (
        <FormGroup
          footer={`Needed for ${formatCount(missingUserCount, 'host')} without a User in the config.`}
        >
          <FormField
            label="Username"
            placeholder="Required"
            value={username}
            onChangeText={setUsername}
            error={username === '' ? undefined : usernameError}
            returnKeyType="done"
            isMono
          />
        </FormGroup>
      )}
      <SectionHeader
        title={`${formatInteger(selection.size)} of ${formatCount(plan.candidates.length, 'host')} selected`}
        style={styles.sectionHeader}
        trailing={
          <Button
            label={isAllSelected ? 'Select none' : 'Select all'}
            variant="plain"
            size="small"
            style={styles.selectButton}
            onPress={() => setSelection(new Set(isAllSelected ? [] : validCandidates))}
          />
        }
      />
    </View>
  );

  return (
    <>
      <Header
        title="Choose hosts"
        subtitle={sourceName}
        leading={<IconButton icon="back" accessibilityLabel="Back" onPress={onBack} />}
        action={{
          label: 'Import',
          isDisabled: selection.size === 0 || isUsernameMissing || isImporting,
          onPress: importSelection,
        }}
      />
      <FlashList
        data={plan.candidates}
        keyExtractor={({ alias }) => alias}
        ListHeaderComponent={listHeader}
        renderItem={({ item }) => (
          <CandidateRow
            candidate={item}
            defaultUsername={username.trim()}
            isSelected={selection.has(item)}
            onToggle={() => toggleCandidate(item)}
          />
        )}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        indicatorStyle="white"
        contentContainerStyle={{ paddingBottom }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: spacing.gap, paddingHorizontal: spacing.gutter, paddingTop: spacing.tiny },
  sectionHeader: { paddingBottom: 0 },
  selectButton: { marginRight: -spacing.gutter },
});
