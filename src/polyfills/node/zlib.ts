/** ssh2 instantiates this class only if compression is negotiated, which the transport does not offer. */
class ZlibHandle {
  constructor() {
    throw new Error('zlib is unavailable: algorithms.compress must be ["none"]');
  }
}

export const constants = {};

/** ssh2 reads `createInflate()._handle.constructor` at load. */
export function createInflate(): object {
  return { _handle: { constructor: ZlibHandle } };
}
