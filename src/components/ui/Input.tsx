import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, fonts, MAX_FONT_SCALE, typography } from '@/constants/theme';
import { useEchoedValue } from '@/hooks/useEchoedValue';

import { useGroupFill } from './SurfaceContext';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  isMono?: boolean;
}

/** An unframed TextInput in the app's type. It neither capitalises nor corrects: its text is technical. */
export function Input({ isMono, style, value, onChangeText, ...inputProps }: InputProps): ReactElement {
  const isOnRaisedFill = useGroupFill() === colors.surfaceRaised;
  const [text, changeText] = useEchoedValue(value, onChangeText);
  return (
    <TextInput
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      disableFullscreenUI
      keyboardAppearance="dark"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      cursorColor={colors.accent}
      placeholderTextColor={isOnRaisedFill ? colors.textSecondary : colors.textTertiary}
      {...inputProps}
      value={text}
      onChangeText={changeText}
      style={[styles.input, isMono && styles.mono, style]}
    />
  );
}

const styles = StyleSheet.create({
  // No lineHeight: on iOS it shifts the text of a single-line field off centre.
  input: { minWidth: 0, padding: 0, color: colors.textPrimary, fontFamily: fonts.regular, fontSize: 16 },
  mono: { fontFamily: fonts.mono, fontSize: typography.mono.fontSize },
});
