/** The release entry point as real processes: killed, cut off from the database, and in pairs. */
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout as delay } from 'node:timers/promises';
import { createScratchDatabase } from '../../dev/postgres.js';
import { spawnServer } from '../../dev/serverProcess.js';
import { openDatabase } from '../../server/config/database.js';
import { createTestClock } from '../support/clock.js';
import { assertLedgerHolds } from '../support/ledgerChecks.js';
import { connectTo, lineOf, newUser, shopWith } from '../support/shop.js';

async function newSite(t) {
  const database = await createScratchDatabase();
  const db = openDatabase(
    `${database.url}${database.url.includes('?') ? '&' : '?'}application_name=test`,
    console,
  );
  const env = {
    DATABASE_URL: database.url,
    BACKUP_DIR: await mkdtemp(join(tmpdir(), 'corktally-backups-')),
  };
  const started = [];
  t.after(async () => {
    await Promise.all([db.close(), ...started.map((server) => server.stop('SIGKILL'))]);
    await Promise.all([database.drop(), rm(env.BACKUP_DIR, { recursive: true })]);
  });

  async function start() {
    const server = { ...(await spawnServer(env)), clock: createTestClock() };
    started.push(server);
    return server;
  }
  return { db, start };
}

const through = (server, { token }) => ({ api: connectTo(server)(token) });

/** Sends 320 sales from 16 tills, with a mishap partway, and then resends those that failed. */
async function burstWith(t, mishap, recover) {
  const site = await newSite(t);
  const server = await site.start();
  const { shop, product } = await shopWith(server, 1000);
  const [acknowledged, failed] = [[], []];

  async function till() {
    for (let i = 0; i < 20; i += 1) {
      const sale = shop.saleOf(product, 1);
      const [result] = await shop.send([sale]).catch(() => []);
      if (!result) failed.push(sale);
      else if (acknowledged.push(sale.id) === 100) await mishap(server, site.db);
    }
  }
  await Promise.all(Array.from({ length: 16 }, till));
  assert.ok(failed.length > 0, 'the mishap hit no sale');
  const kept = await site.db.row('SELECT count(*) FROM sales WHERE id = ANY($1)', [acknowledged]);
  assert.equal(kept.count, acknowledged.length);

  const seller = through(await recover(server, site), shop.owner);
  for (const sale of failed) await shop.send([sale], seller);
  assert.deepEqual(
    await site.db.row('SELECT on_hand, (SELECT count(*) FROM sales) FROM stock_levels'),
    { onHand: 680, count: 320 },
  );
  await assertLedgerHolds(site.db, shop.id);
}

test('killed in a burst of sales, the server loses and doubles none', (t) =>
  burstWith(
    t,
    (server) => server.stop('SIGKILL'),
    (_server, site) => site.start(),
  ));

test('with its database connections dropped in a burst, the server carries on by itself', (t) =>
  burstWith(
    t,
    (_server, db) =>
      db.rows(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
               WHERE datname = current_database() AND usename = user AND application_name <> 'test'`),
    (server) => server,
  ));

test('two processes migrate at once, and keep exact stock under eight tills', async (t) => {
  const site = await newSite(t);
  const servers = await Promise.all([site.start(), site.start()]);
  const { shop, product } = await shopWith(servers[0], 1000);
  const products = [product, await shop.stock(1000), await shop.stock(1000)];
  const sellers = servers.map((server) => through(server, shop.owner));
  const sales = [];

  async function till(_, number) {
    // Opposite orders on the two servers, which would deadlock row-by-row locking.
    const lines = (number % 2 ? products : products.toReversed()).map((each) => lineOf(each, 1));
    for (let i = 0; i < 40; i += 1)
      sales.push(await shop.sell(product, 1, { lines, seller: sellers[number % 2] }));
  }
  async function manager() {
    while (sales.length < 80) await delay(1);
    const at = new Date().toISOString();
    const batch = (mode, row) => ({
      id: randomUUID(),
      shopId: shop.id,
      mode,
      items: products.map(({ id }) => ({ productId: id, ...row })),
    });
    await delay(2);
    await Promise.all([
      sellers[0].api.sendBatch(batch('count', { qty: 500, at })),
      sellers[1].api.sendBatch(batch('receive', { qty: 24 })),
    ]);
    return at;
  }
  const [countedAt] = await Promise.all([manager(), ...Array.from({ length: 8 }, till)]);

  const soldSince = sales.filter((sale) => sale.at > countedAt).length;
  for (const each of products) assert.equal(await shop.onHand(each), 500 + 24 - soldSince);
  await assertLedgerHolds(site.db, shop.id);
});

test('the limit on failed sign-ins holds across processes', async (t) => {
  const site = await newSite(t);
  const servers = await Promise.all([site.start(), site.start()]);
  const { email } = await newUser(servers[0]);
  const signIn = (i) => connectTo(servers[i % 2])().signIn({ email, password: 'a wrong password' });
  for (let i = 0; i < 10; i += 1) await assert.rejects(signIn(i), { status: 401 });
  await assert.rejects(signIn(10), { status: 429 });
});

test('SIGTERM lets a request under way finish', async (t) => {
  const site = await newSite(t);
  const server = await site.start();
  const { shop, product } = await shopWith(server, 5);

  const [sending, stopping] = await site.db.transaction(async (tx) => {
    await tx.rows('SELECT FROM shops FOR UPDATE');
    const waiting = shop.send([shop.saleOf(product, 1)]);
    const blocked =
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
    while (!(await site.db.row(blocked))) await delay(5);
    const stopped = server.stop('SIGTERM');
    while (await fetch(`${server.apiUrl}/health`).catch(() => false)) await delay(100);
    return [waiting, stopped];
  });
  assert.equal((await sending)[0].syncState, 'synced');
  assert.equal(await stopping, 0);
});
