import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMemoryBackend } from '../support/memoryBackend.js';
import { newPhone } from '../support/phone.js';
import { shopWith } from '../support/shop.js';

const backend = createMemoryBackend();

test('a line over stock, or outside 1 to 999, stops the sale', async () => {
  const { shop, product } = await shopWith(backend, 2000);
  const phone = await newPhone(backend, shop.owner);
  phone.fillCart(product, 1);
  for (const [text, message] of [
    ['2001', /Only 2000 in stock/],
    ['1000', /1 to 999/],
    ['0', /1 to 999/],
    ['', /1 to 999/],
    ['1.5', /1 to 999/],
  ]) {
    phone.till.cart.setQty(product.id, text);
    await assert.rejects(phone.till.cart.complete(), message);
  }
  assert.deepEqual(phone.till.queue.all(), []);
});

test('the cart stops at the 200 lines that the server takes', async () => {
  const { shop, product } = await shopWith(backend, 1);
  const others = await Promise.all(Array.from({ length: 200 }, () => shop.stock(1)));
  const phone = await newPhone(backend, shop.owner);
  for (const other of others) phone.fillCart(other, 1);
  assert.match(phone.till.cart.addOne(product.id), /at most 200/);
  await phone.till.cart.complete();
  await phone.sync();
  assert.equal(await shop.onHand(others[199]), 0);
});
