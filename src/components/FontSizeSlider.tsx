import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { colors } from '@/constants/theme';
import { useAppStore } from '@/hooks/useApp';
import { TERMINAL_FONT_SIZE_RANGE } from '@/lib/storage/records';

/** Sets the terminal font size in the settings. */
export function FontSizeSlider({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const { settings, updateSettings } = useAppStore('settings', (state) => state);
  return (
    <Slider
      accessibilityLabel="Font size"
      minimumValue={TERMINAL_FONT_SIZE_RANGE.min}
      maximumValue={TERMINAL_FONT_SIZE_RANGE.max}
      step={1}
      value={settings.terminalFontSize}
      onValueChange={(value) => updateSettings({ terminalFontSize: Math.round(value) })}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.surfaceSelected}
      thumbTintColor={colors.textPrimary}
      style={style}
    />
  );
}
