import assert from 'node:assert/strict';

/** Asserts that `actual` deep-equals `expected` on the keys of `expected`. */
export function assertHas(actual, expected) {
  const entries = Object.keys(expected).map(key => [key, actual[key]]);
  assert.deepEqual(Object.fromEntries(entries), expected);
}
