import type { Terminal } from '@xterm/xterm';

const CANCEL_SEQUENCE = '\x18';
const NORMAL_SCREEN = '\x1b[?1047l';
const SOFT_RESET = '\x1b[!p';
const MOUSE_TRACKING_OFF = '\x1b[?1000;1006l';

/** Undoes what an interrupted program left on, and moves the cursor below the existing text. */
export function resetModes(terminal: Terminal): void {
  const buffer = terminal.buffer.normal;
  let usedRowCount = terminal.rows;
  while (usedRowCount > 0 && !buffer.getLine(buffer.baseY + usedRowCount - 1)?.translateToString(true)) {
    usedRowCount--;
  }
  const cursorMove = usedRowCount === 0 ? '\x1b[H' : `\x1b[${usedRowCount}H\r\n\r\n`;
  terminal.write(CANCEL_SEQUENCE + NORMAL_SCREEN + SOFT_RESET + MOUSE_TRACKING_OFF + cursorMove);
  terminal.scrollToBottom();
}
