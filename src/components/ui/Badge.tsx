import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, getTintedFill, MAX_CHROME_FONT_SCALE, radii, spacing } from '@/constants/theme';

import { Text } from './Text';

export function Badge({ label, color }: { label: string; color: ColorName }): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: getTintedFill(color) }]}>
      <Text variant="badge" color={color} numberOfLines={1} maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radii.pill, paddingHorizontal: spacing.small, paddingVertical: 3 },
});
