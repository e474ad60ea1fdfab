const BYTE_ORDER_MARK = '\uFEFF';
const LINE_FEED = 0x0a;
const LINE_ENDINGS = /\r\n|\r|\n/g;

/** Why a document cannot be saved: its bytes would not survive the round trip, or only its end was read. */
export type ReadOnlyReason = 'invalidUtf8' | 'truncated';

export interface TextDocument {
  /** The content without a byte order mark, and with every line ending as `\n`. */
  text: string;
  hasByteOrderMark: boolean;
  /** The original ending of each line. */
  lineEndings: string[];
  readOnlyReason: ReadOnlyReason | null;
}

function createDocument(content: string, readOnlyReason: ReadOnlyReason | null): TextDocument {
  const hasByteOrderMark = content.startsWith(BYTE_ORDER_MARK);
  return {
    text: content.slice(hasByteOrderMark ? 1 : 0).replace(LINE_ENDINGS, '\n'),
    hasByteOrderMark,
    lineEndings: content.match(LINE_ENDINGS) ?? [],
    readOnlyReason,
  };
}

/** Decodes a whole file. Returns null for binary content, which is recognised by a NUL byte. */
export function decodeTextDocument(bytes: Uint8Array): TextDocument | null {
  if (bytes.includes(0)) return null;
  try {
    return createDocument(new TextDecoder('utf-8', { fatal: true, ignoreBOM: true }).decode(bytes), null);
  } catch {
    return createDocument(new TextDecoder().decode(bytes), 'invalidUtf8');
  }
}

/** Decodes the end of a file from its first complete line. Returns null for binary content. */
export function decodeTextTail(bytes: Uint8Array): TextDocument | null {
  if (bytes.includes(0)) return null;
  const firstLineLength = bytes.indexOf(LINE_FEED) + 1;
  const startOffset = firstLineLength < bytes.length ? firstLineLength : 0;
  return createDocument(new TextDecoder().decode(bytes.subarray(startOffset)), 'truncated');
}

/** Returns the most frequent of `lineEndings`, or `\n` if there is none. */
export function getDominantLineEnding(lineEndings: string[]): string {
  const getCount = (candidate: string): number => lineEndings.filter((ending) => ending === candidate).length;
  return ['\n', '\r\n', '\r'].reduce((best, ending) => (getCount(ending) > getCount(best) ? ending : best));
}

/**
 * Returns the ending for each of `lines` in a file with mixed endings. Unchanged lines are matched by
 * position at the start and the end of the file and by content in between; a new line gets `undefined`.
 */
function matchLineEndings(lines: string[], document: TextDocument): (string | undefined)[] {
  const originalLines = document.text.split('\n').slice(0, -1);
  const sharedCount = Math.min(lines.length, originalLines.length);
  let prefixCount = 0;
  while (prefixCount < sharedCount && lines[prefixCount] === originalLines[prefixCount]) prefixCount += 1;
  let suffixCount = 0;
  while (
    prefixCount + suffixCount < sharedCount &&
    lines.at(-1 - suffixCount) === originalLines.at(-1 - suffixCount)
  ) {
    suffixCount += 1;
  }

  const suffixIndex = originalLines.length - suffixCount;
  const endingsByLine = new Map<string | undefined, (string | undefined)[]>();
  for (let index = suffixIndex - 1; index >= prefixCount; index -= 1) {
    const endings = endingsByLine.get(originalLines[index]) ?? [];
    endings.push(document.lineEndings[index]);
    endingsByLine.set(originalLines[index], endings);
  }
  return [
    ...document.lineEndings.slice(0, prefixCount),
    ...lines.slice(prefixCount, lines.length - suffixCount).map((line) => endingsByLine.get(line)?.pop()),
    ...document.lineEndings.slice(suffixIndex),
  ];
}

/** Encodes `editedText` with the byte order mark and the line endings of `document`. */
export function encodeTextDocument(document: TextDocument, editedText: string): Uint8Array {
  if (document.readOnlyReason !== null) {
    throw new Error(`Cannot encode a read-only document (readOnlyReason: ${document.readOnlyReason})`);
  }
  const lines = editedText.split(LINE_ENDINGS);
  const lastLine = lines.pop() ?? '';
  const dominantEnding = getDominantLineEnding(document.lineEndings);
  const isMixed = document.lineEndings.some((ending) => ending !== dominantEnding);
  const endings = isMixed ? matchLineEndings(lines, document) : [];
  const content = lines.map((line, index) => `${line}${endings[index] ?? dominantEnding}`).join('');
  return new TextEncoder().encode(`${document.hasByteOrderMark ? BYTE_ORDER_MARK : ''}${content}${lastLine}`);
}
