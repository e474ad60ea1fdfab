import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FontSizeSlider } from '@/components/FontSizeSlider';
import { Button } from '@/components/ui/Button';
import { Hero } from '@/components/ui/Hero';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useAppStore } from '@/hooks/useApp';

const SAMPLE_LINES = [
  '$ tail -2 logs/app.log',
  '09:38:02 INFO listening on :8080',
  '09:38:11 INFO GET /health 200',
];

export function FontSizeSheet({ onClose }: { onClose: () => void }): ReactElement {
  const fontSize = useAppStore('settings', (state) => state.settings.terminalFontSize);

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
      <FontSizeSlider style={styles.slider} />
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
