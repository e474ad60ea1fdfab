import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { useAppStore, useStores } from '@/hooks/useApp';
import type { TableProblem } from '@/lib/storage/Table';
import type { StorageProblem } from '@/stores/storageStore';

import { Banner } from './ui/Banner';
import { Button } from './ui/Button';
import { IconButton } from './ui/IconButton';

const MESSAGES: Record<TableProblem, string> = {
  writeFailed: 'Changes last until Twinport closes. Is the device full?',
  readFailed: 'They are untouched, and changes are not saved. Restart Twinport to try again.',
  corrupt: 'The damaged data is kept. Changes are not saved.',
  newerVersion: 'A newer Twinport saved them. They are untouched: update the app to open them.',
};

function ProblemBanner({ problem, onHide }: { problem: StorageProblem; onHide: () => void }): ReactElement {
  const { dialogs, toasts } = useStores();
  const { type, label, recover } = problem;

  async function retryWrite(): Promise<void> {
    if (await recover()) toasts.getState().showToast(`Saved ${label}`);
    else toasts.getState().showToast(`Still cannot save ${label}`, 'error');
  }

  async function resetTable(): Promise<void> {
    const isConfirmed = await dialogs.getState().confirm({
      title: `Reset ${label}?`,
      message: `Twinport keeps a copy of the damaged data, and continues with the ${label} that it shows now.`,
      confirmLabel: 'Reset',
      isDestructive: true,
    });
    if (isConfirmed) await retryWrite();
  }

  return (
    <Banner
      icon="warning"
      color="warning"
      title={`Could not ${type === 'writeFailed' ? 'save' : 'read'} ${label}`}
      message={MESSAGES[type]}
    >
      {type === 'writeFailed' && (
        <Button label="Retry" variant="secondary" size="small" onPress={retryWrite} />
      )}
      {type === 'corrupt' && <Button label="Reset" variant="secondary" size="small" onPress={resetTable} />}
      <IconButton icon="close" accessibilityLabel="Hide notice" variant="plain" size={28} onPress={onHide} />
    </Banner>
  );
}

/** Shows the first storage problem above `children`, on whichever screen is open. */
export function StorageNotice({ children }: { children: ReactNode }): ReactElement {
  const [hiddenProblems, setHiddenProblems] = useState<StorageProblem[]>([]);
  const problem = useAppStore('storage', ({ problems }) =>
    problems.find((other) => !hiddenProblems.includes(other)),
  );
  const insets = useSafeAreaInsets();
  const contentInsets = useMemo(() => (problem ? { ...insets, top: 0 } : insets), [insets, problem]);

  return (
    <View style={styles.container}>
      {problem && (
        <View
          style={[
            styles.notice,
            { marginTop: insets.top, marginLeft: insets.left, marginRight: insets.right },
          ]}
        >
          <ProblemBanner problem={problem} onHide={() => setHiddenProblems([...hiddenProblems, problem])} />
        </View>
      )}
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  notice: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.tiny },
});
