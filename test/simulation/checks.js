import assert from 'node:assert/strict';
import { assertLedgerHolds } from '../support/ledgerChecks.js';

/** Notes what a phone is showing as rejected. */
export function readRefusals(world, { till }) {
  for (const sale of till.queue.all()) {
    if (sale.syncState === 'rejected') world.refused.add(sale.id).add(`void ${sale.id}`);
    if (sale.void?.syncState === 'rejected') world.refused.add(`void ${sale.id}`);
  }
}

/** A phone shows its own sales, once each, on top of the server as it stood at one of its fetches. */
export function checkShownStock(world, phone) {
  if (!phone.till.catalogue.isLoaded()) return;
  const isOwn = (event) => event.phone === phone && !world.refused.has(event.id);
  for (const id of world.products) {
    const possible = phone.views.map((view) =>
      world.model.books(id, (event) => view.has(event.id) || isOwn(event)),
    );
    assert.ok(
      possible.includes(phone.onHand({ id })),
      `a phone shows ${phone.onHand({ id })}, not one of ${possible}`,
    );
  }
}

/** The four statements of docs/stock-and-sync.md, once everything has been sent. */
export async function checkFinalState(world) {
  const { model, shop, server } = world;
  await assertLedgerHolds(server.db, shop.id);

  const isKnown = (event) => event.id !== 'breakage' && !world.refused.has(event.id);
  assert.deepEqual(
    await world.recordedIds(),
    new Set(model.events.filter(isKnown).map((event) => event.id)),
    'what is on record is not what was shown',
  );
  const sellers = await server.db.rows('SELECT id, user_id FROM sales WHERE shop_id = $1', [
    shop.id,
  ]);
  for (const { id, userId } of sellers)
    assert.equal(userId, world.receipts.find((sale) => sale.id === id).userId);
  for (const { id, userId } of world.receipts) {
    const wasRefused = world.refused.has(id) || world.refused.has(`void ${id}`);
    assert.ok(
      !wasRefused || userId === world.people[2].id,
      'a sale or void was rejected without cause',
    );
  }

  assert.deepEqual(
    (await shop.report()).payments,
    model.drawer(isKnown),
    'revenue is not the drawer',
  );
  for (const id of world.products) {
    const shown = [await shop.onHand({ id }), ...world.phones.map((phone) => phone.onHand({ id }))];
    assert.deepEqual(shown, Array(4).fill(model.books(id, isKnown)), 'stock is not the shelf');
  }
}
