import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertHas } from '../support/assertHas.js';
import { DAY, HOUR, MINUTE } from '../support/clock.js';
import { lineOf, shopWith } from '../support/shop.js';
import { useServer } from '../support/useServer.js';

const server = await useServer();
const statesOf = (results) => results.map((result) => result.syncState);

test('Bad sale in the queue: it holds up no other', async () => {
  const { shop, product } = await shopWith(server, 2);
  const results = await shop.send([3, 0, 1].map((qty) => shop.saleOf(product, qty)));
  assert.deepEqual(statesOf(results), ['synced', 'rejected', 'synced']);
  assert.match(results[1].message, /from 1 to 999/);
  assertHas(await shop.level(product), { onHand: -2, negativeStock: true });
});

test('Race: fifty sales of 1 and a delivery of 24 leave 74 of 100', async () => {
  const { shop, product } = await shopWith(server, 100);
  const sell = () => shop.sell(product, 1);
  await Promise.all([
    ...Array.from({ length: 25 }, sell),
    shop.receive(product, 24),
    ...Array.from({ length: 25 }, sell),
  ]);
  assert.equal(await shop.onHand(product), 74);
});

test('a sale repeated in one request, or with its id in capitals, is recorded once', async () => {
  const { shop, product } = await shopWith(server, 12);
  const sale = shop.saleOf(product, 3);
  const shouted = { ...sale, id: sale.id.toUpperCase() };
  const results = await shop.send([sale, shouted, sale]);
  assert.deepEqual(
    results.map(({ id, syncState }) => [id, syncState]),
    [sale, shouted, sale].map(({ id }) => [id, 'synced']),
  );
  assert.equal(await shop.onHand(product), 9);
});

test('two lines of one product make one movement', async () => {
  const { shop, product } = await shopWith(server, 12);
  await shop.sell(product, 1, { lines: [lineOf(product, 2), lineOf(product, 3)] });
  assert.deepEqual((await shop.movements(product)).at(-1), ['sale', -5]);
});

test('Cost changed: cost and brand are those at the time of the sale', async () => {
  server.clock.set('2027-03-10T10:00Z');
  const { shop, product } = await shopWith(server, 12, { salePrice: 1000, costPrice: 600 });
  const queued = [shop.saleOf(product, 2, { at: server.clock.iso(-DAY) }), shop.saleOf(product, 2)];
  server.clock.advance(HOUR);
  await shop.owner.api.changeProduct(product.id, { costPrice: 900, brand: 'Renamed' });
  await shop.send(queued);
  server.clock.advance(DAY);
  await shop.sell(product, 2);

  assertHas(await shop.report('2027-03-10'), {
    grossMargin: 800,
    brands: [{ brand: 'Jameson', units: 2, revenue: 2000 }],
  });
  assert.equal((await shop.report('2027-03-09')).grossMargin, 800, 'before the product existed');
  assert.equal((await shop.report('2027-03-11')).grossMargin, 200);
});

test('a price the product never had is rejected, and the refusal is not remembered', async () => {
  const { shop, product } = await shopWith(server, 12);
  const sale = shop.saleOf({ ...product, salePrice: 1 }, 1);
  assert.match((await shop.send([sale]))[0].message, /price/);
  await shop.owner.api.changeProduct(product.id, { salePrice: 1, archived: true });
  assert.deepEqual(statesOf(await shop.send([sale])), ['synced']);
});

test('another shop’s product or sale id is rejected', async () => {
  const [ours, theirs] = [await shopWith(server, 5), await shopWith(server, 5)];
  const { id } = await theirs.shop.sell(theirs.product, 1);
  const results = await ours.shop.send([
    ours.shop.saleOf(theirs.product, 1),
    ours.shop.saleOf(ours.product, 1, { id }),
  ]);
  assert.deepEqual(statesOf(results), ['rejected', 'rejected']);
  assert.equal(await theirs.shop.onHand(theirs.product), 4);
  assert.deepEqual(await ours.shop.owner.api.lookUpSales(ours.shop.id, [id]), { sales: [] });
});

test('Void twice: stock returns once and revenue is 0', async () => {
  const { shop, product } = await shopWith(server, 15);
  const sale = await shop.sell(product, 3);
  const replies = await Promise.all([1, 2].map(() => shop.owner.api.sendVoid(sale.id)));
  assert.deepEqual(
    replies.map((reply) => reply.status),
    ['voided', 'voided'],
  );
  assert.deepEqual(await shop.movements(product), [
    ['receive', 15],
    ['sale', -3],
    ['void', 3],
  ]);
  assert.equal(await shop.onHand(product), 15);
  assertHas(await shop.report(), {
    revenue: 0,
    units: 0,
    transactionCount: 0,
    averageSale: 0,
    brands: [],
  });
});

test('Offline void: the tap time decides, and both times are kept', async () => {
  server.clock.set('2027-03-10T21:00Z');
  const { shop, product } = await shopWith(server, 15);
  const sale = await shop.sell(product, 3, { at: '2027-03-10T20:00:00.000Z' });
  await assert.rejects(shop.owner.api.sendVoid(sale.id, '2027-03-10T20:11:00.000Z'), {
    status: 409,
  });
  const voided = await shop.owner.api.sendVoid(sale.id, '2027-03-10T20:04:00.000Z');
  assertHas(voided, { status: 'voided', voidedAt: '2027-03-10T20:04:00.000Z' });
  assert.match(voided.voidReceivedAt, /T21:00/);
});

test('only the seller can void, and only their last sale on that device', async () => {
  const { shop, product } = await shopWith(server, 15);
  const seller = await shop.hire('salesman');
  const first = await shop.sell(product, 1, { seller });
  const last = await shop.sell(product, 1, { seller, at: server.clock.iso(-MINUTE) });
  await seller.api.sendSales({
    shopId: shop.id,
    deviceId: randomUUID(),
    sales: [shop.saleOf(product, 1)],
  });

  await assert.rejects(shop.owner.api.sendVoid(last.id), { status: 403 });
  await seller.api.sendVoid(last.id);
  await assert.rejects(seller.api.sendVoid(first.id), { code: 'void_not_last' });
});

test('lost permission: a 403 with results, and what is on record stays so', async () => {
  const { shop, product } = await shopWith(server, 12);
  const seller = await shop.hire('salesman');
  const recorded = await shop.sell(product, 1, { seller });
  await seller.api.sendVoid(recorded.id);
  await shop.owner.api.revoke(seller.membershipId);

  const refusal = await shop
    .send([recorded, shop.saleOf(product, 1)], seller)
    .catch((error) => error);
  assert.deepEqual([refusal.status, statesOf(refusal.data.results)], [403, ['synced', 'rejected']]);
  assert.equal((await seller.api.sendVoid(recorded.id)).status, 'voided');
  assert.equal(await shop.onHand(product), 12);
});
