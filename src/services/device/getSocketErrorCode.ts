/**
 * react-native-tcp-socket reports only a message: Java's `Exception.getMessage()` on Android, and the
 * text of `strerror`, `gai_strerror` or GCDAsyncSocket on iOS. The first match wins.
 */
const ERROR_PATTERNS: [code: string, pattern: RegExp][] = [
  ['ENOTFOUND', /Unable to resolve host|nodename nor servname|No address associated|name resolution/],
  ['ECONNREFUSED', /Connection refused/],
  ['ENETUNREACH', /Network is (unreachable|down)/],
  ['EHOSTUNREACH', /No route to host|Host (unreachable|is down)/],
  ['ECONNRESET', /Connection reset|connection abort/],
  ['EPIPE', /Broken pipe/],
  // Android appends any other cause after the duration, so a message that ends with it is a timeout.
  ['ETIMEDOUT', /timed out| after \d+ms$/],
];

/** Returns the Node error code that corresponds to a native socket error's `message`. */
export function getSocketErrorCode(message: string): string | undefined {
  return ERROR_PATTERNS.find(([, pattern]) => pattern.test(message))?.[0];
}
