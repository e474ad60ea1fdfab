import { type RefObject, useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useAppStore } from '@/hooks/useApp';
import { useCopyText } from '@/hooks/useCopyText';
import type { TerminalViewHandle } from '@/services/Services';
import type { Terminal } from '@/stores/terminalStore';

interface TerminalPage {
  viewRef: RefObject<TerminalViewHandle | null>;
  handleMessage: (message: string) => void;
  /** Shows or hides the on-screen keyboard. */
  setFocus: (isFocused: boolean) => void;
}

function useIsScreenReaderEnabled(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setIsEnabled);
    return () => subscription?.remove();
  }, []);
  return isEnabled;
}

/** Connects a TerminalView to the controller of `terminal`. The page takes the focus when `isActive` turns true. */
export function useTerminalPage({ controller, pageLoadCount }: Terminal, isActive: boolean): TerminalPage {
  const viewRef = useRef<TerminalViewHandle>(null);
  const fontSize = useAppStore('settings', (state) => state.settings.terminalFontSize);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const copyText = useCopyText();

  const handleMessage = useCallback((message: string) => controller.handlePageMessage(message), [controller]);
  const setFocus = useCallback(
    (isFocused: boolean) => {
      if (isFocused) viewRef.current?.requestFocus();
      controller.postToPage({ type: 'setFocus', isFocused });
    },
    [controller],
  );

  useLayoutEffect(() => {
    controller.attachPage({
      postMessage: (message) => viewRef.current?.postMessage(message),
      copyToClipboard: (text) => void copyText(text, 'Text'),
    });
    return () => controller.attachPage(null);
  }, [controller, copyText]);

  useEffect(() => {
    controller.configurePage({ fontSize, isScreenReaderEnabled });
  }, [controller, fontSize, isScreenReaderEnabled]);

  useEffect(() => {
    if (pageLoadCount > 0) setFocus(isActive);
  }, [isActive, pageLoadCount, setFocus]);

  return { viewRef, handleMessage, setFocus };
}
