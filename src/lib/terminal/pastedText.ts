/** C0 and C1 controls and DEL, except tab and the line breaks. */
const CONTROL_CHARACTERS = /[\0-\x08\x0b\x0c\x0e-\x1f\x7f-\x9f]/g;

/** Removes the characters with which pasted `text` could end a bracketed paste or send a signal. */
export function sanitizePastedText(text: string): string {
  return text.replace(CONTROL_CHARACTERS, '');
}

/** Returns true if a shell without bracketed paste would run some of `text` at once. */
export function hasLineBreak(text: string): boolean {
  return /[\r\n]/.test(text);
}

/** Returns the lines of `text`. A final line break does not start another line. */
export function splitLines(text: string): string[] {
  return text.replace(/(\r\n|\r|\n)$/, '').split(/\r\n|\r|\n/);
}
