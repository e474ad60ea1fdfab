import type { Terminal } from '@xterm/xterm';

import { diffFieldValue, FIELD_PADDING } from '../src/lib/terminal/diffFieldValue';
import { isKeyName } from '../src/lib/terminal/encodeKey';
import { copyText } from './copyText';
import { getCellOrigin, moveElement } from './geometry';
import type { Keyboard } from './Keyboard';

const IS_ANDROID = navigator.userAgent.includes('Android');
/** On Apple keyboards, Option types characters such as `|` and `@` in many layouts. */
const IS_ALT_A_CHARACTER_KEY = /iPhone|iPad|Macintosh/.test(navigator.userAgent);
/** The `keyCode` of a key that an input method handles. */
const IME_KEY_CODE = 229;

/**
 * The invisible field that has the keyboard focus. xterm's own textarea repeats text that Gboard
 * composes (xtermjs/xterm.js#3600). This one sends the difference between successive values, so each
 * character goes out once, whichever events a keyboard fires.
 */
export class InputField {
  private readonly field = document.createElement('input');
  private readonly compositionView = document.createElement('div');
  private sentValue = FIELD_PADDING;
  private isComposing = false;

  constructor(
    private readonly terminal: Terminal,
    private readonly keyboard: Keyboard,
  ) {
    const { field, compositionView } = this;
    // Android keyboards stop predicting only in a password field. iOS obeys the attributes.
    field.type = IS_ANDROID ? 'password' : 'text';
    for (const name of ['autocomplete', 'autocorrect', 'autocapitalize']) field.setAttribute(name, 'off');
    field.spellcheck = false;
    field.enterKeyHint = 'enter';
    field.ariaLabel = 'Terminal input';
    field.className = 'input-field';
    field.value = FIELD_PADDING;
    compositionView.className = 'composition';
    document.body.append(field, compositionView);

    field.addEventListener('keydown', (event) => this.handleKeyDown(event));
    field.addEventListener('beforeinput', (event) => this.handleBeforeInput(event));
    field.addEventListener('input', () => this.handleInput());
    field.addEventListener('compositionstart', () => (this.isComposing = true));
    field.addEventListener('compositionend', () => {
      this.isComposing = false;
      this.handleInput();
    });
    field.addEventListener('paste', (event) => {
      event.preventDefault();
      this.commitText();
      keyboard.pasteText(event.clipboardData?.getData('text/plain') ?? '', false);
    });
    document.addEventListener('selectionchange', () => this.moveCaretToEnd());
  }

  setFocus(isFocused: boolean): void {
    if (isFocused) this.field.focus({ preventScroll: true });
    else this.field.blur();
  }

  /** Sends text that is still being composed and clears the field, before input from another source. */
  commitText(): void {
    this.isComposing = false;
    this.sendEdit();
    this.clearField();
  }

  private handleKeyDown(event: KeyboardEvent): void {
    if (event.isComposing || event.keyCode === IME_KEY_CODE) return;
    const action = this.getKeyAction(event);
    if (!action) return;
    event.preventDefault();
    this.commitText();
    action();
  }

  /** Returns null for a key that the browser handles, usually by editing the field. */
  private getKeyAction(event: KeyboardEvent): (() => void) | null {
    const { key, ctrlKey, altKey, shiftKey, metaKey } = event;
    const isShortcut = metaKey || (ctrlKey && shiftKey);
    if (isShortcut && key.toLowerCase() === 'c') return () => copyText(this.terminal);
    if (metaKey || (isShortcut && key.toLowerCase() === 'v')) return null;

    const modifiers = { isCtrl: ctrlKey, isAlt: altKey };
    if (key === 'Backspace' && !ctrlKey && !altKey) return null;
    if (shiftKey && key === 'PageUp') return () => this.terminal.scrollPages(-1);
    if (shiftKey && key === 'PageDown') return () => this.terminal.scrollPages(1);
    if (isKeyName(key)) return () => this.keyboard.pressKey(key, modifiers, shiftKey);

    const isChord = (ctrlKey || (altKey && !IS_ALT_A_CHARACTER_KEY)) && !event.getModifierState('AltGraph');
    return isChord && key.length === 1 ? () => this.keyboard.typeText(key, modifiers) : null;
  }

  private handleBeforeInput(event: InputEvent): void {
    const { inputType, data } = event;
    const isEnter = inputType === 'insertLineBreak' || data === '\n';
    // A keyboard's clipboard panel inserts several lines as typed text, and the field would join them.
    const isMultiline = data !== null && data.includes('\n');
    if (isEnter || isMultiline || inputType.startsWith('history')) event.preventDefault();
    if (!isEnter && !isMultiline) return;
    this.commitText();
    if (isEnter) this.keyboard.pressKey('Enter');
    else this.keyboard.pasteText(data ?? '', false);
  }

  private handleInput(): void {
    if (this.isComposing) {
      this.showComposition(diffFieldValue(this.sentValue, this.field.value).insertedText);
      return;
    }
    this.sendEdit();
    // The current word stays, since Korean keyboards rewrite it. Clearing after a space prevents the
    // shortcut that turns two spaces into a full stop.
    if (/\s$/.test(this.sentValue) || !this.sentValue.startsWith(FIELD_PADDING)) this.clearField();
  }

  private sendEdit(): void {
    const { backspaceCount, insertedText } = diffFieldValue(this.sentValue, this.field.value);
    this.sentValue = this.field.value;
    this.compositionView.textContent = '';
    for (let index = 0; index < backspaceCount; index++) this.keyboard.pressKey('Backspace');
    if (insertedText !== '') this.keyboard.typeText(insertedText);
  }

  private clearField(): void {
    this.sentValue = FIELD_PADDING;
    this.field.value = FIELD_PADDING;
  }

  private showComposition(text: string): void {
    const { cursorX, cursorY, baseY } = this.terminal.buffer.active;
    this.compositionView.textContent = text;
    this.compositionView.style.fontSize = `${this.terminal.options.fontSize}px`;
    const { x, y } = getCellOrigin(this.terminal, { column: cursorX, row: baseY + cursorY });
    moveElement(this.compositionView, { x: Math.min(x, innerWidth - this.compositionView.offsetWidth), y });
  }

  /** A keyboard's trackpad gesture moves the caret, and an edit before the end would be sent as a rewrite. */
  private moveCaretToEnd(): void {
    const { field } = this;
    const { length } = field.value;
    if (document.activeElement === field && !this.isComposing && field.selectionStart !== length) {
      field.setSelectionRange(length, length);
    }
  }
}
