import { selectionAsync } from 'expo-haptics';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { FontSizeSlider } from '@/components/FontSizeSlider';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { MAX_CHROME_FONT_SCALE, sizes, spacing } from '@/constants/theme';
import { useAppStore } from '@/hooks/useApp';
import type { TerminalController } from '@/lib/terminal/TerminalController';

import { KEY_BAR_HEIGHT } from './KeyButton';

/** Replaces the key bar while text is selected. */
export function SelectionBar({ controller }: { controller: TerminalController }): ReactElement {
  useEffect(() => void selectionAsync(), []);

  return (
    <View style={styles.bar}>
      <IconButton
        icon="close"
        accessibilityLabel="Clear selection"
        variant="raised"
        size={36}
        onPress={() => controller.postToPage({ type: 'clearSelection' })}
      />
      <View style={styles.fill} />
      <Button
        label="Select all"
        variant="secondary"
        size="small"
        onPress={() => controller.postToPage({ type: 'selectAll' })}
      />
      <Button label="Copy" size="small" onPress={() => controller.postToPage({ type: 'requestCopy' })} />
    </View>
  );
}

/** Replaces the key bar, so that the terminal stays in view while its font size changes. */
export function FontSizeBar({ onDone }: { onDone: () => void }): ReactElement {
  const fontSize = useAppStore('settings', (state) => state.settings.terminalFontSize);

  return (
    <View style={styles.bar}>
      <Text
        variant="label"
        color="textSecondary"
        isTabular
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={styles.fontSize}
      >
        {fontSize} pt
      </Text>
      <FontSizeSlider style={styles.slider} />
      <Button label="Done" size="small" onPress={onDone} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    minHeight: KEY_BAR_HEIGHT,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
  },
  fill: { flex: 1 },
  fontSize: { minWidth: 40 },
  slider: { flex: 1, height: sizes.touchTarget, marginRight: spacing.small },
});
