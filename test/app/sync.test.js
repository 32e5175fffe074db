import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';
import { BackendError } from '../../app/src/services/BackendError.js';
import { createSync } from '../../app/src/services/sync.js';
import { createMemoryBackend } from '../support/memoryBackend.js';
import { newPhone } from '../support/phone.js';
import { newShop, shopWith } from '../support/shop.js';
import { useServer } from '../support/useServer.js';

const server = await useServer();

test('with nothing new, a round moves under 2 KB and rewrites no cached product', async () => {
  const { shop, product } = await shopWith(server, 12);
  for (let i = 0; i < 100; i += 1) await shop.stock(1);
  for (let i = 0; i < 10; i += 1) await newShop(server, { owner: shop.owner, name: `Shop ${i}` });
  const phone = await newPhone(server, shop.owner);
  await phone.restart();

  let bytes = 0;
  const written = [];
  phone.disk.beforeWrite = (key) => key.includes('cache:') && written.push(key);
  phone.network = async (url, init) => {
    const response = await fetch(url, init);
    bytes += (init.body?.length ?? 0) + (await response.clone().arrayBuffer()).byteLength;
    return response;
  };
  await phone.sync();
  assert.ok(bytes > 0 && bytes < 300, `${bytes} bytes`);
  assert.deepEqual(written, []);

  await shop.sell(product, 1);
  await phone.sync();
  assert.equal(written.length, 2, 'one bucket and the manifest');
});

test('a sale made while a slow sync is under way stays pending, and goes with the next', async () => {
  const backend = createMemoryBackend();
  const { shop, product } = await shopWith(backend, 12);
  const phone = await newPhone(backend, shop.owner);
  await phone.sell(product, 1);
  backend.mode = 'slow';
  const slowRound = phone.sync();
  await settle();
  await phone.sell(product, 2);
  assert.deepEqual([phone.till.sales.pendingCount(), phone.onHand(product)], [2, 9]);

  await Promise.all([slowRound, phone.sync()]);
  assert.deepEqual(
    [phone.till.sales.pendingCount(), phone.onHand(product), await shop.onHand(product)],
    [0, 9, 9],
  );
});

test('a refusing backend’s 403 marks the sale rejected', async () => {
  const backend = createMemoryBackend();
  const { shop, product } = await shopWith(backend, 12);
  const phone = await newPhone(backend, shop.owner);
  const { id } = await phone.sell(product, 1);
  backend.mode = 'refusing';
  await phone.sync();
  assert.deepEqual(
    phone.till.sales.unseenRefusals().map((sale) => sale.id),
    [id],
  );
});

test('it syncs every 15 seconds in the foreground, backs off while failing and wakes on news', async (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  let [second, isOffline, phone] = [0, false];
  const rounds = [];
  const sync = createSync(
    async () => {
      rounds.push(second);
      if (isOffline) throw BackendError.offline();
    },
    () => {},
  );
  const stop = sync.start((events) => (phone = events) && (() => {}));

  const script = {
    20: () => (isOffline = true),
    170() {
      isOffline = false;
      phone.onConnection(true);
    },
    190: () => phone.onForeground(false),
    300: () => phone.onForeground(true),
    303: sync.request,
    310: stop,
  };
  for (; second < 400; second += 1) {
    t.mock.timers.tick(second && 1000);
    script[second]?.();
    t.mock.timers.tick(0);
    await settle();
  }
  assert.deepEqual(rounds, [0, 15, 30, 35, 45, 65, 105, 165, 170, 185, 300, 304]);
});
