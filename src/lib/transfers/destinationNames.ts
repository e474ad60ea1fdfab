import { hashText } from '../files/hashText';

/** The last extension, with `.tar` before it. A leading dot does not start an extension. */
const EXTENSION_PATTERN = /(?!^)(\.tar)?\.[^.\s]+$/i;
const FULLWIDTH_OFFSET = 0xfee0;
const CONTROL_PICTURE_OFFSET = 0x2400;

/** Inserts " (suffix)" before the extension: "report (1).pdf". A directory has no extension. */
export function addNameSuffix(name: string, suffix: number | string, isDirectory: boolean): string {
  const extension = isDirectory ? '' : (EXTENSION_PATTERN.exec(name)?.[0] ?? '');
  return `${name.slice(0, name.length - extension.length)} (${suffix})${extension}`;
}

/** Returns a name that differs between names that a file system takes for equal, and is the same every time. */
export function addHashSuffix(name: string, sourceName: string, isDirectory: boolean): string {
  return addNameSuffix(name, hashText(sourceName).toString(16).padStart(8, '0'), isDirectory);
}

function getLookalike(character: string): string {
  const code = character.charCodeAt(0);
  if (code <= 0x20) return String.fromCharCode(code + CONTROL_PICTURE_OFFSET);
  return code < 0x7f ? String.fromCharCode(code + FULLWIDTH_OFFSET) : '_';
}

/** Replaces each reserved character with its Unicode lookalike, so "a:b" cannot collide with "a_b". */
export function replaceReservedCharacters(name: string, reservedCharacters: string): string {
  let result = name;
  for (const character of reservedCharacters) {
    if (result.includes(character)) result = result.replaceAll(character, getLookalike(character));
  }
  return result;
}
