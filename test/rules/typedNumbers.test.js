import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseQuantity, parseSize } from '@corktally/rules/typedNumbers';

const RANGE = { min: 1, max: 99_999 };

test('quantities are read as people type them', () => {
  for (const text of ['1200', ' 1200 ', '1,200', '1.200', '1 200', '01200', '١٢٠٠']) {
    assert.deepEqual(parseQuantity(text, RANGE), { value: 1200 }, text);
  }
});

test('a quantity that is not a whole number in range gets a message', () => {
  for (const text of ['', '0', '1.5', '1,5', '-2', '100000', 'two', '036000291452']) {
    assert.equal(parseQuantity(text, RANGE).error, 'Enter a whole number from 1 to 99,999', text);
  }
});

test('sizes are read in ml, cl or litres', () => {
  const sizes = { 750: 750, '750ML': 750, '70 cl': 700, '1,5 L': 1500, '1.75l': 1750, '': 0 };
  for (const [text, value] of Object.entries(sizes)) assert.deepEqual(parseSize(text), { value });
  for (const text of ['0.75', '12 oz', 'l']) assert.match(parseSize(text).error, /in ml/);
});
