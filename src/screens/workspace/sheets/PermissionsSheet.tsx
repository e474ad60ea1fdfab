import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonStack } from '@/components/ui/ButtonStack';
import { CheckMark } from '@/components/ui/CheckMark';
import { FieldError } from '@/components/ui/FieldError';
import { FormField } from '@/components/ui/FormField';
import { FormGroup } from '@/components/ui/FormGroup';
import { Hero } from '@/components/ui/Hero';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { MAX_CHROME_FONT_SCALE, PRESSED_OPACITY, sizes, spacing } from '@/constants/theme';
import { getErrorMessage } from '@/lib/errors';
import type { FileEntry } from '@/lib/files/FileSystem';
import {
  ACCESS_BITS,
  formatOctalMode,
  formatPermissions,
  parseOctalMode,
  PERMISSION_CLASSES,
} from '@/lib/files/permissions';
import { escapeControlCharacters } from '@/lib/text/escapeControlCharacters';
import type { Workspace } from '@/stores/workspace/Workspace';

const CLASS_LABELS = { owner: 'Owner', group: 'Group', others: 'Others' };
const COLUMNS = [
  { label: 'Read', bit: ACCESS_BITS.read },
  { label: 'Write', bit: ACCESS_BITS.write },
  { label: 'Execute', bit: ACCESS_BITS.execute },
];

interface PermissionsSheetProps {
  workspace: Workspace;
  entry: FileEntry;
  onClose: () => void;
}

export function PermissionsSheet({ workspace, entry, onClose }: PermissionsSheetProps): ReactElement {
  // `mode` is the last valid value of `octalText`.
  const [mode, setMode] = useState(entry.mode ?? 0);
  const [octalText, setOctalText] = useState(formatOctalMode(mode));
  const [saveError, setSaveError] = useState<string>();
  const [isSaving, setIsSaving] = useState(false);
  const isValid = parseOctalMode(octalText) !== null;

  function changeOctalText(text: string): void {
    setOctalText(text);
    setMode(parseOctalMode(text) ?? mode);
    setSaveError(undefined);
  }

  async function saveMode(): Promise<void> {
    setIsSaving(true);
    try {
      await workspace.changeMode(entry, mode);
      onClose();
    } catch (error) {
      setSaveError(escapeControlCharacters(getErrorMessage(error)));
      setIsSaving(false);
    }
  }

  return (
    <Sheet accessibilityLabel="Permissions" onClose={onClose}>
      <Hero title="Permissions" message={escapeControlCharacters(entry.name)} />
      <FormGroup
        footer={entry.kind === 'dir' ? 'Applies to the folder itself, not to what is inside.' : undefined}
      >
        <View style={styles.row}>
          <Text
            variant="monoSmall"
            color="accent"
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            style={styles.rowLabel}
          >
            {formatPermissions(entry.kind, mode)}
          </Text>
          {COLUMNS.map(({ label }) => (
            <View key={label} aria-hidden style={styles.cell}>
              <Text variant="metadata" color="textSecondary" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
                {label}
              </Text>
            </View>
          ))}
        </View>
        {PERMISSION_CLASSES.map(({ name, shift }) => (
          <View key={name} style={styles.row}>
            <Text
              aria-hidden
              variant="callout"
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              style={styles.rowLabel}
            >
              {CLASS_LABELS[name]}
            </Text>
            {COLUMNS.map(({ label, bit }) => {
              const isChecked = (mode & (bit << shift)) !== 0;
              return (
                <Pressable
                  key={label}
                  role="checkbox"
                  aria-label={`${CLASS_LABELS[name]} can ${label.toLowerCase()}`}
                  aria-checked={isChecked}
                  onPress={() => changeOctalText(formatOctalMode(mode ^ (bit << shift)))}
                  style={({ pressed }) => [styles.cell, pressed && styles.pressed]}
                >
                  <CheckMark isChecked={isChecked} />
                </Pressable>
              );
            })}
          </View>
        ))}
        <FormField
          label="Octal"
          isMono
          inputMode="numeric"
          maxLength={4}
          selectTextOnFocus
          value={octalText}
          error={isValid ? undefined : 'Enter three or four digits from 0 to 7'}
          onChangeText={changeOctalText}
        />
      </FormGroup>
      <FieldError message={saveError} />
      <ButtonStack>
        <Button
          label="Apply"
          isDisabled={!isValid || mode === entry.mode}
          isBusy={isSaving}
          onPress={saveMode}
        />
        <Button label="Cancel" variant="secondary" onPress={onClose} />
      </ButtonStack>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.tiny,
  },
  rowLabel: { flex: 1.5 },
  cell: { flex: 1, minHeight: sizes.formRow, alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
});
