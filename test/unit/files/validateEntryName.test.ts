import { validateEntryName } from '../../../src/lib/files/validateEntryName';

const POSIX_RULES = { reservedCharacters: '', isCaseSensitive: true };
const ANDROID_RULES = { reservedCharacters: ':*?"<>|\\', isCaseSensitive: false };

it.each(['logs2', '.env', '-rf', 'a:b', 'trailing ', '日本語 🙂', 'README'])('accepts %j', (name) => {
  expect(validateEntryName(name, POSIX_RULES, ['readme'])).toBeNull();
});

it.each([
  ['', 'Enter a name'],
  ['  ', 'Enter a name'],
  ['..', '“..” is a reserved name'],
  ['a/b', 'A name cannot contain “/”'],
  ['a\nb', 'A name cannot contain control characters'],
  ['é'.repeat(128), 'A name can be at most 255 bytes long'],
  ['logs', 'An item with this name already exists'],
])('rejects %j', (name, expectedMessage) => {
  expect(validateEntryName(name, POSIX_RULES, ['logs'])).toBe(expectedMessage);
});

it('rejects a character that the file system reserves', () => {
  expect(validateEntryName('a:b', ANDROID_RULES, [])).toBe('A name cannot contain “:”');
});

it('rejects a name that differs only in case on a case-insensitive file system', () => {
  expect(validateEntryName('LOGS', ANDROID_RULES, ['logs'])).toBe('An item with this name already exists');
});
