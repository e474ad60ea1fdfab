/** C0 and C1 controls, DEL, the Unicode line separators, and the bidirectional marks and overrides. */
const UNSAFE_CHARACTERS = /[\0-\x1f\x7f-\x9f\u061c\u200e\u200f\u2028-\u202e\u2066-\u2069]/g;

/**
 * Replaces each character that could hide or reorder displayed text with its visible code, such as
 * `\u202E`. With `isMultiline`, line breaks and tabs are kept.
 */
export function escapeControlCharacters(text: string, isMultiline: boolean = false): string {
  const normalizedText = isMultiline ? text.replaceAll('\r\n', '\n') : text;
  return normalizedText.replace(UNSAFE_CHARACTERS, (character) => {
    if (character === '\n') return isMultiline ? character : '\\n';
    if (character === '\t') return isMultiline ? character : '\\t';
    return `\\u${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}`;
  });
}
