import { escapeControlCharacters } from '@/lib/text/escapeControlCharacters';
import { formatAge, formatBytes, formatCount, formatShortDateTime } from '@/lib/text/format';

const now = new Date(2027, 0, 11, 9, 41).getTime();

test.each([
  [0, '0 B'],
  [999, '999 B'],
  [2148, '2.1 KB'],
  [999_999, '1.0 MB'],
  [412_000_000, '412 MB'],
  [1_840_000_000, '1.84 GB'],
])('formatBytes(%d) is %s', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});

test.each([
  [1, '1 item'],
  [1204, '1,204 items'],
])('formatCount(%d) is %s', (count, expected) => {
  expect(formatCount(count, 'item')).toBe(expected);
});

test.each([
  [new Date(2027, 0, 11, 9, 38), 'Today, 09:38'],
  [new Date(2027, 0, 10, 3, 0), 'Yesterday, 03:00'],
  [new Date(2027, 0, 8, 14, 2), 'Jan 8, 14:02'],
  [new Date(2026, 10, 2, 8, 0), 'Nov 2, 2026'],
])('formatShortDateTime(%s) is %s', (date, expected) => {
  expect(formatShortDateTime(date.getTime(), now)).toBe(expected);
});

test.each([
  [new Date(2027, 0, 11, 9, 41), 'Just now'],
  [new Date(2027, 0, 11, 9, 36), '5 min ago'],
  [new Date(2027, 0, 11, 7, 30), '2 h ago'],
  [new Date(2027, 0, 10, 12, 0), 'Yesterday'],
  [new Date(2027, 0, 3, 12, 0), 'Jan 3'],
])('formatAge(%s) is %s', (date, expected) => {
  expect(formatAge(date.getTime(), now)).toBe(expected);
});

describe('escapeControlCharacters', () => {
  test('shows a direction override as its code', () => {
    expect(escapeControlCharacters('invoice\u202Efdp.sh')).toBe('invoice\\u202Efdp.sh');
  });

  test('shows line breaks and escape sequences in single-line text', () => {
    expect(escapeControlCharacters('a\nb\x1b[2J')).toBe('a\\nb\\u001B[2J');
  });

  test('keeps line breaks in multiline text', () => {
    expect(escapeControlCharacters('a\r\nb\x07', true)).toBe('a\nb\\u0007');
  });

  test('keeps emoji sequences and decomposed accents', () => {
    expect(escapeControlCharacters('cafe\u0301 👩‍💻')).toBe('cafe\u0301 👩‍💻');
  });
});
