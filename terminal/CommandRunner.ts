import type { Terminal } from '@xterm/xterm';

import { CTRL_C } from '../src/lib/terminal/encodeKey';
import { isLoginPrompt, isSameShellPrompt } from '../src/lib/terminal/prompts';
import { postToApp } from './bridge';

/** A login counts as finished once its output has stopped for this long, with a prompt on the last line. */
const LOGIN_IDLE_MS = 300;

/** Types a command for the app, but only where a shell will read it as a complete command line. */
export class CommandRunner {
  private lastUserInput: string | null = null;
  /** The text before the cursor at the first input. */
  private loginPrompt = '';
  private pendingCommand: string | null = null;
  private idleTimer?: number;

  constructor(private readonly terminal: Terminal) {
    terminal.onWriteParsed(() => this.waitForLogin());
  }

  /** Forgets the previous shell. */
  reset(): void {
    this.lastUserInput = null;
    this.pendingCommand = null;
  }

  recordUserInput(data: string): void {
    if (this.lastUserInput === null) this.loginPrompt = this.readPrompt();
    this.lastUserInput = data;
    // Typing during the login takes precedence: the command would be appended to it.
    if (this.pendingCommand !== null) postToApp({ type: 'commandDeclined', isShellUnused: true });
    this.pendingCommand = null;
  }

  runCommand(command: string): void {
    if (this.lastUserInput === null) {
      this.pendingCommand = command;
      this.waitForLogin();
      return;
    }
    const isLineEmpty = this.lastUserInput === '\r' || this.lastUserInput === CTRL_C;
    // bash, zsh and fish turn bracketed paste on only while they wait for a command line.
    const isAtPrompt =
      this.terminal.modes.bracketedPasteMode && isSameShellPrompt(this.readPrompt(), this.loginPrompt);
    this.typeOrDecline(command, isLineEmpty && isAtPrompt);
  }

  /** Returns the text before the cursor, from the start of its line even if that has wrapped. */
  private readPrompt(): string {
    const { active: buffer } = this.terminal.buffer;
    let row = buffer.baseY + buffer.cursorY;
    let prompt = buffer.getLine(row)?.translateToString(true, 0, buffer.cursorX) ?? '';
    while (row > 0 && buffer.getLine(row)?.isWrapped) {
      row -= 1;
      prompt = `${buffer.getLine(row)?.translateToString() ?? ''}${prompt}`;
    }
    return prompt;
  }

  private waitForLogin(): void {
    if (this.pendingCommand === null) return;
    clearTimeout(this.idleTimer);
    this.idleTimer = window.setTimeout(() => {
      const { pendingCommand } = this;
      const { type, cursorX } = this.terminal.buffer.active;
      if (pendingCommand === null || (type === 'normal' && cursorX === 0)) return;
      this.pendingCommand = null;
      this.typeOrDecline(pendingCommand, isLoginPrompt(this.readPrompt()));
    }, LOGIN_IDLE_MS);
  }

  private typeOrDecline(command: string, isAtPrompt: boolean): void {
    if (isAtPrompt && this.terminal.buffer.active.type === 'normal') {
      this.terminal.input(`${command}\r`);
      this.recordUserInput('\r');
    } else {
      postToApp({ type: 'commandDeclined', isShellUnused: this.lastUserInput === null });
    }
  }
}
