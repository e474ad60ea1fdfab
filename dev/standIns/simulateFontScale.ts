import type { ForwardedRef, ReactNode } from 'react';
import { Dimensions, type ScaledSize, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

/** What `forwardRef` returns. */
interface ForwardRefComponent {
  render(props: TextProps, ref: ForwardedRef<unknown>): ReactNode;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  const { allowFontScaling = true, maxFontSizeMultiplier, style } = props;
  if (!allowFontScaling) return props;
  const multiplier = Math.min(fontScale, maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  const scaledStyle = {
    fontSize: fontSize && fontSize * multiplier,
    lineHeight: lineHeight && lineHeight * multiplier,
  };
  return { ...props, style: [style, scaledStyle] };
}

/** Applies a system text size as a phone does. react-native-web has no such setting, so this wraps its components. */
export function simulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  const getScaledDimensions = (name: 'window' | 'screen'): ScaledSize =>
    Object.assign(getDimensions(name), { fontScale });
  Dimensions.get = getScaledDimensions;
  // A resize replaces the dimensions. This listener runs before those of the app.
  Dimensions.addEventListener('change', () => getScaledDimensions('window'));

  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }
}
