import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Hero } from '@/components/ui/Hero';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { hasLineBreak } from '@/lib/terminal/pastedText';
import type { TerminalController } from '@/lib/terminal/TerminalController';

interface ComposeSheetProps {
  controller: TerminalController;
  /** The owner keeps the draft, so that closing the sheet loses nothing. */
  draft: string;
  canSend: boolean;
  onChangeDraft: (draft: string) => void;
  onClose: () => void;
}

/** A native text field, for input methods, dictation and commands that are easier to edit first. */
export function ComposeSheet({
  controller,
  draft,
  canSend,
  onChangeDraft,
  onClose,
}: ComposeSheetProps): ReactElement {
  const isDisabled = !canSend || draft === '';

  function sendDraft(shouldRun: boolean): void {
    // Insert promises not to run anything, so the page asks first if a line break would.
    controller.postToPage({ type: 'paste', text: draft, isConfirmed: shouldRun });
    if (shouldRun) controller.postToPage({ type: 'pressKey', key: 'Enter' });
    // The draft must outlast a cancelled question.
    if (shouldRun || !hasLineBreak(draft)) onChangeDraft('');
    onClose();
  }

  return (
    <Sheet accessibilityLabel="Compose text" onClose={onClose}>
      <Hero title="Compose text" />
      <TextField
        label="Text to send"
        placeholder="Type or dictate in any language"
        autoFocus
        multiline
        isMono
        value={draft}
        error={canSend ? undefined : 'The shell is not running. Your text is kept.'}
        onChangeText={onChangeDraft}
      />
      <View style={styles.actions}>
        <Button
          label="Insert"
          variant="secondary"
          isDisabled={isDisabled}
          onPress={() => sendDraft(false)}
          style={styles.action}
        />
        <Button label="Run" isDisabled={isDisabled} onPress={() => sendDraft(true)} style={styles.action} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: 10 },
  action: { flex: 1 },
});
