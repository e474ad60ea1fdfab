import type { Terminal } from '@xterm/xterm';

import {
  CTRL_C,
  encodeKey,
  encodeText,
  type KeyName,
  type Modifiers,
  NO_MODIFIERS,
} from '../src/lib/terminal/encodeKey';
import { hasLineBreak, sanitizePastedText } from '../src/lib/terminal/pastedText';
import { postToApp } from './bridge';

/** Turns keys and text into terminal input, and holds the key bar's latched modifiers. */
export class Keyboard {
  private latchedModifiers = NO_MODIFIERS;

  /** `onUserInput` receives only what the user entered, not the terminal's answers to queries. */
  constructor(
    private readonly terminal: Terminal,
    private readonly onUserInput: (data: string) => void,
  ) {}

  toggleModifier(modifier: keyof Modifiers): void {
    this.setLatchedModifiers({ ...this.latchedModifiers, [modifier]: !this.latchedModifiers[modifier] });
  }

  pressKey(key: KeyName, heldModifiers: Modifiers = NO_MODIFIERS, isShift: boolean = false): void {
    const modifiers = { ...this.consumeModifiers(heldModifiers), isShift };
    this.sendInput(encodeKey(key, modifiers, this.terminal.modes.applicationCursorKeysMode));
  }

  typeText(text: string, heldModifiers: Modifiers = NO_MODIFIERS): void {
    this.sendInput(encodeText(text, this.consumeModifiers(heldModifiers)));
  }

  pasteText(text: string, isConfirmed: boolean): void {
    const safeText = sanitizePastedText(text);
    if (!isConfirmed && !this.terminal.modes.bracketedPasteMode && hasLineBreak(safeText)) {
      postToApp({ type: 'pasteNeedsConfirmation', text: safeText });
      return;
    }
    this.terminal.paste(safeText);
    this.onUserInput(safeText);
  }

  private sendInput(data: string): void {
    this.terminal.input(data);
    if (data === CTRL_C && this.terminal.buffer.active.type === 'normal') postToApp({ type: 'interrupt' });
    this.onUserInput(data);
  }

  /** Returns `heldModifiers` combined with the latched ones, which apply to one key. */
  private consumeModifiers(heldModifiers: Modifiers): Modifiers {
    const { isCtrl, isAlt } = this.latchedModifiers;
    if (isCtrl || isAlt) this.setLatchedModifiers(NO_MODIFIERS);
    return { isCtrl: isCtrl || heldModifiers.isCtrl, isAlt: isAlt || heldModifiers.isAlt };
  }

  private setLatchedModifiers(modifiers: Modifiers): void {
    this.latchedModifiers = modifiers;
    postToApp({ type: 'modifiersChanged', modifiers });
  }
}
