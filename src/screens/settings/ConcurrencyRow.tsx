import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FormRow } from '@/components/ui/FormRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { spacing } from '@/constants/theme';
import { useAppStore } from '@/hooks/useApp';

const SEGMENTS = [1, 2, 3, 4].map((value) => ({ value, label: `${value}` }));

/** Below this width, in points at the default text size, the control does not fit beside its label. */
const MIN_INLINE_WIDTH = 356;

export function ConcurrencyRow(): ReactElement {
  const { settings, updateSettings } = useAppStore('settings', (state) => state);
  const { width, fontScale } = useWindowDimensions();
  const isStacked = (width - 2 * spacing.gutter) / fontScale < MIN_INLINE_WIDTH;

  const control = (
    <SegmentedControl
      accessibilityLabel="Concurrent transfers"
      segments={SEGMENTS}
      value={settings.maxConcurrent}
      onChange={(maxConcurrent) => updateSettings({ maxConcurrent })}
      isCompact
      style={isStacked ? styles.stackedControl : styles.inlineControl}
    />
  );

  return (
    <View>
      <FormRow icon="transfers" label="At the same time" trailing={isStacked ? undefined : control} />
      {isStacked && control}
    </View>
  );
}

const styles = StyleSheet.create({
  inlineControl: { marginVertical: -2, marginLeft: -spacing.small, marginRight: -spacing.small },
  stackedControl: {
    alignSelf: 'flex-start',
    marginLeft: spacing.gutter + 28 + spacing.gap,
    marginBottom: spacing.gap,
  },
});
