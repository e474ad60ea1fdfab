import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';

interface ScreenProps {
  children: ReactNode;
  /** Uses the whole width of a tablet, in place of a centred column. */
  isFullWidth?: boolean;
}

/** The root of a screen, inside the top and side insets. Its content handles the bottom: `useBottomInset`. */
export function Screen({ children, isFullWidth }: ScreenProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={[styles.content, !isFullWidth && styles.column]}>{children}</View>
    </View>
  );
}

interface ScreenScrollViewProps {
  children: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

/** Room for the error line and the next row between the focused field and the keyboard. */
const KEYBOARD_CLEARANCE = 88;

/** The scrolling body of a form: gutters, a gap between groups, and the focused field above the keyboard. */
export function ScreenScrollView({ children, contentStyle }: ScreenScrollViewProps): ReactElement {
  const paddingBottom = useBottomInset() + spacing.section;
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      indicatorStyle="white"
      contentContainerStyle={[styles.scrollContent, { paddingBottom }, contentStyle]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1, width: '100%', alignSelf: 'center' },
  column: { maxWidth: sizes.contentMaxWidth },
  scrollContent: { flexGrow: 1, gap: 20, paddingHorizontal: spacing.gutter, paddingTop: spacing.tiny },
});
