import { setStringAsync } from 'expo-clipboard';
import { useCallback } from 'react';

import { useAppStore } from './useApp';

/** Returns a function that copies `text` and confirms with the toast "`subject` copied". */
export function useCopyText(): (text: string, subject: string) => Promise<void> {
  const showToast = useAppStore('toasts', (state) => state.showToast);

  return useCallback(
    async (text, subject) => {
      const isCopied = await setStringAsync(text).catch(() => false);
      if (isCopied) showToast(`${subject} copied`);
      else showToast('Could not copy to the clipboard', 'error');
    },
    [showToast],
  );
}
