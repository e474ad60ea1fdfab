import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Hero } from '@/components/ui/Hero';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useAppStore } from '@/hooks/useApp';
import { TERMINAL_FONT_SIZE_RANGE } from '@/lib/storage/records';

const SAMPLE_LINES = [
  '$ df -h /',
  'Filesystem  Size  Used  Avail  Use%',
  '/dev/vda1    80G   31G    46G   41%',
];

export function FontSizeSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { settings, updateSettings } = useAppStore('settings', (state) => state);
  const fontSize = settings.terminalFontSize;

  return (
    <Sheet accessibilityLabel="Terminal font size" onClose={onClose}>
      <Hero title="Terminal font size" message={`${fontSize} pt`} />
      <View aria-hidden style={styles.sample}>
        {SAMPLE_LINES.map((line) => (
          <Text
            key={line}
            variant="mono"
            allowFontScaling={false}
            numberOfLines={1}
            ellipsizeMode="clip"
            style={{ fontSize, lineHeight: fontSize * 1.3 }}
          >
            {line}
          </Text>
        ))}
      </View>
      <Slider
        accessibilityLabel="Font size"
        minimumValue={TERMINAL_FONT_SIZE_RANGE.min}
        maximumValue={TERMINAL_FONT_SIZE_RANGE.max}
        step={1}
        value={fontSize}
        onValueChange={(value) => updateSettings({ terminalFontSize: Math.round(value) })}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.surfaceSelected}
        thumbTintColor={colors.textPrimary}
        style={styles.slider}
      />
      <Button label="Done" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sample: {
    height: 120,
    justifyContent: 'center',
    paddingHorizontal: spacing.gap,
    borderRadius: radii.input,
    backgroundColor: colors.background,
  },
  slider: { height: sizes.touchTarget },
});
