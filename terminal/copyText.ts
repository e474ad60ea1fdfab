import type { Terminal } from '@xterm/xterm';

import { postToApp } from './bridge';

/** Sends the selection to the app's clipboard or, without a selection, the visible screen. */
export function copyText(terminal: Terminal): void {
  if (!terminal.hasSelection()) {
    const { viewportY } = terminal.buffer.active;
    terminal.selectLines(viewportY, viewportY + terminal.rows - 1);
  }
  postToApp({ type: 'copy', text: terminal.getSelection().trimEnd() });
  terminal.clearSelection();
}
