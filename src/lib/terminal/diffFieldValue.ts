/** Precedes the typed text in the input field, since iOS does not repeat Backspace in an empty field. */
export const FIELD_PADDING = '    ';

export interface FieldEdit {
  backspaceCount: number;
  insertedText: string;
}

/**
 * Returns the keystrokes that turn `previousValue` into `value`; `previousValue` starts with
 * `FIELD_PADDING`. Removing any amount of the padding counts as one Backspace.
 */
export function diffFieldValue(previousValue: string, value: string): FieldEdit {
  const previousCharacters = [...previousValue];
  const characters = [...value];
  let prefixLength = 0;
  while (prefixLength < characters.length && characters[prefixLength] === previousCharacters[prefixLength]) {
    prefixLength++;
  }
  return {
    backspaceCount: previousCharacters.length - Math.max(prefixLength, FIELD_PADDING.length - 1),
    // WebKit inserts a typed space as a no-break space.
    insertedText: characters.slice(prefixLength).join('').replaceAll('\u00a0', ' '),
  };
}
