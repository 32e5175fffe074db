import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertHas } from '../support/assertHas.js';
import { DAY, MINUTE } from '../support/clock.js';
import { newShop, shopWith } from '../support/shop.js';
import { useServer } from '../support/useServer.js';

const server = await useServer();

test('an edit changes only its own fields, and an older edit loses', async () => {
  const { shop, product } = await shopWith(server, 0, { barcode: '036000291452' });
  const change = (fields) => shop.owner.api.changeProduct(product.id, fields);
  await change({ salePrice: 1200, updatedAt: server.clock.iso(DAY) });
  server.clock.advance(MINUTE);
  assertHas(await change({ name: 'Black Barrel', updatedAt: server.clock.iso() }), {
    name: 'Black Barrel',
    salePrice: 1200,
    barcode: '036000291452',
  });
  assert.equal(
    (await change({ salePrice: 1, updatedAt: server.clock.iso(-MINUTE) })).salePrice,
    1200,
  );
  assert.equal((await change({ barcode: null })).barcode, null);
});

test('a product saved twice under one id gets its opening stock once', async () => {
  const shop = await newShop(server);
  const id = randomUUID();
  const [product] = await Promise.all([shop.stock(12, { id }), shop.stock(12, { id })]);
  await assert.rejects(shop.stock(13, { id }), { code: 'already_saved' });
  assert.deepEqual(await shop.movements(product), [['receive', 12]]);
});

test('typed text is stored as text, less its stray spaces', async () => {
  const name = `'); DROP TABLE products; -- <b>"{a,b}"\\</b> 🍷`;
  const { shop, product } = await shopWith(server, 1, { brand: `  ${name} `, name: 'NULL' });
  await shop.sell(product, 1);
  assertHas(product, { brand: name, name: 'NULL' });
  assert.equal((await shop.report()).brands[0].brand, name);
});

test('a cursor brings only what changed', async () => {
  const { shop, product } = await shopWith(server, 5);
  const { api } = shop.owner;
  const other = await shop.stock(5);
  const { cursor } = await api.fetchCatalogue(shop.id);
  await shop.sell(product, 1);
  await api.changeProduct(other.id, { archived: true });

  assert.deepEqual(
    (await api.fetchCatalogue(shop.id, cursor)).products.map(({ id }) => id),
    [other.id],
  );
  assert.deepEqual(
    (await api.fetchLevels(shop.id, cursor)).levels.map(({ productId }) => productId),
    [product.id],
  );
});

test('a shop takes its currency and zone in any letter case, and knows its decimals', async () => {
  const shop = await newShop(server, { currency: 'kwd', timezone: ' asia/kolkata ' });
  assertHas(shop, { currency: 'KWD', currencyDecimals: 3, timezone: 'Asia/Kolkata' });
  const { owner } = shop;
  await assert.rejects(newShop(server, { owner, timezone: 'Mars/Base' }), {
    status: 400,
    message: /time zone/,
  });
  await assert.rejects(newShop(server, { owner, currency: 'ZZZ' }), {
    status: 400,
    message: /currency/,
  });
});
