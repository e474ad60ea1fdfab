import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FormGroup } from '@/components/ui/FormGroup';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { escapeControlCharacters } from '@/lib/text/escapeControlCharacters';
import { formatInteger } from '@/lib/text/format';

const MAX_VISIBLE_COUNT = 50;

export function WarningList({ title, warnings }: { title?: string; warnings: string[] }): ReactElement {
  const hiddenCount = warnings.length - MAX_VISIBLE_COUNT;
  return (
    <FormGroup title={title} footer={hiddenCount > 0 ? `And ${formatInteger(hiddenCount)} more.` : undefined}>
      {warnings.slice(0, MAX_VISIBLE_COUNT).map((warning) => (
        <Text key={warning} variant="footnote" color="textSecondary" style={styles.warning}>
          {escapeControlCharacters(warning)}
        </Text>
      ))}
    </FormGroup>
  );
}

const styles = StyleSheet.create({
  warning: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.gap },
});
