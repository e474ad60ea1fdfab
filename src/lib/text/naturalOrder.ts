const NON_ASCII_CHARACTER = /[^\0-\x7f]/;
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const NUMBERS = /0*(\d+)/g;

/** Removes case and accents. `normalize` is a slow platform call on Hermes, so ASCII skips it. */
export function foldText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  if (!NON_ASCII_CHARACTER.test(lowerCaseText)) return lowerCaseText;
  return lowerCaseText.normalize('NFD').replace(COMBINING_ACCENTS, '');
}

/** Prefixes a number with its digit count, so that a longer number compares as greater. */
function encodeNumber(_match: string, digits: string): string {
  return `0${String.fromCharCode(digits.length)}${digits}`;
}

/** Returns a key that compares with `<` in natural order (file2, file10). `foldedText` is from `foldText`. */
export function getFoldedKey(foldedText: string): string {
  return foldedText.replace(NUMBERS, encodeNumber);
}

/** Returns a key that compares with `<` in natural order, without regard to case or accents. */
function getNaturalKey(text: string): string {
  return getFoldedKey(foldText(text));
}

/** Returns a copy of `items` in the natural order of `getText`. */
export function sortNaturally<Item>(items: Item[], getText: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, key: getNaturalKey(getText(item)) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ item }) => item);
}
