import type { NameRules } from './FileSystem';
import { isEntryName } from './paths';

const MAX_NAME_BYTES = 255;
const CONTROL_CHARACTER = /[\0-\x1f\x7f]/;

/**
 * Returns why `name` cannot be given to a new or renamed entry, or null if it can.
 * `siblingNames` holds the other names in the directory, without that of the entry being renamed.
 */
export function validateEntryName(name: string, rules: NameRules, siblingNames: string[]): string | null {
  if (name.trim() === '') return 'Enter a name';
  if (CONTROL_CHARACTER.test(name)) return 'A name cannot contain control characters';
  const reservedCharacter = [...`/${rules.reservedCharacters}`].find((character) => name.includes(character));
  if (reservedCharacter !== undefined) return `A name cannot contain “${reservedCharacter}”`;
  if (!isEntryName(name)) return `“${name}” is a reserved name`;
  if (new TextEncoder().encode(name).length > MAX_NAME_BYTES) {
    return `A name can be at most ${MAX_NAME_BYTES} bytes long`;
  }
  const lowerCaseName = name.toLowerCase();
  const isTaken = rules.isCaseSensitive
    ? siblingNames.includes(name)
    : siblingNames.some((siblingName) => siblingName.toLowerCase() === lowerCaseName);
  return isTaken ? 'An item with this name already exists' : null;
}
