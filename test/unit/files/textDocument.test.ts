import fc from 'fast-check';

import { decodeTextDocument, decodeTextTail, encodeTextDocument } from '../../../src/lib/files/textDocument';

function editContent(content: string, edit: (text: string) => string) {
  const document = decodeTextDocument(Buffer.from(content))!;
  return Buffer.from(encodeTextDocument(document, edit(document.text))).toString();
}

it('encodes an unedited document to the same bytes', () => {
  const unit = fc.constantFrom('a', 'b', 'é', '🙂', '\n', '\r\n', '\r', '\uFEFF', '\uFFFD');
  fc.assert(
    fc.property(fc.string({ unit }), (content) => {
      expect(editContent(content, (text) => text)).toBe(content);
    }),
  );
});

it('gives the editor line feeds and no byte order mark', () => {
  expect(decodeTextDocument(Buffer.from('\uFEFFa\r\nb'))?.text).toBe('a\nb');
});

it('keeps the byte order mark, and gives a new line the ending of the file', () => {
  expect(editContent('\uFEFFa\r\nb\r\n', (text) => `new\n${text}`)).toBe('\uFEFFnew\r\na\r\nb\r\n');
});

it('keeps the ending of each unchanged line in a file with mixed endings', () => {
  const content = editContent('a\nb\r\nc\nd\r\ne\n', (text) => text.replace('a', 'A\nx').replace('e', 'E'));
  expect(content).toBe('A\nx\nb\r\nc\nd\r\nE\n');
});

it('shows invalid UTF-8 but refuses to encode it', () => {
  const document = decodeTextDocument(Buffer.from('café', 'latin1'))!;
  expect(document).toMatchObject({ text: 'caf\uFFFD', readOnlyReason: 'invalidUtf8' });
  expect(() => encodeTextDocument(document, document.text)).toThrow('read-only');
});

it('recognises binary content', () => {
  expect(decodeTextDocument(Uint8Array.of(0x7f, 0x45, 0, 1))).toBeNull();
  expect(decodeTextTail(Uint8Array.of(0x7f, 0x45, 0, 1))).toBeNull();
});

it('starts the end of a large file at a complete line', () => {
  const bytes = Buffer.from('é cut\nwhole\n').subarray(1);
  expect(decodeTextTail(bytes)).toMatchObject({ text: 'whole\n', readOnlyReason: 'truncated' });
});

it('shows the end of a large file that is one long line', () => {
  expect(decodeTextTail(Buffer.from('no break\n'))?.text).toBe('no break\n');
});
