import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, colors, radii } from '@/constants/theme';

interface ProgressBarProps {
  accessibilityLabel: string;
  /** From 0 to 100. */
  percent: number;
  color?: ColorName;
}

export function ProgressBar({
  accessibilityLabel,
  percent,
  color = 'accent',
}: ProgressBarProps): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 5, borderRadius: radii.pill, overflow: 'hidden', backgroundColor: colors.surfaceSelected },
  bar: { height: '100%', borderRadius: radii.pill },
});
