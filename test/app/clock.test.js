/** A changed device clock or a slow response must not reorder sales and counts. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE } from '../support/clock.js';
import { newPhone, noSignal } from '../support/phone.js';
import { shopWith } from '../support/shop.js';
import { useServer } from '../support/useServer.js';

const server = await useServer();

async function createSignedInPhone(onHand) {
  const { shop, product } = await shopWith(server, onHand);
  return { shop, product, phone: await newPhone(server, shop.owner) };
}

async function restartAfterDelay(phone, delayMs) {
  await phone.till.drafts.flush();
  server.clock.advance(delayMs);
  await phone.restart();
}

test('a slow response does not set the clock back', async () => {
  const { shop, product, phone } = await createSignedInPhone(20);
  phone.network = (url, init) => fetch(url, init).finally(() => server.clock.advance(HOUR));
  await phone.sync();

  await shop.count(product, 20);
  server.clock.advance(3000);
  await phone.sell(product, 3);
  await phone.reconnect();

  assert.equal(await shop.onHand(product), 17);
});

for (const [direction, clockError] of Object.entries({ forward: DAY, back: -DAY })) {
  test(`sales and a count keep their order when the clock is set ${direction} offline`, async () => {
    const { shop, product, phone } = await createSignedInPhone(9);
    phone.network = noSignal;
    phone.clockError = clockError;

    await phone.sell(product, 1);
    await restartAfterDelay(phone, MINUTE);
    phone.type('count', product, 7);
    await restartAfterDelay(phone, MINUTE);
    await phone.sell(product, 2);
    await restartAfterDelay(phone, MINUTE);
    await phone.reconnect();
    await phone.till.batchDraft('count').confirm();

    assert.equal(await shop.onHand(product), 5);
  });
}

test('the void window expires although the clock was set back offline', async () => {
  const { product, phone } = await createSignedInPhone(9);
  phone.network = noSignal;
  phone.clockError = -DAY;

  const sale = await phone.sell(product, 1);
  await restartAfterDelay(phone, 11 * MINUTE);

  await assert.rejects(phone.till.sales.voidSale(sale.id), /within 10 minutes/);
});
