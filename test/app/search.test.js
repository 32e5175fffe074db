import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { productLabel } from '@corktally/rules/products';
import {
  brandsLike,
  indexProduct,
  search,
  withBarcode,
} from '../../app/src/services/catalogue/search.js';

const PRODUCTS = [
  ['Moët & Chandon', 'Brut Impérial', 750, '36000291452'],
  ['Jameson', 'Irish Whiskey', 750, '5011007003005'],
  ['Jameson', 'Irish Whiskey', 1750, '5011007003005'],
  ['Hendrick’s', 'Gin', 700, '8750123456789'],
  ['Paulaner', 'Hefe-Weißbier Original', 500, null],
  ['Hennessy', 'V.S.O.P', 700, '750'],
  ['獺祭', '純米大吟醸', 720, null],
].map(([brand, name, sizeMl, barcode]) => indexProduct({ brand, name, sizeMl, barcode }));

const [MOET, JAMESON, BIG_JAMESON, HENDRICKS, PAULANER, HENNESSY, DASSAI] = PRODUCTS;

for (const [name, cases] of Object.entries({
  Accents: [
    ['moet', MOET],
    ['MOËT', MOET],
    ['750 jameson', JAMESON],
    ['hendricks', HENDRICKS],
    ["hendrick's", HENDRICKS],
    ['weissbier', PAULANER],
    ['大吟醸', DASSAI],
  ],
  Sizes: [
    ['jameson 1,75 L', BIG_JAMESON],
    ['750ml  jam ', JAMESON],
    ['gin 70cl', HENDRICKS],
    ['750', MOET, JAMESON, HENNESSY],
  ],
  Words: [
    ['gin', HENDRICKS],
    ['vsop', HENNESSY],
    ['bier', PAULANER],
    ['moet&chandon', MOET],
    ['(.*zzz'],
  ],
  'Barcode zeros': [
    ['036000291452', MOET],
    ['0036000291452', MOET],
    ['291452', MOET],
  ],
  'Shared barcode': [['5011007003005', JAMESON, BIG_JAMESON]],
})) {
  test(name, () => {
    for (const [query, ...expected] of cases) {
      assert.deepEqual(
        search(PRODUCTS, query).map(productLabel),
        expected.map(productLabel),
        query,
      );
    }
  });
}

test('a result does not depend on earlier searches', () => {
  const fragments = ['jam', 'eson', 'hen', 'gin', 'bier', '750', '5011', '0070', '0', '2914', ' '];
  const queryArbitrary = fc
    .array(fc.constantFrom(...fragments), { maxLength: 3 })
    .map((parts) => parts.join(''));

  fc.assert(
    fc.property(queryArbitrary, (query) => {
      for (let length = 1; length <= query.length; length += 1) {
        const typed = query.slice(0, length);
        // A copy of the array has no cached results.
        assert.deepEqual(search(PRODUCTS, typed), search([...PRODUCTS], typed), typed);
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a scan needs the whole barcode, and leaves the saved text as typed', () => {
  assert.equal(withBarcode(PRODUCTS, '0036000291452')[0].barcode, '36000291452');
  for (const text of ['291452', '', '000']) assert.deepEqual(withBarcode(PRODUCTS, text), []);
});

test('brands are suggested once each, until one is spelled out', () => {
  assert.deepEqual(
    ['j', 'hen', 'jameson', 'Jameson', ''].map((text) => brandsLike(PRODUCTS, text)),
    [['Jameson'], ['Hendrick’s', 'Hennessy'], ['Jameson'], [], []],
  );
});
