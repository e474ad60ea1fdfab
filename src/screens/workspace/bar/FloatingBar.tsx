import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { FloatingSurface } from '@/components/ui/FloatingSurface';
import { colors, spacing } from '@/constants/theme';

import { BAR_MIN_HEIGHT, useBarMargin } from './useBarClearance';

/** The pill at the bottom of the Workspace. The rows fade out behind it. */
export function FloatingBar({ children }: { children: ReactNode }): ReactElement {
  const paddingBottom = useBarMargin();
  return (
    <View style={[styles.position, { paddingBottom }]}>
      <View style={styles.fade}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id="barFade" x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.background} stopOpacity={0} />
              <Stop offset="0.7" stopColor={colors.background} stopOpacity={0.92} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#barFade)" />
        </Svg>
      </View>
      <FloatingSurface style={styles.bar}>{children}</FloatingSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  position: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    paddingTop: spacing.section,
    paddingHorizontal: spacing.gap,
    pointerEvents: 'box-none',
  },
  fade: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  bar: {
    width: '100%',
    maxWidth: 420,
    minHeight: BAR_MIN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
  },
});
