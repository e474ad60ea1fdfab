function assert(value: unknown, message = 'Assertion failed: value is falsy'): void {
  if (!value) throw new Error(message);
}

assert.ok = assert;
assert.equal = (actual: unknown, expected: unknown): void =>
  assert(actual === expected, `Assertion failed: expected ${String(expected)}, got ${String(actual)}`);

// ssh2 calls the module itself as a function, which an ES module cannot be.
module.exports = assert;
