import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { spacing } from '@/constants/theme';
import type { AppMessage } from '@/lib/terminal/messages';
import type { Terminal } from '@/stores/terminalStore';

import { KeyButton, type KeyButtonProps } from './KeyButton';

interface KeyDefinition extends Omit<KeyButtonProps, 'onPress' | 'isLatched'> {
  message: AppMessage;
}

const KEYS: KeyDefinition[] = [
  { label: 'Esc', accessibilityLabel: 'Escape', message: { type: 'pressKey', key: 'Escape' } },
  { label: 'Tab', accessibilityLabel: 'Tab', message: { type: 'pressKey', key: 'Tab' } },
  { label: 'Ctrl', accessibilityLabel: 'Control', message: { type: 'toggleModifier', modifier: 'isCtrl' } },
  ...(['Left', 'Down', 'Up', 'Right'] as const).map((direction): KeyDefinition => ({
    icon: `arrow${direction}`,
    accessibilityLabel: `${direction} arrow`,
    isRepeating: true,
    message: { type: 'pressKey', key: `Arrow${direction}` },
  })),
  { label: '|', accessibilityLabel: 'Pipe', message: { type: 'typeText', text: '|' } },
  { label: '/', accessibilityLabel: 'Slash', message: { type: 'typeText', text: '/' } },
  { label: '-', accessibilityLabel: 'Hyphen', message: { type: 'typeText', text: '-' } },
  { label: '~', accessibilityLabel: 'Tilde', message: { type: 'typeText', text: '~' } },
  { label: 'Alt', accessibilityLabel: 'Alt', message: { type: 'toggleModifier', modifier: 'isAlt' } },
  { label: 'Home', accessibilityLabel: 'Home', message: { type: 'pressKey', key: 'Home' } },
  { label: 'End', accessibilityLabel: 'End', message: { type: 'pressKey', key: 'End' } },
  { label: 'PgUp', accessibilityLabel: 'Page up', message: { type: 'pressKey', key: 'PageUp' } },
  { label: 'PgDn', accessibilityLabel: 'Page down', message: { type: 'pressKey', key: 'PageDown' } },
];

interface KeyBarProps {
  terminal: Terminal;
  setFocus: (isFocused: boolean) => void;
}

/** The keys that a phone's keyboard lacks. In landscape, where the header may be hidden, it also toggles the keyboard. */
export function KeyBar({ terminal: { controller, latchedModifiers }, setFocus }: KeyBarProps): ReactElement {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { width, height } = useWindowDimensions();

  function sendKey(message: AppMessage): void {
    controller.postToPage(message);
    // A modifier is usually followed by a letter.
    if (message.type === 'toggleModifier') setFocus(true);
  }

  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.keys}
      >
        {KEYS.map(({ message, ...key }) => (
          <KeyButton
            key={key.accessibilityLabel}
            {...key}
            isLatched={message.type === 'toggleModifier' ? latchedModifiers[message.modifier] : undefined}
            onPress={() => sendKey(message)}
          />
        ))}
      </ScrollView>
      {width > height && (
        <View style={styles.keyboardToggle}>
          <KeyButton
            icon={isKeyboardVisible ? 'keyboardHide' : 'keyboard'}
            accessibilityLabel={isKeyboardVisible ? 'Hide keyboard' : 'Show keyboard'}
            onPress={() => setFocus(!isKeyboardVisible)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  keys: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.tiny },
  keyboardToggle: { paddingHorizontal: spacing.tiny },
});
