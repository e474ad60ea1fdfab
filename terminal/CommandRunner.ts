import type { Terminal } from '@xterm/xterm';

import { CTRL_C } from '../src/lib/terminal/encodeKey';
import { postToApp } from './bridge';

/** A login counts as finished once its output has stopped for this long, with a prompt on the last line. */
const LOGIN_IDLE_MS = 300;
/** `> `, `quote> ` or a blank line continue a command; `>>> ` and `mysql> ` are not shells. */
const SECONDARY_PROMPT = /^([\w ]*>+)?\s*$/;

/** Types a command for the app, but only where a shell will read it as a complete command line. */
export class CommandRunner {
  private lastUserInput: string | null = null;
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
    const { active: buffer } = this.terminal.buffer;
    const prompt = buffer.getLine(buffer.baseY + buffer.cursorY)?.translateToString(true, 0, buffer.cursorX);
    // bash, zsh and fish turn bracketed paste on only while they wait for a command line.
    const isAtPrompt = this.terminal.modes.bracketedPasteMode && !SECONDARY_PROMPT.test(prompt ?? '');
    this.typeOrDecline(command, isLineEmpty && isAtPrompt);
  }

  private waitForLogin(): void {
    if (this.pendingCommand === null) return;
    clearTimeout(this.idleTimer);
    this.idleTimer = window.setTimeout(() => {
      const { pendingCommand } = this;
      const { type, cursorX } = this.terminal.buffer.active;
      if (pendingCommand === null || (type === 'normal' && cursorX === 0)) return;
      this.pendingCommand = null;
      this.typeOrDecline(pendingCommand, true);
    }, LOGIN_IDLE_MS);
  }

  private typeOrDecline(command: string, isAtPrompt: boolean): void {
    if (isAtPrompt && this.terminal.buffer.active.type === 'normal') {
      this.terminal.input(`${command}\r`);
      this.lastUserInput = '\r';
    } else {
      postToApp({ type: 'commandDeclined', isShellUnused: this.lastUserInput === null });
    }
  }
}
