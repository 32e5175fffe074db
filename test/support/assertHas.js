import assert from 'node:assert/strict';

/** Compares only the fields that `expected` names. */
export function assertHas(actual, expected) {
  assert.deepEqual(
    Object.fromEntries(Object.keys(expected).map((field) => [field, actual[field]])),
    expected,
  );
}
