/** The phone's services against the real server: no sale lost or doubled. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { statusOf } from '../../app/src/services/sales/saleStatus.js';
import { assertHas } from '../support/assertHas.js';
import { DAY, HOUR, MINUTE } from '../support/clock.js';
import { losesReplies, newPhone, noSignal } from '../support/phone.js';
import { shopWith } from '../support/shop.js';
import { useServer } from '../support/useServer.js';

const server = await useServer();

async function offlineTill(onHand, fields) {
  server.clock.set('2027-03-10T12:00Z');
  const { shop, product } = await shopWith(server, onHand, fields);
  const seller = await shop.hire('salesman');
  const phone = await newPhone(server, seller);
  phone.network = noSignal;
  return { shop, product, seller, phone };
}

test('Lost reply: one sale, and 9 on the phone throughout', async () => {
  const { shop, product, phone } = await offlineTill(12);
  await phone.sell(product, 3);
  const shown = new Set();
  phone.till.store.subscribe(() => shown.add(phone.onHand(product)));
  phone.network = losesReplies('/sales');
  await phone.sync();
  assert.equal(phone.till.sales.pendingCount(), 1);

  const secondTab = await newPhone(server, null, phone.disk);
  await Promise.all([phone.reconnect(), secondTab.sync()]);
  assert.deepEqual([...shown, secondTab.onHand(product), await shop.onHand(product)], [9, 9, 9]);
  assert.equal((await shop.report()).transactionCount, 1);
});

test('Power cut: both sales arrive, and the sold cart does not come back', async () => {
  const { shop, product, phone } = await offlineTill(12);
  phone.fillCart(product, 1);
  await phone.till.drafts.flush();
  phone.disk.beforeWrite = (key) => key.includes('cart:') && phone.kill();
  await phone.till.cart.complete();
  await phone.till.drafts.flush().catch(() => (phone.disk.beforeWrite = () => {}));
  assert.equal(phone.disk.keysWith('cart:').length, 1);

  await phone.restart();
  assert.deepEqual([phone.till.cart.current().lines, phone.onHand(product)], [[], 11]);
  await phone.sell(product, 2);
  await phone.reconnect();
  assert.deepEqual([(await shop.report()).transactionCount, await shop.onHand(product)], [2, 9]);
});

test('Expired session: pending sales wait for their seller, and go under no other name', async () => {
  const { shop, product, seller, phone } = await offlineTill(12);
  for (let i = 0; i < 3; i += 1) await phone.sell(product, 1);
  server.clock.advance(31 * DAY);
  await phone.reconnect();
  assert.equal(phone.till.account.user(), undefined);

  const recorded = () => server.db.rows('SELECT user_id FROM sales WHERE shop_id = $1', [shop.id]);
  await phone.signIn(shop.owner);
  assert.deepEqual(
    [await recorded(), phone.till.sales.othersPending().length, phone.onHand(product)],
    [[], 3, 9],
  );
  await phone.till.account.signOut();
  await phone.signIn(seller);
  assert.deepEqual(await recorded(), Array(3).fill({ userId: seller.id }));
});

test('a signed-out seller’s sale whose reply was lost is not taken off twice', async () => {
  const { shop, product, phone } = await offlineTill(12);
  await phone.sell(product, 3);
  phone.network = losesReplies('/sales');
  await phone.sync();
  await phone.till.account.signOut();
  await phone.signIn(shop.owner);
  await phone.restart();
  assert.equal(phone.onHand(product), 9);
});

test('Double tap: one sale and one batch', async () => {
  const { shop, product } = await shopWith(server, 12);
  const phone = await newPhone(server, shop.owner);
  await Promise.all([phone.sell(product, 1), phone.till.cart.complete()]);
  const draft = phone.type('receive', product, 24);
  await Promise.all([draft.confirm(), draft.confirm()]);
  assert.deepEqual(await shop.movements(product), [
    ['receive', 12],
    ['sale', -1],
    ['receive', 24],
  ]);
  assert.equal(phone.onHand(product), 35);
});

test('Offline void: it holds if tapped in time, even with a later sale behind it', async () => {
  const { shop, product, phone } = await offlineTill(15);
  const voided = await phone.sell(product, 3);
  server.clock.advance(4 * MINUTE);
  await phone.till.sales.voidSale(voided.id);
  const kept = await phone.sell(product, 1);
  server.clock.advance(11 * MINUTE);
  await assert.rejects(phone.till.sales.voidSale(kept.id), /within 10 minutes/);

  server.clock.advance(HOUR);
  await phone.reconnect();
  assert.deepEqual(phone.till.queue.all().map(statusOf), ['voided', 'synced']);
  assert.deepEqual([phone.onHand(product), (await shop.report()).revenue], [14, 1000]);
});

test('Price changed: a sale keeps the price charged, and an open cart says what changed', async () => {
  const { shop, product, phone } = await offlineTill(12, { salePrice: 500 });
  await phone.sell(product, 2);
  phone.fillCart(product, 1);
  await shop.owner.api.changeProduct(product.id, { salePrice: 1000 });
  await phone.reconnect();

  const [line] = phone.till.cart.current().lines;
  assert.deepEqual(
    [(await shop.report()).revenue, line.unitPrice, phone.till.cart.newPriceOf(line)],
    [1000, 500, 1000],
  );
});

for (const [name, clockError] of Object.entries({ slow: -DAY, fast: DAY })) {
  test(`Wrong clock: a day ${name}, before or after the phone learns of it, sales land on today`, async () => {
    const { shop, product, phone } = await offlineTill(12);
    phone.clockError = clockError;
    await phone.sell(product, 1);
    await phone.reconnect();
    await phone.restart();
    server.clock.advance(HOUR);
    await phone.sell(product, 1);
    server.clock.advance(2 * DAY);
    await phone.sync();
    assert.equal((await shop.report('2027-03-10')).transactionCount, 2);
  });
}

test('a Wi-Fi sign-in page counts as offline, and rejects and signs out nobody', async () => {
  const { product, seller, phone } = await offlineTill(12);
  await phone.sell(product, 1);
  for (const status of [200, 401, 403, 511]) {
    for (const page of [
      '<html>Sign in</html>',
      '{"captive":true}',
      'null',
      '{"success":true,"data":{}}',
    ]) {
      phone.network = async () => new Response(page, { status });
      await phone.sync();
      assert.deepEqual(
        [
          phone.till.sync.status().link,
          phone.till.sales.pendingCount(),
          phone.till.account.user().id,
        ],
        ['offline', 1, seller.id],
      );
    }
  }
});

test('a revoked seller’s sale is rejected, and stays on show after the sign-out until seen', async () => {
  const { shop, product, seller, phone } = await offlineTill(12);
  const { id } = await phone.sell(product, 1);
  await shop.owner.api.revoke(seller.membershipId);
  await phone.reconnect();
  server.clock.advance(9 * DAY);
  await phone.restart();
  await phone.sync();

  const { account, sales } = phone.till;
  assert.equal(account.user(), undefined);
  assertHas(sales.unseenRefusals()[0], { id, message: 'You can no longer sell in this shop' });
  await sales.markSeen(sales.unseenRefusals());
  assert.deepEqual(sales.unseenRefusals(), []);
});

test('Hidden cost: in no reply to a salesman, and nowhere in their phone’s storage', async () => {
  const { shop, product } = await shopWith(server, 12, { costPrice: 61737 });
  await shop.receive(product, 6, { note: 'Invoice' });
  const secrets = /\b61737\b|Invoice/;
  const manager = await shop.hire('manager');

  for (const becomeSalesman of [
    (phone) =>
      phone.till.account.signOut().then(async () => phone.signIn(await shop.hire('salesman'))),
    (phone) => shop.owner.api.setRole(manager.membershipId, 'salesman').then(phone.sync),
  ]) {
    const phone = await newPhone(server, manager);
    phone.type('receive', product, 1).setNote('Invoice');
    await phone.till.drafts.flush();
    assert.match(phone.disk.text(), /\b61737\b/);
    const clearedBefore = phone.filesCleared;

    let replies = '';
    phone.network = async (...call) => {
      const response = await fetch(...call);
      replies += await response.clone().text();
      return response;
    };
    await becomeSalesman(phone);
    await phone.till.sales.voidSale((await phone.sell(product, 1)).id);
    await phone.till.change((backend) => backend.fetchMovements(product.id));
    assert.doesNotMatch(
      replies + phone.disk.text() + JSON.stringify(phone.till.catalogue.all()),
      secrets,
    );
    assert.ok(phone.filesCleared > clearedBefore);
  }
});

/** Promotes the seller, and lets the phone fetch the new role but not the catalogue. */
async function promoteWithPartialSync({ shop, seller, phone }) {
  await shop.owner.api.setRole(seller.membershipId, 'manager');
  phone.network = (url, init) => (url.includes('/me') ? fetch(url, init) : noSignal());
  await phone.sync();
  await phone.restart();
}

test('the cache stays usable offline after a promotion', async () => {
  const { product, phone, shop, seller } = await offlineTill(12);
  await promoteWithPartialSync({ shop, seller, phone });

  assert.equal(phone.onHand(product), 12);
});

test('the first full sync after a promotion caches the costs', async () => {
  const { product, phone, shop, seller } = await offlineTill(12);
  await promoteWithPartialSync({ shop, seller, phone });

  await phone.reconnect();
  await phone.restart();

  assert.equal(phone.till.catalogue.product(product.id).costPrice, 600);
});

test('two browser tabs on one storage lose no sale or void', async () => {
  const { shop, product, phone } = await offlineTill(12);
  const first = await phone.sell(product, 1);
  const tab = await newPhone(server, null, phone.disk);
  await phone.till.sales.voidSale(first.id);
  await Promise.all([phone.sell(product, 2), tab.sell(product, 3)]);
  await tab.sync();
  await phone.reconnect();
  assert.deepEqual(
    [phone.onHand(product), tab.onHand(product), await shop.onHand(product)],
    [7, 7, 7],
  );
});
