import { selectionAsync } from 'expo-haptics';
import { type ReactElement, useEffect, useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';
import { colors, fonts, MAX_CHROME_FONT_SCALE, radii, sizes } from '@/constants/theme';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 60;
export const KEY_BAR_HEIGHT = 48;

export interface KeyButtonProps {
  accessibilityLabel: string;
  label?: string;
  icon?: IconName;
  /** Set for a modifier. */
  isLatched?: boolean;
  /** Calls `onPress` repeatedly while the key is held. */
  isRepeating?: boolean;
  onPress: () => void;
}

/** A key acts on release, so that a swipe that scrolls the key bar types nothing. */
export function KeyButton({
  accessibilityLabel,
  label,
  icon,
  isLatched,
  isRepeating,
  onPress,
}: KeyButtonProps): ReactElement {
  const repeatTimer = useRef<ReturnType<typeof setInterval>>(undefined);
  const color = isLatched ? 'onAccent' : 'textPrimary';

  useEffect(() => () => clearInterval(repeatTimer.current), []);

  function pressKey(): void {
    void selectionAsync();
    onPress();
  }

  function startRepeating(): void {
    pressKey();
    repeatTimer.current = setInterval(onPress, REPEAT_INTERVAL_MS);
  }

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={isLatched}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={pressKey}
      onLongPress={isRepeating ? startRepeating : undefined}
      onPressOut={() => clearInterval(repeatTimer.current)}
      style={styles.target}
    >
      {({ pressed }) => (
        <View style={[styles.key, pressed && styles.pressed, isLatched && styles.latched]}>
          {icon && <Icon name={icon} size={18} color={color} />}
          {label !== undefined && (
            <Text
              variant="label"
              color={color}
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              style={styles.label}
            >
              {label}
            </Text>
          )}
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    maxWidth: 72,
    height: KEY_BAR_HEIGHT,
    paddingHorizontal: 2,
    paddingVertical: 6,
  },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.key,
    backgroundColor: colors.surfaceRaised,
  },
  pressed: { backgroundColor: colors.grabber },
  latched: { backgroundColor: colors.accent },
  label: { fontFamily: fonts.medium, fontSize: 13, userSelect: 'none' },
});
