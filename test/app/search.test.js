import assert from 'node:assert/strict';
import { test } from 'node:test';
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
