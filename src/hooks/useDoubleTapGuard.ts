import { useState } from 'react';

/** The double-tap timeout of Android. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Returns an `onStartShouldSetResponderCapture` handler that takes every touch just after the mount, so
 * that the second half of a double tap neither answers nor dismisses what the first half opened.
 */
export function useDoubleTapGuard(): () => boolean {
  const [mountedAt] = useState(Date.now);
  return () => Math.abs(Date.now() - mountedAt) < DOUBLE_TAP_TIMEOUT_MS;
}
