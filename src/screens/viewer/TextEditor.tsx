import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Banner } from '@/components/ui/Banner';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { colors, spacing } from '@/constants/theme';
import { useStores } from '@/hooks/useApp';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useCopyText } from '@/hooks/useCopyText';
import { useMessageText } from '@/hooks/useMessageText';
import { type ConnError, toConnError } from '@/lib/errors';
import {
  decodeViewedText,
  detectFileChange,
  type TextFile,
  type ViewedFile,
} from '@/lib/files/loadViewedFile';
import { getParentPath } from '@/lib/files/paths';
import { saveFile } from '@/lib/files/saveFile';
import { encodeTextDocument } from '@/lib/files/textDocument';

import { CODE_STYLE } from './TextLines';
import type { FileLocation } from './useViewedFile';

const DISCARD_REQUEST = {
  title: 'Discard changes?',
  message: 'The file stays as it was.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

const CHANGE_WARNINGS = {
  changed: {
    title: 'The file has changed',
    message:
      'Something else changed it after you opened it. Saving replaces those changes with your version.',
    confirmLabel: 'Overwrite',
  },
  deleted: {
    title: 'The file is gone',
    message: 'It was deleted or renamed after you opened it. Saving creates it again.',
    confirmLabel: 'Save anyway',
  },
};

interface TextEditorProps {
  location: FileLocation;
  name: string;
  /** The name of the server, or of this device. */
  origin: string;
  file: TextFile;
  /** The initial position of the caret in the text. */
  caretOffset: number;
  /** Shown under the header. */
  banner: ReactNode;
  /** `savedFile` is absent if the edit was discarded. */
  onClose: (savedFile?: ViewedFile) => void;
}

export function TextEditor({
  location,
  name,
  origin,
  file,
  caretOffset,
  banner,
  onClose,
}: TextEditorProps): ReactElement {
  const { workspace, side, path } = location;
  const { dialogs, toasts } = useStores();
  const formatMessage = useMessageText();
  const copyText = useCopyText();
  const [text, setText] = useState(file.document.text);
  const inputRef = useRef<TextInput>(null);
  // Controlled only until the first focus.
  const [selection, setSelection] = useState<{ start: number } | undefined>({
    start: Math.min(caretOffset, file.document.text.length),
  });
  const [isSaving, setIsSaving] = useState(false);
  const [saveError, setSaveError] = useState<ConnError>();
  const isEdited = text !== file.document.text;
  const bottomInset = useBottomInset();
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  // `keyboardOffset` is negative while the keyboard is open.
  const keyboardStyle = useAnimatedStyle(() => ({
    paddingBottom: Math.max(bottomInset, -keyboardOffset.get()),
  }));

  // Unlike `autoFocus`, this follows the initial selection, so the input scrolls to the caret.
  useEffect(() => inputRef.current?.focus(), []);

  // Going back leaves the editor for the viewer, not the screen.
  usePreventRemove(true, stopEditing);

  function changeText(nextText: string): void {
    setText(nextText);
    // Above the keyboard, the banner can leave little room for the text.
    setSaveError(undefined);
  }

  async function stopEditing(): Promise<void> {
    if (isSaving) return;
    if (!isEdited || (await dialogs.getState().confirm(DISCARD_REQUEST))) onClose();
  }

  async function saveText(): Promise<void> {
    setIsSaving(true);
    setSaveError(undefined);
    try {
      const change = await detectFileChange(workspace.getFileSystem(side), path, file.bytes);
      const warning = change && {
        ...CHANGE_WARNINGS[change],
        cancelLabel: 'Keep editing',
        isDestructive: true,
      };
      if (warning && !(await dialogs.getState().confirm(warning))) return setIsSaving(false);
      const bytes = encodeTextDocument(file.document, text);
      await saveFile(workspace.getFileSystem(side), path, bytes);
      workspace.panes[side].getState().invalidateDirectory(getParentPath(path));
      toasts.getState().showToast('Saved');
      onClose(decodeViewedText(bytes));
    } catch (error) {
      setSaveError(toConnError(error));
      setIsSaving(false);
    }
  }

  return (
    <Animated.View style={[styles.editor, keyboardStyle]}>
      <Header
        title={name}
        subtitle={`${origin} · ${isEdited ? 'Edited' : 'Editing'}`}
        leading={
          <IconButton
            icon="close"
            accessibilityLabel="Stop editing"
            isDisabled={isSaving}
            onPress={stopEditing}
          />
        }
        action={{ label: 'Save', isDisabled: !isEdited, isBusy: isSaving, onPress: saveText }}
      />
      {banner}
      {saveError && (
        <Banner
          icon="warning"
          color="danger"
          title="Not saved. Your edit is kept."
          message={formatMessage(`${saveError.message}\n${saveError.detail}`.trim(), true)}
          style={styles.banner}
        >
          <IconButton
            icon="copy"
            accessibilityLabel="Copy the edited text"
            variant="plain"
            onPress={() => copyText(text, 'Text')}
          />
        </Banner>
      )}
      <Input
        ref={inputRef}
        aria-label="File content"
        isMono
        multiline
        // On iOS, only this keyboard leaves quotes and dashes as they are typed.
        keyboardType="ascii-capable"
        smartInsertDelete={false}
        selection={selection}
        onFocus={() => setSelection(undefined)}
        readOnly={isSaving}
        defaultValue={file.document.text}
        onChangeText={changeText}
        style={styles.input}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1 },
  banner: { marginHorizontal: spacing.gutter, marginBottom: spacing.small },
  input: {
    ...CODE_STYLE,
    flex: 1,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
    textAlignVertical: 'top',
  },
});
