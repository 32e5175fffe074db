/** One shop on the real server, with four people and three phones. */
import { startSession } from '../../server/services/accounts/sessions.js';
import { createDice } from '../../dev/dice.js';
import { DAY } from '../support/clock.js';
import { newPhone } from '../support/phone.js';
import { connectTo, newEmail, newShop } from '../support/shop.js';
import { injectFaults } from './faults.js';
import { createModel } from './model.js';

export async function createWorld(server, seed, tally) {
  const { db } = server;
  const dice = createDice(seed);
  const tokenFor = (user) => startSession(db, user.id, server.deps.now());
  // Straight into the database, since hashing passwords would take most of the run.
  const addUser = () =>
    db.row(
      "INSERT INTO users (email, display_name, password_hash, email_proven, created_at) VALUES ($1, 'Sim', '', true, now()) RETURNING id, email, display_name",
      [newEmail()],
    );

  const owner = await addUser();
  const shop = await newShop(server, {
    owner: { ...owner, api: connectTo(server)(await tokenFor(owner)) },
  });
  const people = [];
  for (const role of ['manager', 'manager', 'salesman', 'salesman']) {
    const user = await addUser();
    const { memberships } = await shop.owner.api.invite({
      email: user.email,
      role,
      shopIds: [shop.id],
    });
    people.push({ ...user, role, membershipId: memberships[0].id });
  }

  const model = createModel();
  const products = [];
  for (const name of ['A', 'B', 'C']) {
    const opening = dice.between(5, 40);
    const { id } = await shop.stock(opening, { name, salePrice: dice.between(100, 5000) });
    model.events.push({ id, product: id, change: opening });
    products.push(id);
  }

  const world = {
    server,
    dice,
    shop,
    people,
    products,
    model,
    phones: [],
    lateRequests: [],
    /** Sales that a seller was shown, in order, and the ids of those then shown as rejected. */
    receipts: [],
    refused: new Set(),
    isFaulty: false,
    note: (name) => (tally[name] = (tally[name] ?? 0) + 1),

    async recordedIds() {
      const rows = await db.rows(
        `SELECT id::text FROM sales WHERE shop_id = $1
         UNION ALL SELECT 'void ' || id FROM sales WHERE shop_id = $1 AND status = 'voided'
         UNION ALL SELECT id::text FROM stock_batches WHERE shop_id = $1`,
        [shop.id],
      );
      return new Set(rows.map((row) => row.id));
    },

    async signIn(phone, user) {
      if (phone.till.account.user()) await phone.till.account.signOut();
      await phone.till.signIn(async () => ({ token: await tokenFor(user), user }));
    },

    async calmly(work) {
      const { isFaulty } = world;
      world.isFaulty = false;
      await work();
      world.isFaulty = isFaulty;
    },

    /** Lets background writes end, and opens the app again if it was killed. */
    async settle(phone) {
      await new Promise(setImmediate);
      await world.calmly(async () => {
        if (!phone.isAlive()) await phone.restart();
        await phone.till.drafts.flush();
      });
    },
  };

  for (const person of people.slice(0, 3)) {
    const phone = Object.assign(await newPhone(server), {
      views: [],
      clockError: dice.between(-DAY, DAY),
    });
    injectFaults(world, phone);
    await world.signIn(phone, person);
    world.phones.push(phone);
  }
  return world;
}
