import { SymbolView } from 'expo-symbols';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { icons } from '@/constants/icons';
import { colors } from '@/constants/theme';

import type { IconProps } from './IconProps';

/** An SF Symbol fills its frame, whereas a Material glyph has a margin. This matches their optical size. */
const SYMBOL_SCALE = 0.84;

export function Icon({ name, size = 22, color = 'textPrimary' }: IconProps): ReactElement {
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <SymbolView
        name={icons[name].symbol}
        size={size * SYMBOL_SCALE}
        tintColor={colors[color]}
        weight="medium"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
});
