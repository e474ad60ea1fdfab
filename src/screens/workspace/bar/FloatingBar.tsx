import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FloatingSurface } from '@/components/ui/FloatingSurface';
import { spacing } from '@/constants/theme';

import { EdgeFade } from '../EdgeFade';
import { BAR_MIN_HEIGHT, useBarMargin } from './useBarClearance';

/** The pill at the bottom of the Workspace. The rows fade out behind it. */
export function FloatingBar({ children }: { children: ReactNode }): ReactElement {
  const paddingBottom = useBarMargin();
  return (
    <View style={[styles.position, { paddingBottom }]}>
      <EdgeFade edge="bottom" />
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
    paddingTop: spacing.large,
    paddingHorizontal: spacing.gap,
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: 420,
    minHeight: BAR_MIN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
  },
});
