import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/theme';

import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** A figure, as a string, or a control. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({ title, trailing, style }: SectionHeaderProps): ReactElement {
  return (
    <View style={[styles.header, style]}>
      <Text role="heading" variant="section" color="textSecondary" style={styles.title}>
        {title}
      </Text>
      {typeof trailing === 'string' ? (
        <Text variant="footnote" color="textSecondary" isTabular>
          {trailing}
        </Text>
      ) : (
        trailing
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap, paddingBottom: spacing.small },
  title: { flex: 1 },
});
