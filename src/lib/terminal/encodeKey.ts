export interface Modifiers {
  isCtrl: boolean;
  isAlt: boolean;
}

export const NO_MODIFIERS: Modifiers = { isCtrl: false, isAlt: false };

export const CTRL_C = '\x03';

const ESC = '\x1b';

const CONTROL_KEYS = { Escape: ESC, Tab: '\t', Enter: '\r', Backspace: '\x7f' };

/** Sent as `CSI letter`, or as `SS3 letter` in application cursor mode. */
const CURSOR_KEYS = { ArrowUp: 'A', ArrowDown: 'B', ArrowRight: 'C', ArrowLeft: 'D', Home: 'H', End: 'F' };

/** Sent as `SS3 letter`. */
const SS3_KEYS = { F1: 'P', F2: 'Q', F3: 'R', F4: 'S' };

/** Sent as `CSI number ~`. */
const TILDE_KEYS = {
  Insert: 2,
  Delete: 3,
  PageUp: 5,
  PageDown: 6,
  F5: 15,
  F6: 17,
  F7: 18,
  F8: 19,
  F9: 20,
  F10: 21,
  F11: 23,
  F12: 24,
};

const NAMED_KEYS = { ...CONTROL_KEYS, ...CURSOR_KEYS, ...SS3_KEYS, ...TILDE_KEYS };

/** The `KeyboardEvent.key` of a key that is not a character. */
export type KeyName = keyof typeof NAMED_KEYS;

/** What xterm sends for Ctrl with a character outside `@` to `_` and `a` to `z`. */
const CONTROL_ALIASES: Record<string, string> = {
  ' ': '\0',
  '2': '\0',
  '3': ESC,
  '4': '\x1c',
  '|': '\x1c',
  '5': '\x1d',
  '6': '\x1e',
  '~': '\x1e',
  '7': '\x1f',
  '/': '\x1f',
  '-': '\x1f',
  '8': '\x7f',
  '?': '\x7f',
};

function hasKey<Table extends object>(table: Table, key: PropertyKey): key is keyof Table {
  return key in table;
}

export function isKeyName(key: string): key is KeyName {
  return hasKey(NAMED_KEYS, key);
}

function toControlCharacter(character: string): string {
  if (/^[@-_a-z]$/.test(character)) return String.fromCharCode(character.charCodeAt(0) & 0x1f);
  return CONTROL_ALIASES[character] ?? character;
}

/** Returns what xterm sends for `text`. `modifiers` apply to its first character. */
export function encodeText(text: string, { isCtrl, isAlt }: Modifiers): string {
  const firstCharacter = text.charAt(0);
  return (isAlt ? ESC : '') + (isCtrl ? toControlCharacter(firstCharacter) : firstCharacter) + text.slice(1);
}

/** Returns what xterm sends for `key`. */
export function encodeKey(
  key: KeyName,
  modifiers: Modifiers & { isShift?: boolean },
  isApplicationCursorMode: boolean,
): string {
  if (key === 'Tab' && modifiers.isShift) return `${ESC}[Z`;
  if (hasKey(CONTROL_KEYS, key)) {
    return encodeText(key === 'Backspace' && modifiers.isCtrl ? '\b' : CONTROL_KEYS[key], modifiers);
  }

  const modifierBits = (modifiers.isShift ? 1 : 0) + (modifiers.isAlt ? 2 : 0) + (modifiers.isCtrl ? 4 : 0);
  const modifierParameter = modifierBits === 0 ? '' : `;${modifierBits + 1}`;
  if (hasKey(TILDE_KEYS, key)) return `${ESC}[${TILDE_KEYS[key]}${modifierParameter}~`;
  if (modifierBits !== 0) return `${ESC}[1${modifierParameter}${NAMED_KEYS[key]}`;
  return `${ESC}${isApplicationCursorMode || hasKey(SS3_KEYS, key) ? 'O' : '['}${NAMED_KEYS[key]}`;
}
