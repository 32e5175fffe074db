/** Holds the in-memory backend and the real server to the same shapes, repeats and refusals. */
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { assertHas } from '../support/assertHas.js';
import { MINUTE } from '../support/clock.js';
import { createMemoryBackend } from '../support/memoryBackend.js';
import { connectTo, newUser, shopWith } from '../support/shop.js';
import { useServer } from '../support/useServer.js';

const fieldsOf = (record) => Object.keys(record).sort().join(' ');

for (const [name, server] of Object.entries({
  'in memory': createMemoryBackend(),
  'real server': await useServer(),
})) {
  describe(name, () => {
    test('records have the same fields', async () => {
      const { shop, product } = await shopWith(server, 12);
      const account = await shop.owner.api.fetchAccount();
      const [result] = await shop.send([shop.saleOf(product, 1)]);
      const { batch } = await shop.receive(product, 1);

      assert.equal(fieldsOf(account), 'cursor memberships needsCode serverTime shops user');
      assert.equal(
        fieldsOf(await shop.owner.api.fetchAccount(account.cursor)),
        'cursor serverTime',
      );
      assert.equal(fieldsOf(account.user), 'createdAt displayName email id');
      assert.equal(fieldsOf(account.memberships[0]), 'id invitedEmail role shopId status userId');
      assertHas(account.shops[0], {
        id: shop.id,
        name: 'North',
        currency: 'USD',
        currencyDecimals: 2,
        archived: false,
      });
      assert.equal(
        fieldsOf(product),
        'archived barcode brand category costPrice id name reorderLevel salePrice shopId sizeMl updatedAt',
      );
      assert.equal(
        fieldsOf(await shop.level(product)),
        'lastCountedAt negativeStock onHand productId version',
      );
      assert.equal(fieldsOf(result), 'at id message syncState version');
      assert.equal(fieldsOf(batch), 'at id itemCount mode note shopId userId');
    });

    test('a batch preview has the same fields', async () => {
      const { shop, product } = await shopWith(server, 12);

      const { rows } = await shop.owner.api.previewBatch(shop.batchOf('count', product, 7));

      assert.equal(
        fieldsOf(rows[0]),
        'at expected lastCountedAt onHand productId qty receivedSince soldSince',
      );
    });

    test('a sale, a void and a batch each apply once', async () => {
      const { shop, product } = await shopWith(server, 12);
      const { api } = shop.owner;
      const [sale, batch] = [shop.saleOf(product, 3), shop.batchOf('receive', product, 24)];
      for (const [call, onHand] of [
        [() => shop.send([sale]), 9],
        [() => api.sendBatch(batch), 33],
        [() => api.sendVoid(sale.id), 36],
      ]) {
        assert.deepEqual(await call(), await call());
        assert.equal(await shop.onHand(product), onHand);
      }
    });

    test('overselling is flagged, and a count sets the stock', async () => {
      const { shop, product } = await shopWith(server, 2);
      const results = await shop.send([3, 0].map((qty) => shop.saleOf(product, qty)));
      assert.deepEqual(
        results.map((result) => result.syncState),
        ['synced', 'rejected'],
      );
      assertHas(await shop.level(product), { onHand: -1, negativeStock: true });
      assertHas((await shop.count(product, 4)).movements[0], { type: 'countAdjust', qtyDelta: 5 });
      assertHas(await shop.level(product), { onHand: 4, negativeStock: false });
    });

    test('refusals have the same status and code', async () => {
      const { shop, product } = await shopWith(server, 12);
      const { api, email } = shop.owner;
      const stranger = await newUser(server);
      const first = await shop.sell(product, 1);
      const old = await shop.sell(product, 1, { at: server.clock.iso(-11 * MINUTE) });

      for (const [call, status, code] of [
        [() => connectTo(server)().signIn({ email, password: 'not it' }), 401, 'wrong_password'],
        [() => connectTo(server)('unknown').fetchAccount(), 401, 'signed_out'],
        [() => newUser(server, { email }), 409, 'email_taken'],
        [() => shop.receive(product, 0), 400, 'bad_input'],
        [() => stranger.api.changeProduct(product.id, { salePrice: 1 }), 403, 'not_allowed'],
        [() => shop.sell(product, 1, { seller: stranger }), 403, 'not_allowed'],
        [() => api.sendVoid(randomUUID()), 404, 'unknown'],
        [() => api.sendVoid(first.id), 409, 'void_not_last'],
        [() => api.sendVoid(old.id), 409, 'void_too_late'],
      ]) {
        await assert.rejects(call(), { status, code });
      }
    });
  });
}
