import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertHas } from '../support/assertHas.js';
import { HOUR, MINUTE } from '../support/clock.js';
import { assertLedgerHolds } from '../support/ledgerChecks.js';
import { shopWith } from '../support/shop.js';
import { useServer } from '../support/useServer.js';

const server = await useServer();
const minutesAgo = (minutes) => ({ at: server.clock.iso(-minutes * MINUTE) });

async function stockedAnHourAgo(qty) {
  const stocked = await shopWith(server, qty);
  server.clock.advance(HOUR);
  return stocked;
}

test('a count that matches writes no movement, yet absorbs a late sale', async () => {
  const { shop, product } = await stockedAnHourAgo(20);
  const { batch, movements } = await shop.count(product, 20, minutesAgo(10));
  assert.deepEqual(movements, []);
  await shop.sell(product, 3, minutesAgo(20));

  const [offset] = (await shop.owner.api.fetchMovements(product.id)).movements;
  assertHas(offset, { type: 'countAdjust', qtyDelta: 3, batchId: batch.id, balance: 20 });
  assert.match(offset.note, /already included a sale/);
});

test('counts confirmed out of order leave the later one standing', async () => {
  const { shop, product } = await stockedAnHourAgo(20);
  const later = minutesAgo(10);
  await shop.count(product, 15, later);
  await shop.count(product, 18, minutesAgo(30));
  await shop.sell(product, 1, minutesAgo(40));
  assertHas(await shop.level(product), { onHand: 15, lastCountedAt: later.at });
  await assertLedgerHolds(server.db, shop.id);
});

test('a late void is already inside the count after it', async () => {
  const { shop, product } = await stockedAnHourAgo(20);
  const sale = await shop.sell(product, 3, minutesAgo(30));
  await shop.count(product, 20, minutesAgo(10));
  await shop.owner.api.sendVoid(sale.id, minutesAgo(28).at);
  assert.equal(await shop.onHand(product), 20);
});

test('counts and a delivery in one millisecond apply in their order', async () => {
  server.clock.freeze();
  const { shop, product } = await shopWith(server, 20);
  for (const qty of [7, 9, 8]) await shop.count(product, qty);
  await shop.receive(product, 24);
  assert.equal(await shop.onHand(product), 32);
  await assertLedgerHolds(server.db, shop.id);
});

test('the negative-stock flag outlasts a delivery, and a count that leaves stock below zero', async () => {
  const { shop, product } = await stockedAnHourAgo(1);
  await shop.sell(product, 3, minutesAgo(20));
  await shop.count(product, 2, minutesAgo(30));
  assertHas(await shop.level(product), { onHand: -1, negativeStock: true });
  await shop.receive(product, 10, minutesAgo(10));
  assertHas(await shop.level(product), { onHand: 9, negativeStock: true });
  await shop.count(product, 9);
  assertHas(await shop.level(product), { onHand: 9, negativeStock: false });
});

test('a batch sent twice at once applies once; an edited repeat is refused', async () => {
  const { shop, product } = await shopWith(server, 0);
  const batch = shop.batchOf('receive', product, 120);
  const [first, second] = await Promise.all([1, 2].map(() => shop.owner.api.sendBatch(batch)));
  assert.deepEqual(first, second);
  await assert.rejects(shop.receive(product, 12, { id: batch.id }), { status: 409 });
  assert.equal(await shop.onHand(product), 120);
});

test('a batch with another shop’s product names the row and writes nothing', async () => {
  const { shop, product } = await shopWith(server, 5);
  const other = await shopWith(server, 5);
  const items = [product, other.product].map(({ id }) => ({ productId: id, qty: 1 }));
  await assert.rejects(shop.receive(product, 1, { items }), {
    errors: [{ field: 'items[1].productId', message: 'That product is not in this shop' }],
  });
  assert.equal(await shop.onHand(product), 5);
});

test('history comes 50 a page, newest first, with the balance after each movement', async () => {
  const { shop, product } = await stockedAnHourAgo(200);
  const sameMoment = minutesAgo(5);
  await shop.send(Array.from({ length: 99 }, () => shop.saleOf(product, 1, sameMoment)));

  const first = await shop.owner.api.fetchMovements(product.id);
  await shop.sell(product, 7);
  const second = await shop.owner.api.fetchMovements(product.id, first.next);
  const balances = [...first.movements, ...second.movements].map((movement) => movement.balance);
  assert.deepEqual(
    balances,
    Array.from({ length: 100 }, (_, i) => 101 + i),
  );
  assert.deepEqual([first.movements.length, second.next], [50, null]);
});

test('the database itself refuses what would break the ledger', async () => {
  const { shop, product } = await shopWith(server, 5);
  const other = await shopWith(server, 5);
  const sale = await shop.sell(product, 1);
  const copyOfSale = (shopId, type, qty) =>
    `INSERT INTO stock_movements (shop_id, product_id, type, qty_delta, sale_id, user_id, at)
     VALUES ('${shopId}', '${product.id}', '${type}', ${qty}, '${sale.id}', '${shop.owner.id}', now())`;

  for (const sql of [
    'UPDATE stock_movements SET qty_delta = 1',
    'DELETE FROM stock_movements',
    copyOfSale(shop.id, 'sale', -1),
    copyOfSale(shop.id, 'void', -1),
    copyOfSale(other.shop.id, 'void', 1),
    'UPDATE sale_lines SET qty = 1000',
    'UPDATE products SET sale_price = -1',
    'UPDATE stock_levels SET on_hand = -1, negative_stock = false',
    "UPDATE sales SET status = 'voided'",
  ]) {
    await assert.rejects(server.db.rows(sql), { code: /^23/ }, sql);
  }
});
