import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  connectTo,
  lineOf,
  newClientAddress,
  newEmail,
  newUser,
  PASSWORD,
  request,
  shopWith,
} from '../support/shop.js';
import { useServer } from '../support/useServer.js';

const server = await useServer();
const { shop, product } = await shopWith(server, 0);
const { api, token } = shop.owner;

const times = (count, make) => Array.from({ length: count }, make);
const signUp = (password, address) =>
  connectTo(server, address)().signUp({ email: newEmail(), password, displayName: 'A' });

// Each is tried at its limit and one past it.
for (const [what, limit, attempt] of [
  ['sales in a request', 200, (count) => shop.send(times(count, () => shop.saleOf(product, 1)))],
  [
    'lines in a sale',
    200,
    (count) => shop.sell(product, 1, { lines: times(count, () => lineOf(product, 1)) }),
  ],
  ['quantity sold', 999, (qty) => shop.sell(product, qty)],
  ['quantity received', 99_999, (qty) => shop.receive(product, qty)],
  ['quantity counted', 999_999, (qty) => shop.count(product, qty)],
  ['price', 10_000_000_000, (salePrice) => shop.stock(0, { salePrice })],
  ['cost', 10_000_000_000, (costPrice) => shop.stock(0, { costPrice })],
  ['size', 1_000_000, (sizeMl) => shop.stock(0, { sizeMl })],
  ['brand', 120, (length) => shop.stock(0, { brand: 'é'.repeat(length) })],
  ['name', 120, (length) => api.changeProduct(product.id, { name: 'x'.repeat(length) })],
  [
    'shop name',
    120,
    (length) => api.addShop({ name: 'x'.repeat(length), currency: 'USD', timezone: 'UTC' }),
  ],
  ['note', 500, (length) => shop.receive(product, 1, { note: 'x'.repeat(length) })],
  ['password bytes', 72, (bytes) => signUp(`éé${'x'.repeat(bytes - 4)}`)],
]) {
  test(`${what}: ${limit} is taken, and more gets a message naming the limit`, async () => {
    await attempt(limit);
    await assert.rejects(attempt(limit + 1), {
      message: new RegExp(limit.toLocaleString('en-US')),
    });
  });
}

test('a password needs 8 characters', async () => {
  await signUp('12345678');
  await assert.rejects(signUp('1234567'), { status: 400, message: /at least 8/ });
});

test('a shop holds 20,000 products, and a batch as many items', async () => {
  const big = await shopWith(server, 0);
  await server.db.rows(
    `WITH copies AS (
       INSERT INTO products SELECT gen_random_uuid(), shop_id, brand, name, category, size_ml,
         sale_price, cost_price, reorder_level, barcode, archived, updated_at, version
       FROM products, generate_series(1, 19998) WHERE id = $1 RETURNING *
     )
     INSERT INTO stock_levels (product_id, shop_id, updated_at, version)
     SELECT id, shop_id, updated_at, version FROM copies`,
    [big.product.id],
  );
  await big.shop.stock(0);
  await assert.rejects(big.shop.stock(0), { status: 400, message: /20,000 products/ });

  const { levels } = await big.shop.owner.api.fetchLevels(big.shop.id);
  const items = levels.map(({ productId }) => ({ productId, qty: 3 }));
  await assert.rejects(big.shop.count(product, 1, { items: [...items, items[0]] }), {
    status: 400,
    message: /20,000 items/,
  });
  assert.equal((await big.shop.count(product, 1, { items })).movements.length, 20_000);
});

test('bodies: 10 KB without a session, and 5 MB only once it is checked', async () => {
  const padded = (bytes) => ({ padding: 'x'.repeat(bytes) });
  const replies = [
    await request(server, 'POST', '/auth/sign-in', { body: padded(11_000) }),
    await request(server, 'POST', '/sales', { token, body: padded(5_300_000) }),
    await request(server, 'POST', '/sales', { token, body: padded(4_900_000) }),
    await request(server, 'POST', '/sales', { body: '{ not even JSON' }),
  ];
  assert.deepEqual(
    replies.map((reply) => reply.status),
    [413, 413, 400, 401],
  );
  assert.match(replies[0].message + replies[1].message, /10 KB.*5 MB/);
});

const statusOf = (call) =>
  call.then(
    () => 200,
    (error) => error.status,
  );
// Too long to be anyone's password, which spares these tests the slow comparison.
const WRONG = 'x'.repeat(80);

test('failed sign-ins: 10 from one address, 100 from all, and a reset clears both', async () => {
  const { email } = await newUser(server);
  const signIn = (password, address) =>
    statusOf(connectTo(server, address)().signIn({ email, password }));
  const home = newClientAddress();

  const burst = await Promise.all(times(14, () => signIn(WRONG, home)));
  assert.equal(burst.filter((status) => status === 401).length, 10);
  assert.deepEqual([await signIn(PASSWORD, home), await signIn(PASSWORD)], [429, 200]);

  assert.deepEqual(new Set(await Promise.all(times(90, () => signIn(WRONG)))), new Set([401]));
  assert.equal(await signIn(PASSWORD), 429);

  const visitor = connectTo(server)();
  await visitor.requestReset(email);
  await visitor.confirmReset({ email, code: server.inbox.codeFor(email), password: PASSWORD });
  assert.equal(await signIn(PASSWORD, home), 200);
});

test('code mails: 5 an hour for an address, known or not', async () => {
  for (const email of [(await newUser(server)).email, newEmail()]) {
    const statuses = await Promise.all(
      times(6, () => statusOf(connectTo(server)().requestReset(email))),
    );
    assert.deepEqual(statuses.sort(), [200, 200, 200, 200, 200, 429]);
  }
});

test('sign-ups: 30 an hour from the address that the proxy saw, whatever the client claims', async () => {
  const seen = newClientAddress();
  const attempt = () => signUp(PASSWORD, `${newClientAddress()}, ${seen}`);
  await Promise.all(times(30, attempt));
  await assert.rejects(attempt(), { status: 429, message: /30 in 60 minutes/ });
  await signUp(PASSWORD);
});
