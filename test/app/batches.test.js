/** Deliveries and counts, from the phone's draft to the real server. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { batchFilter } from '../../app/src/screens/stock/batchFilters.js';
import { assertHas } from '../support/assertHas.js';
import { HOUR, MINUTE } from '../support/clock.js';
import { losesReplies, newPhone, noSignal } from '../support/phone.js';
import { shopWith } from '../support/shop.js';
import { useServer } from '../support/useServer.js';

const server = await useServer();

async function managedShop(onHand) {
  server.clock.set('2027-03-10T08:00Z');
  const { shop, product } = await shopWith(server, onHand);
  server.clock.advance(HOUR);
  return { shop, product, phone: await newPhone(server, shop.owner) };
}

const reviewed = async (draft) => draft.reviewRows((await draft.preview()).standings)[0];

test('Selling during a count: the adjustment is −2 and stock is 5', async () => {
  const { shop, product, phone } = await managedShop(9);
  const draft = phone.type('count', product, 7);
  server.clock.advance(MINUTE);
  await shop.sell(product, 2);
  assertHas(await reviewed(draft), { expected: 9, soldSince: 2, after: 5 });

  await draft.confirm();
  assert.deepEqual(await shop.movements(product), [
    ['receive', 9],
    ['countAdjust', -2],
    ['sale', -2],
  ]);
  assert.equal(phone.onHand(product), 5);
});

test('Count before a late sale: stock is 17, and revenue includes the sale', async () => {
  const { shop, product, phone } = await managedShop(20);
  const till = await newPhone(server, await shop.hire('salesman'));
  await till.sell(product, 3);
  server.clock.advance(MINUTE);
  await phone.type('count', product, 17).confirm();
  await till.sync();
  assert.deepEqual(
    [await shop.onHand(product), till.onHand(product), (await shop.report()).revenue],
    [17, 17, 3000],
  );
});

test('Review does not call a sale from before the count "sold since"', async () => {
  const { shop, product, phone } = await managedShop(20);
  const draft = phone.type('count', product, 17);
  await shop.sell(product, 3, { at: server.clock.iso(-MINUTE) });
  assertHas(await reviewed(draft), { expected: 17, soldSince: 0, after: 17 });
});

for (const [included, onHand] of [
  [true, 34],
  [false, 58],
]) {
  test(`Delivery already counted: answered ${included ? 'yes' : 'no'}, stock is ${onHand}`, async () => {
    const { shop, product, phone } = await managedShop(10);
    const draft = phone.type('receive', product, 24);
    server.clock.advance(HOUR);
    await shop.count(product, 34);
    server.clock.advance(HOUR);

    assert.deepEqual(await draft.confirm(), { outcome: 'unanswered' });
    draft.answer(product.id, (await reviewed(draft)).countedAt, included);
    assert.equal((await reviewed(draft)).after, onHand);
    await draft.confirm();
    assert.equal(await shop.onHand(product), onHand);
  });
}

for (const { includedQty, expectedOnHand } of [
  { includedQty: 24, expectedOnHand: 34 },
  { includedQty: 0, expectedOnHand: 58 },
]) {
  test(`a count of 34 that includes ${includedQty} of a later delivery of 24 leaves ${expectedOnHand}`, async () => {
    const { shop, product, phone } = await managedShop(10);
    const draft = phone.type('count', product, 34);
    server.clock.advance(MINUTE);
    await shop.receive(product, 24);

    draft.setIncludedDeliveryQty(product.id, includedQty);
    await draft.confirm();

    assert.equal(await shop.onHand(product), expectedOnHand);
  });
}

test('Shared phone: 17 before and after the count, and after the seller’s sales sync', async () => {
  const { shop, product } = await managedShop(20);
  const seller = await shop.hire('salesman');
  const phone = await newPhone(server, seller);
  await phone.sell(product, 3);
  server.clock.advance(MINUTE);

  const handTo = (user) => () => phone.till.account.signOut().then(() => phone.signIn(user));
  for (const step of [
    handTo(shop.owner),
    () => phone.type('count', product, 17).confirm(),
    handTo(seller),
  ]) {
    await step();
    assert.equal(phone.onHand(product), 17);
  }
  assert.deepEqual([await shop.onHand(product), (await shop.report()).units], [17, 3]);
});

async function afterLostReply(mode, qty) {
  const stocked = await managedShop(0);
  const { phone, product, shop } = stocked;
  const other = await shop.stock(0, { brand: 'Other' });
  phone.network = losesReplies('/batches');
  await assert.rejects(phone.type(mode, product, qty).confirm(), { code: 'offline' });
  server.clock.advance(MINUTE);
  await phone.restart();
  phone.network = fetch;
  return { ...stocked, other, draft: phone.till.batchDraft(mode) };
}

test('Lost batch reply: confirmed again after a restart, +120 lands once', async () => {
  const { shop, product, draft } = await afterLostReply('receive', 120);
  assert.deepEqual(await draft.confirm(), { outcome: 'saved' });
  assert.deepEqual([await shop.onHand(product), draft.rows()], [120, []]);
});

test('Lost batch reply: what was added afterwards stays in the draft, to confirm', async () => {
  const { shop, product, other, draft } = await afterLostReply('receive', 120);
  draft.type(product.id, '126');
  draft.type(other.id, '6');
  assertHas(await draft.confirm(), { outcome: 'edited', remaining: 2 });
  await draft.confirm();
  assert.deepEqual([await shop.onHand(product), await shop.onHand(other)], [126, 6]);
});

test('Lost batch reply: a lowered quantity and a new note are reported', async () => {
  const { product, draft } = await afterLostReply('receive', 120);
  draft.type(product.id, '12');
  draft.setNote('Invoice 9');
  const { overSaved, noteLost } = await draft.confirm();
  assert.deepEqual([overSaved[0].product.id, overSaved[0].qty, noteLost], [product.id, 120, true]);
});

test('Lost batch reply: a row counted again becomes a new count', async () => {
  const { shop, product, draft } = await afterLostReply('count', 40);
  draft.type(product.id, '38');
  await draft.confirm();
  await draft.confirm();
  assert.equal(await shop.onHand(product), 38);
});

test('a draft survives a restart and an offline Confirm, and its case size is remembered', async () => {
  const { shop, product, phone } = await managedShop(0);
  phone.network = noSignal;
  phone.till.batchDraft('receive').typeCases(product.id, { cases: '5', perCase: '24', loose: '3' });
  await assert.rejects(phone.till.batchDraft('receive').confirm(), { code: 'offline' });
  await phone.restart();
  phone.network = fetch;
  await phone.till.batchDraft('receive').confirm();
  assert.deepEqual(
    [await shop.onHand(product), phone.till.batchDraft('count').caseSize(product.id)],
    [123, '24'],
  );
});

test('blank means untouched, zero is a count, and cases need their size', async () => {
  const { product, phone } = await managedShop(5);
  assert.deepEqual(phone.type('count', product, ' ').rows(), []);
  assert.equal(phone.type('count', product, 0).rows()[0].qty, 0);
  assert.match(phone.type('receive', product, 0).rows()[0].error, /from 1 to 99,999/);
  const draft = phone.till.batchDraft('count');
  draft.typeCases(product.id, { cases: '2', perCase: '', loose: '3' });
  assert.equal(draft.rows()[0].error, 'Enter how many are in a case');
});

test('an edit made while Confirm is in flight stays in the draft', async () => {
  const { shop, product, phone } = await managedShop(0);
  const draft = phone.type('receive', product, 24);
  phone.network = (url, init) => {
    if (url.endsWith('/batches')) draft.type(product.id, '30');
    return fetch(url, init);
  };

  assertHas(await draft.confirm(), { outcome: 'edited', remaining: 1 });
  assert.equal(await shop.onHand(product), 24);
  assert.equal(draft.rows()[0].qty, 6);
});

test('the tally follows each edit of a count', async () => {
  const { shop, product, phone } = await managedShop(5);
  const otherProduct = await shop.stock(3, { brand: 'Absolut' });
  await phone.sync();
  const draft = phone.type('count', product, 5);
  assertHas(draft.getTally(), { rowCount: 1, validCount: 1, invalidCount: 0, differentCount: 0 });

  draft.type(product.id, '4');
  draft.type(otherProduct.id, 'x');

  assertHas(draft.getTally(), { rowCount: 2, validCount: 1, invalidCount: 1, differentCount: 1 });
});

test('the Different filter allows for a delivery that the count included', async () => {
  const { product, phone } = await managedShop(10);
  const draft = phone.type('count', product, 34);
  const isDifferent = batchFilter('different', draft, phone.till.stock);
  assert.equal(isDifferent(product.id), true);

  draft.setIncludedDeliveryQty(product.id, 24);

  assert.equal(isDifferent(product.id), false);
});
