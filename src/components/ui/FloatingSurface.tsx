import { GlassView, isGlassEffectAPIAvailable, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii } from '@/constants/theme';

/** The pill behind a floating control: glass where iOS offers it, a solid fill elsewhere. */
export function FloatingSurface({ style, ...viewProps }: ViewProps): ReactElement {
  return isLiquidGlassAvailable() && isGlassEffectAPIAvailable() ? (
    <GlassView colorScheme="dark" {...viewProps} style={[styles.pill, style]} />
  ) : (
    <View {...viewProps} style={[styles.pill, styles.solid, style]} />
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: radii.sheet },
  solid: {
    borderWidth: 1,
    borderColor: colors.separatorOnSurface,
    backgroundColor: colors.floatingSurface,
    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
});
