import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** A column of large Buttons, the main action first. */
export function ButtonStack({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.actions}>{children}</View>;
}

const styles = StyleSheet.create({
  actions: { gap: 10 },
});
