import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { colors, MAX_CHROME_FONT_SCALE, spacing } from '@/constants/theme';
import { formatInteger } from '@/lib/text/format';
import type { Deletion } from '@/stores/workspace/paneStore';

export function DeletionProgress({
  deletion: { totalCount, doneCount, cancel },
}: {
  deletion: Deletion;
}): ReactElement {
  const doneText = formatInteger(doneCount);
  return (
    <View style={styles.row}>
      {totalCount === null ? (
        <ActivityIndicator color={colors.textSecondary} />
      ) : (
        <Icon name="delete" color="danger" />
      )}
      <View style={styles.status}>
        <Text variant="label" isTabular maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {totalCount === null
            ? `Counting items… ${doneText}`
            : `Deleting ${doneText} of ${formatInteger(totalCount)}`}
        </Text>
        {totalCount !== null && (
          <ProgressBar
            accessibilityLabel="Deletion progress"
            color="danger"
            percent={Math.min(100, (doneCount / totalCount) * 100)}
          />
        )}
      </View>
      <Button
        label="Cancel"
        accessibilityLabel="Cancel deleting"
        variant="secondary"
        size="small"
        onPress={cancel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    padding: 10,
    paddingLeft: 18,
  },
  status: { flex: 1, gap: 5 },
});
