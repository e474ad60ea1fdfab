const PAGE_SIZE = 64 * 1024;

function isZeroFilled(bytes: Uint8Array): boolean {
  for (let index = 0; index < bytes.length; index += 1) {
    if (bytes[index] !== 0) return false;
  }
  return true;
}

/** File content that stores only its non-zero pages, so that a large demo file and its copies take no memory. */
export class SparseBytes {
  size: number;
  private readonly pages = new Map<number, Uint8Array>();

  constructor(size: number = 0) {
    this.size = size;
  }

  /** Returns up to `maxLength` bytes from `offset`, and none past the end. */
  read(offset: number, maxLength: number): Uint8Array {
    const bytes = new Uint8Array(Math.max(0, Math.min(maxLength, this.size - offset)));
    this.visitPages(offset, bytes, (pageIndex, pageOffset, segment) => {
      const page = this.pages.get(pageIndex);
      if (page) segment.set(page.subarray(pageOffset, pageOffset + segment.length));
    });
    return bytes;
  }

  write(offset: number, bytes: Uint8Array): void {
    this.visitPages(offset, bytes, (pageIndex, pageOffset, segment) => {
      if (!this.pages.has(pageIndex) && isZeroFilled(segment)) return;
      const page = this.pages.get(pageIndex) ?? new Uint8Array(PAGE_SIZE);
      page.set(segment, pageOffset);
      this.pages.set(pageIndex, page);
    });
    this.size = Math.max(this.size, offset + bytes.length);
  }

  /** Splits `bytes`, positioned at `offset`, into one segment per page. */
  private visitPages(
    offset: number,
    bytes: Uint8Array,
    visitSegment: (pageIndex: number, pageOffset: number, segment: Uint8Array) => void,
  ): void {
    let index = 0;
    while (index < bytes.length) {
      const pageOffset = (offset + index) % PAGE_SIZE;
      const segment = bytes.subarray(index, index + PAGE_SIZE - pageOffset);
      visitSegment(Math.floor((offset + index) / PAGE_SIZE), pageOffset, segment);
      index += segment.length;
    }
  }
}
