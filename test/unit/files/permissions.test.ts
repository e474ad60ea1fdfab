import { formatOctalMode, formatPermissions, parseOctalMode } from '../../../src/lib/files/permissions';

it.each([
  ['file', 0o644, '-rw-r--r--'],
  ['dir', 0o755, 'drwxr-xr-x'],
  ['symlink', 0o777, 'lrwxrwxrwx'],
  ['file', 0o4755, '-rwsr-xr-x'],
  ['file', 0o2640, '-rw-r-S---'],
  ['dir', 0o1777, 'drwxrwxrwt'],
  ['dir', 0o1770, 'drwxrwx--T'],
] as const)('formats a %s with mode %d as %s', (kind, mode, expectedText) => {
  expect(formatPermissions(kind, mode)).toBe(expectedText);
});

it('parses every mode that it formats', () => {
  const modes = Array.from({ length: 0o10000 }, (_, mode) => mode);
  expect(modes.map((mode) => parseOctalMode(formatOctalMode(mode)))).toEqual(modes);
});

it.each(['', '64', '648', '07555', 'rwx', '-644'])('rejects the octal mode %j', (text) => {
  expect(parseOctalMode(text)).toBeNull();
});
