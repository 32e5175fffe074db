import assert from 'node:assert/strict';
import { test } from 'node:test';
import { productTitle } from '@corktally/rules/products';
import { stockStatus } from '@corktally/rules/stock';

test('Out is zero or less; Low is above zero and below the reorder level', () => {
  const statuses = [-2, 0, 1, 5, 6].map((onHand) => stockStatus(onHand, 6));
  assert.deepEqual(statuses, ['out', 'out', 'low', 'low', 'ok']);
});

test('a title does not repeat its brand', () => {
  assert.equal(productTitle({ brand: 'Corona', name: 'Extra' }), 'Corona Extra');
  assert.equal(productTitle({ brand: 'corona', name: 'Corona Extra' }), 'Corona Extra');
  assert.equal(productTitle({ brand: 'Bud', name: 'Budweiser' }), 'Bud Budweiser');
});
