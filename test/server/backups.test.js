import assert from 'node:assert/strict';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { gunzipSync, gzipSync } from 'node:zlib';
import { runJobs } from '../../server/jobs/schedule.js';
import { assertHas } from '../support/assertHas.js';
import { DAY, HOUR, MINUTE } from '../support/clock.js';
import { assertLedgerHolds } from '../support/ledgerChecks.js';
import { losesReplies, newPhone, noSignal } from '../support/phone.js';
import { newShop, shopWith } from '../support/shop.js';
import { useServer } from '../support/useServer.js';

const server = await useServer();
const { backupDir } = server.deps.settings;
const fileOf = (backup) => join(backupDir, `${backup.shopId}.${backup.id}.jsonl.gz`);
const filesOf = async (shop) =>
  (await readdir(backupDir)).filter((name) => name.startsWith(shop.id));
const backupsOf = async (shop) => (await shop.owner.api.fetchBackups(shop.id)).backups;

async function backedUpShop() {
  const { shop, product } = await shopWith(server, 12);
  await shop.sell(product, 2);
  return { shop, product, api: shop.owner.api, backup: await shop.owner.api.backUp(shop.id) };
}

test('one backup a night at 03:00 shop time, made up after downtime and kept 30 days', async () => {
  server.clock.set('2027-03-10T12:00+09:00');
  const shop = await newShop(server, { timezone: 'Asia/Tokyo' });
  const counts = [];
  for (const time of [
    '03-10T12:00',
    '03-11T02:50',
    '03-11T03:00',
    '03-11T23:00',
    '03-20T15:00',
    '04-10T02:00',
  ]) {
    server.clock.set(`2027-${time}+09:00`);
    await Promise.all([runJobs(server.deps), runJobs(server.deps)]);
    counts.push((await backupsOf(shop)).length);
  }
  assert.deepEqual(counts, [1, 1, 2, 2, 3, 3]);
  assert.equal((await filesOf(shop)).length, 3);
});

test('a backup that cannot be written shows as failed, and is tried again in an hour', async () => {
  server.clock.set('2027-03-10T12:00Z');
  const { shop, api, backup } = await backedUpShop();
  await runJobs({ ...server.deps, settings: { backupDir: fileOf(backup) } });
  const [failed] = await backupsOf(shop);
  assert.equal(failed.status, 'failed');
  await assert.rejects(api.restore(failed.id, 'North'), { status: 409 });

  server.clock.advance(HOUR);
  await runJobs(server.deps);
  assertHas((await backupsOf(shop))[0], { status: 'ok', reason: 'nightly' });
});

test('the preview lists what the snapshot lacks, older sales that synced later too', async () => {
  const { shop, product, api, backup } = await backedUpShop();
  const late = await shop.sell(product, 1, { at: server.clock.iso(-DAY) });
  await shop.receive(product, 5);
  const preview = await api.restore(backup.id);
  assertHas(preview, { applied: false, laterDeliveries: 1, laterCounts: 0 });
  assert.deepEqual(
    preview.laterSales.map((sale) => sale.id),
    [late.id],
  );

  await assert.rejects(api.restore(backup.id, 'South'), { status: 400 });
  assert.equal(await shop.onHand(product), 14);
});

test('a restore reaches phones, lets their queued sales sync, and touches nothing else', async () => {
  const { shop, product, api, backup } = await backedUpShop();
  const neighbour = await shopWith(server, 7, {}, { owner: shop.owner, name: 'South' });
  await api.changeProduct(product.id, { salePrice: 1500, costPrice: 900 });
  const added = await shop.stock(6, { brand: 'Added' });
  await shop.count(product, 4);
  const phone = await newPhone(server, await shop.hire('salesman'));
  phone.network = noSignal;
  await phone.sell(product, 1);

  assert.equal((await api.restore(backup.id, ' north ')).applied, true);
  await phone.reconnect();
  assert.deepEqual([phone.onHand(product), phone.onHand(added)], [9, 0]);
  assert.deepEqual(
    phone.till.catalogue.active().map((each) => each.salePrice),
    [1000],
  );
  await shop.sell(product, 1);
  assertHas(await shop.report(), { revenue: 2000 + 1500 + 1000, grossMargin: 800 + 600 + 400 });
  assert.equal(await neighbour.shop.onHand(neighbour.product), 7);
  await assertLedgerHolds(server.db, shop.id);
});

test('a restore can be undone with the snapshot taken before it', async () => {
  const { shop, product, api, backup } = await backedUpShop();
  await api.sendVoid((await shop.sell(product, 3)).id);
  await shop.count(product, 8);
  const state = async () => [
    (await api.fetchMovements(product.id)).movements,
    await shop.report(),
    (await shop.level(product)).lastCountedAt,
  ];
  const before = await state();

  await api.restore(backup.id, 'North');
  const [safety] = await backupsOf(shop);
  await api.restore(safety.id, 'North');
  assert.deepEqual(await state(), before);
});

test('a snapshot taken while tills are selling is consistent', async () => {
  const { shop, product, api } = await backedUpShop();
  const selling = Promise.all(Array.from({ length: 12 }, () => shop.sell(product, 1)));
  const backup = await api.backUp(shop.id);
  await selling;
  await api.restore(backup.id, 'North');
  await assertLedgerHolds(server.db, shop.id);
  assert.equal(await shop.onHand(product), 12 - (await shop.report()).units);
});

async function voidSaleAfterBackup() {
  const { shop, product } = await shopWith(server, 12);
  const { api } = shop.owner;
  const sale = await shop.sell(product, 3);
  const backup = await api.backUp(shop.id);
  await api.sendVoid(sale.id);
  return { shop, product, api, backup };
}

test('the preview counts voids made after the snapshot', async () => {
  const { api, backup } = await voidSaleAfterBackup();

  assertHas(await api.restore(backup.id), { laterSales: [], laterVoids: 1 });
});

test('a restore reverts a void made after the snapshot', async () => {
  const { shop, product, api, backup } = await voidSaleAfterBackup();

  await api.restore(backup.id, 'North');

  assert.equal(await shop.onHand(product), 9);
  assert.equal((await shop.report()).revenue, 3000);
});

test('a restore is refused if it would remove more sales than were previewed', async () => {
  const { shop, product, api, backup } = await backedUpShop();
  const { laterSales } = await api.restore(backup.id);
  await shop.sell(product, 1);

  await assert.rejects(api.restore(backup.id, 'North', laterSales.length), { code: 'more_sales' });
  assert.equal(await shop.onHand(product), 9);
});

test('restoring snapshots in any order reproduces each one’s movements', async () => {
  const { shop, product, api } = await backedUpShop();
  const fetchMovements = async () => (await api.fetchMovements(product.id)).movements;
  const sendLateSale = () => shop.sell(product, 1, { at: server.clock.iso(-MINUTE) });
  const takeSnapshot = async () => ({
    backup: await api.backUp(shop.id),
    movements: await fetchMovements(),
  });

  await shop.count(product, 8);
  const afterCount = await takeSnapshot();
  const lateSale = await sendLateSale();
  const afterLateSale = await takeSnapshot();
  await api.sendVoid(lateSale.id);
  const afterVoid = await takeSnapshot();
  await sendLateSale();
  await shop.receive(product, 6);
  const afterDelivery = await takeSnapshot();

  for (const snapshot of [afterCount, afterDelivery, afterLateSale, afterVoid]) {
    await api.restore(snapshot.backup.id, 'North');
    assert.deepEqual(await fetchMovements(), snapshot.movements);
    await assertLedgerHolds(server.db, shop.id);
  }
});

test('a pending sale that a restore deleted is subtracted from shown stock again', async () => {
  const { shop, product, api, backup } = await backedUpShop();
  const phone = await newPhone(server, await shop.hire('salesman'));
  phone.network = losesReplies('/sales');
  await phone.sell(product, 3);
  await phone.sync();
  await phone.signIn(shop.owner);

  await api.restore(backup.id, 'North');
  await phone.sync();

  assert.equal(phone.onHand(product), 7);
});

const rewritten = (change) => (bytes) => gzipSync(change(gunzipSync(bytes).toString()));

for (const [damage, status, spoil] of [
  ['is missing', 409, () => null],
  ['is cut short', 409, (bytes) => bytes.subarray(0, -20)],
  ['has a flipped bit', 409, (bytes) => bytes.map((byte, i) => (i === 300 ? byte ^ 1 : byte))],
  ['lacks its last line', 409, rewritten((text) => text.replace('{"end":true}\n', ''))],
  [
    'is of an unknown format version',
    409,
    rewritten((text) => text.replace('"version":1', '"version":99')),
  ],
  [
    'names an unknown table',
    409,
    rewritten((text) => text.replace('"table":"stock_levels"', '"table":"memberships"')),
  ],
  ['fails midway', 500, rewritten((text) => text.replace('"on_hand":10', '"on_hand":-1'))],
]) {
  test(`restoring a file that ${damage} changes nothing`, async () => {
    const { shop, product, api, backup } = await backedUpShop();
    await shop.sell(product, 3);
    const spoiled = spoil(await readFile(fileOf(backup)));
    await (spoiled ? writeFile(fileOf(backup), spoiled) : rm(fileOf(backup)));

    await assert.rejects(api.restore(backup.id, 'North'), { status });
    assert.deepEqual([await shop.onHand(product), (await shop.report()).revenue], [7, 5000]);
    assert.equal((await backupsOf(shop)).length, 1);
    assert.equal((await filesOf(shop)).length, spoiled ? 1 : 0);
  });
}
