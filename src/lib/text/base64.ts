/** Stays far below every engine's limit on the argument count of a call. */
const MAX_ARGUMENT_COUNT = 8192;

/** Uses built-ins only, since a loop over the bytes is slow without a JIT. */
export function encodeBase64(bytes: Uint8Array): string {
  let binaryText = '';
  for (let offset = 0; offset < bytes.length; offset += MAX_ARGUMENT_COUNT) {
    binaryText += Reflect.apply(
      String.fromCharCode,
      null,
      bytes.subarray(offset, offset + MAX_ARGUMENT_COUNT),
    );
  }
  return btoa(binaryText);
}

export function decodeBase64(base64: string): Uint8Array {
  const binaryText = atob(base64);
  const bytes = new Uint8Array(binaryText.length);
  for (let index = 0; index < bytes.length; index++) bytes[index] = binaryText.charCodeAt(index);
  return bytes;
}
