/**
 * Drives the app's real queue and sync on three phones against the real server, with faults.
 * SIM_RUNS sets how many histories to run, and SIM_SEED the first one's seed.
 */
import { test } from 'node:test';
import { useServer } from '../support/useServer.js';
import { checkFinalState, checkShownStock, readRefusals } from './checks.js';
import * as stock from './stockActions.js';
import * as till from './tillActions.js';
import { createWorld } from './world.js';

const { SIM_RUNS = 25, SIM_SEED = 1 } = process.env;
const STEPS = 100;

const ACTIONS = [
  [14, till.sell],
  [4, till.voidLast],
  [7, till.sync],
  [3, till.actDuringSync],
  [4, till.changeSignal],
  [2, till.restart],
  [3, till.handOver],
  [1, till.skewClock],
  [1, till.expireSessions],
  [1, till.revokeSalesman],
  [1, till.deliverLateRequest],
  [2, stock.breakBottle],
  [4, stock.count],
  [3, stock.receive],
  [4, stock.confirmCount],
  [3, stock.confirmDelivery],
  [2, stock.changePrice],
].flatMap(([weight, action]) => Array(weight).fill(action));

const server = await useServer();

async function play(world) {
  world.isFaulty = true;
  for (let step = 0; step < STEPS; step += 1) {
    // Odd lengths, so that no void falls on the very edge of its 10 minutes.
    server.clock.advance(7001 * world.dice.between(1, 12));
    const phone = world.dice.pick(world.phones);
    await world.dice.pick(ACTIONS)(world, phone);
    await world.settle(phone);
    readRefusals(world, phone);
    checkShownStock(world, phone);
  }
  world.isFaulty = false;
}

/** With the faults over, everyone finishes what they left on each phone, in a random order. */
async function drain(world) {
  const { dice, people, phones, model } = world;
  const visit = async (phone, userId) => {
    server.clock.advance(1000);
    await world.signIn(
      phone,
      people.find(({ id }) => id === userId),
    );
  };
  const shuffled = (list) =>
    list
      .map((item) => [dice.between(0, 1e9), item])
      .sort(([a], [b]) => a - b)
      .map(([, item]) => item);
  const confirmations = (mode) =>
    model.events.flatMap(({ draft }) => (draft?.mode === mode ? draft : []));
  const queues = phones.flatMap((phone) =>
    [...new Set(phone.till.queue.all().map((sale) => sale.userId))].map((userId) => ({
      phone,
      userId,
    })),
  );

  for (const { phone, userId, mode } of [
    ...shuffled([...queues, ...confirmations('count')]),
    ...confirmations('receive'),
  ]) {
    await visit(phone, userId);
    if (mode) await stock.confirm(world, phone, mode);
    readRefusals(world, phone);
  }
  for (const arrive of world.lateRequests) await arrive();
  for (const phone of phones) {
    await phone.sync();
    if (!phone.till.account.shop()) await visit(phone, people[0].id);
  }
}

test(`${SIM_RUNS} faulty histories end with the shelf’s stock and the drawer’s revenue`, async (t) => {
  const tally = {};
  server.clock.freeze();
  for (let seed = Number(SIM_SEED); seed < Number(SIM_SEED) + Number(SIM_RUNS); seed += 1) {
    server.clock.set('2027-03-10T08:00Z');
    try {
      const world = await createWorld(server, seed, tally);
      await play(world);
      await drain(world);
      await checkFinalState(world);
    } catch (cause) {
      throw new Error(`Failed with SIM_SEED=${seed}: ${cause.message}`, { cause });
    }
  }
  t.diagnostic(JSON.stringify(tally));
});
