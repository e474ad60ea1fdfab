/** Printable ASCII, except what is special inside single quotes in fish (`\`, `'`) or csh (`!`). */
const QUOTABLE_PATH = /^[ "-&(-[\]-~]*$/;
const PRINTF_LITERAL = /[\w ./-]/;

function toPrintfFormat(text: string): string {
  return Array.from(new TextEncoder().encode(text), (byte) => {
    const character = String.fromCharCode(byte);
    return PRINTF_LITERAL.test(character) ? character : `\\${byte.toString(8).padStart(3, '0')}`;
  }).join('');
}

/**
 * Returns a `cd` command for POSIX shells and fish 3.4 or later. It is printable ASCII whatever
 * `directoryPath` holds, because a line editor takes control characters, and in the C locale all other
 * bytes, for editing keys even between quotes.
 */
export function buildChangeDirectoryCommand(directoryPath: string): string {
  // `./` keeps a relative path from being read as an option or looked up in CDPATH.
  const path = directoryPath.startsWith('/') ? directoryPath : `./${directoryPath}`;
  if (QUOTABLE_PATH.test(path)) return `cd '${path}'`;
  // The slash protects a final newline, which command substitution would remove.
  return `cd "$(printf '${toPrintfFormat(path)}/')"`;
}
