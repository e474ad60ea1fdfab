import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

import { SectionHeader } from './SectionHeader';
import { useGroupFill } from './SurfaceContext';
import { Text } from './Text';

interface FormGroupProps {
  title?: string;
  footer?: string;
  /** Starts the hairlines after the rows' icon tiles. */
  hasIcons?: boolean;
  /** Each direct child is one row. */
  children: ReactNode;
}

export function FormGroup({ title, footer, hasIcons, children }: FormGroupProps): ReactElement {
  const backgroundColor = useGroupFill();
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View>
      {title !== undefined && <SectionHeader title={title} />}
      <View style={[styles.group, { backgroundColor }]}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={[styles.separator, hasIcons && styles.separatorAfterIcon]} />}
            {row}
          </Fragment>
        ))}
      </View>
      {footer !== undefined && (
        <Text variant="metadata" color="textTertiary" style={styles.footer}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: radii.group, borderCurve: 'continuous', overflow: 'hidden' },
  separator: {
    height: StyleSheet.hairlineWidth,
    marginLeft: spacing.gutter,
    backgroundColor: colors.separatorOnSurface,
  },
  separatorAfterIcon: { marginLeft: spacing.gutter + 28 + spacing.gap },
  footer: { paddingHorizontal: spacing.gutter, paddingTop: spacing.small },
});
