import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { colors } from '@/constants/theme';

const GRADIENT_VECTORS = {
  left: { x1: '1', y1: '0', x2: '0', y2: '0' },
  bottom: { x1: '0', y1: '0', x2: '0', y2: '0.6' },
};

interface EdgeFadeProps {
  /** The edge at which the content behind is hidden. */
  edge: keyof typeof GRADIENT_VECTORS;
  style?: StyleProp<ViewStyle>;
}

/** An overlay that fades scrolling content into the background. It fills its parent unless `style` sizes it. */
export function EdgeFade({ edge, style }: EdgeFadeProps): ReactElement {
  const gradientId = `${edge}Fade`;
  return (
    <View style={[styles.fade, style]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} {...GRADIENT_VECTORS[edge]}>
            <Stop offset="0" stopColor={colors.background} stopOpacity={0} />
            <Stop offset="1" stopColor={colors.background} stopOpacity={0.96} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
