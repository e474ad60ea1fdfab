import fc from 'fast-check';

import { buildChangeDirectoryCommand } from '@/lib/terminal/buildChangeDirectoryCommand';
import { diffFieldValue, FIELD_PADDING } from '@/lib/terminal/diffFieldValue';
import { sanitizePastedText, splitLines } from '@/lib/terminal/pastedText';

describe('diffFieldValue', () => {
  test.each([
    ['an appended character', 'l', 'ls', 0, 's'],
    ['a word that the keyboard replays', 'ls', 'ls', 0, ''],
    ['a deleted character', 'ls', 'l', 1, ''],
    ['a deleted emoji', 'a😀', 'a', 1, ''],
    ['a rewritten Hangul syllable', '하', '한', 1, '한'],
    ['a no-break space', 'ls', 'ls\u00a0', 0, ' '],
  ])('handles %s', (_, previousText, text, backspaceCount, insertedText) => {
    const edit = diffFieldValue(FIELD_PADDING + previousText, FIELD_PADDING + text);
    expect(edit).toEqual({ backspaceCount, insertedText });
  });

  test.each([FIELD_PADDING.slice(1), ''])('counts the padding shortened to %j as one Backspace', (value) => {
    expect(diffFieldValue(FIELD_PADDING, value)).toEqual({ backspaceCount: 1, insertedText: '' });
  });
});

describe('pasted text', () => {
  test.each(['\x1b[201~', '\x9b201~', '\x1b\x1b[201~[201~', '\x03'])(
    'loses the controls of %j',
    (sequence) => {
      expect(sanitizePastedText(`a${sequence}b`)).toMatch(/^a[ -~]*b$/);
    },
  );

  test('keeps tabs, line breaks and other scripts', () => {
    expect(sanitizePastedText('a\tb\r\n日本語 😀\n')).toBe('a\tb\r\n日本語 😀\n');
  });

  test('is split at each kind of line break, except a final one', () => {
    expect(splitLines('a\r\nb\rc\nd\n')).toEqual(['a', 'b', 'c', 'd']);
  });
});

describe('buildChangeDirectoryCommand', () => {
  test.each([
    ['/var/www/my app', "cd '/var/www/my app'"],
    ['/$(reboot); `id`', "cd '/$(reboot); `id`'"],
    ['-rf', "cd './-rf'"],
    ["/it's", `cd "$(printf '/it\\047s/')"`],
    ['/100%\n', `cd "$(printf '/100\\045\\012/')"`],
    ['/é', `cd "$(printf '/\\303\\251/')"`],
  ])('quotes %j', (path, expected) => {
    expect(buildChangeDirectoryCommand(path)).toBe(expected);
  });

  test('returns printable ASCII with one pair of single quotes for any path', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: 'binary-ascii' })), (name) => {
        expect(buildChangeDirectoryCommand(`/${name}`)).toMatch(/^cd ("\$\(printf )?'[ -&(-~]*'(\)")?$/);
      }),
    );
  });
});
