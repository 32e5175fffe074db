/** What happens at a till. The model is told only what the person holding the phone could see. */
import assert from 'node:assert/strict';
import { DAY, MINUTE } from '../support/clock.js';

const canSell = ({ till }) => till.account.may('sell') && till.catalogue.isLoaded();

export async function sell(world, phone) {
  const { dice, model } = world;
  if (!canSell(phone)) return;
  const { account, cart, catalogue } = phone.till;
  const method = dice.pick(['cash', 'card', 'other']);
  const lines = world.products
    .map((id) => ({ id, qty: dice.between(0, 3), price: catalogue.product(id).salePrice }))
    .filter(
      (line) => line.qty > 0 && line.qty <= Math.min(model.shelf(line.id), phone.onHand(line)),
    );
  if (lines.length === 0) return;

  cart.clear();
  for (const line of lines) phone.fillCart(line, line.qty);
  cart.setPayment(method);
  const userId = account.user().id;
  await new Promise(setImmediate);
  const receipt = await cart.complete().catch(() => undefined);
  await world.settle(phone);

  // With no receipt, the seller looks at My sales to see whether it went through.
  const sale =
    receipt ??
    phone.till.queue.all().find(({ id }) => !world.receipts.some((shown) => shown.id === id));
  if (!sale) return void world.note('sales that could not be saved');
  assert.deepEqual(phone.till.cart.current().lines, [], 'a sold cart came back');
  world.note('sales');
  world.receipts.push({ id: sale.id, phone, userId, at: world.server.clock.now() });
  for (const { id, qty, price } of lines) {
    model.events.push({
      id: sale.id,
      phone,
      product: id,
      change: -qty,
      method,
      money: qty * price,
    });
  }
}

export async function voidLast(world, phone) {
  const sale =
    canSell(phone) &&
    world.receipts.findLast(
      (shown) => shown.phone === phone && shown.userId === phone.till.account.user().id,
    );
  if (!sale || sale.isVoided || !phone.till.queue.get(sale.id)) return;
  if (world.server.clock.now() - sale.at > 10 * MINUTE) {
    return assert.rejects(phone.till.sales.voidSale(sale.id), /10 minutes/);
  }

  const wasTold = await phone.till.sales.voidSale(sale.id).then(
    () => true,
    () => false,
  );
  await world.settle(phone);
  sale.isVoided = wasTold || Boolean(phone.till.queue.get(sale.id)?.void);
  if (!sale.isVoided) return;
  world.note('voids');
  for (const event of world.model.events.filter(({ id }) => id === sale.id)) {
    world.model.events.push({
      ...event,
      id: `void ${sale.id}`,
      change: -event.change,
      money: -event.money,
    });
  }
}

export const sync = (_world, phone) => phone.sync();

/** Sells or voids between a sync's request and its reply. */
export async function actDuringSync(world, phone) {
  let callsToWait = world.dice.between(0, 3);
  phone.meanwhile = async () => {
    if (callsToWait-- !== 0 || !phone.isAlive()) return;
    await world.dice.pick([sell, sell, voidLast])(world, phone);
  };
  await phone.sync();
  phone.meanwhile = undefined;
}

export function changeSignal({ dice }, phone) {
  phone.isOffline = dice.chance(0.45);
  phone.isFull = dice.chance(0.1);
}

export const restart = (_world, phone) => phone.kill();

export function handOver(world, phone) {
  if (!phone.isOffline) return world.signIn(phone, world.dice.pick(world.people));
}

/** The phone syncs straight after, since nothing can correct a clock that is changed offline. */
export function skewClock(world, phone) {
  if (!canSell(phone)) return undefined;
  world.note('clock changes');
  phone.clockError = world.dice.between(-DAY, DAY);
  return world.calmly(() =>
    world.signIn(
      phone,
      world.people.find(({ id }) => id === phone.till.account.user().id),
    ),
  );
}

export function expireSessions(world) {
  world.note('expired sessions');
  return world.server.db.rows(
    "UPDATE sessions SET last_used_at = '2000-01-01' WHERE user_id = $1",
    [world.dice.pick(world.people).id],
  );
}

export async function revokeSalesman(world) {
  if (world.dice.chance(0.3)) await world.shop.owner.api.revoke(world.people[2].membershipId);
}

export const deliverLateRequest = (world) => world.lateRequests.shift()?.();
