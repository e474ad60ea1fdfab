import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Hero, type HeroProps } from './Hero';

interface EmptyStateProps extends HeroProps {
  /** The next actions, as Buttons. An error state puts its DetailBox first. */
  children?: ReactNode;
}

/** Fills its parent, and scrolls if it does not fit. */
export function EmptyState({ children, ...heroProps }: EmptyStateProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.scrollContent} keyboardShouldPersistTaps="handled">
      <View style={styles.column}>
        <Hero {...heroProps} />
        {!!children && <View style={styles.actions}>{children}</View>}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.section,
    paddingBottom: 56,
  },
  column: { width: '100%', maxWidth: 320, gap: spacing.section },
  actions: { gap: 10 },
});
