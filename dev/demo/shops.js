/** Two demo shops, written through the server's own services so that every rule holds. */
import { randomUUID } from 'node:crypto';
import { openDatabase } from '../../server/config/database.js';
import { migrate } from '../../server/config/migrate.js';
import { proveAddress } from '../../server/services/accounts/addressProof.js';
import { createThrottles } from '../../server/services/accounts/throttles.js';
import { signUp } from '../../server/services/accounts/users.js';
import { inviteStaff } from '../../server/services/invites.js';
import { addProduct } from '../../server/services/products.js';
import { recordSales } from '../../server/services/sales.js';
import { addShop } from '../../server/services/shops.js';
import { confirmBatch } from '../../server/services/stock/batches.js';
import { convertToTimeZone } from '../../server/services/time.js';
import { createDice } from '../dice.js';
import { DEMO_LOGINS, DEMO_PASSWORD } from './logins.js';
import { DEMO_PRODUCTS } from './products.js';

const WEEKS = 6;
const TIMEZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone;

export async function fillIfEmpty(databaseUrl) {
  await migrate(databaseUrl, console);
  const database = openDatabase(databaseUrl, console);
  // One transaction around them all, so that Ctrl-C cannot leave half a demo.
  const filling = database.transaction(async (tx) => {
    if (await tx.row('SELECT FROM users LIMIT 1')) return;
    const db = { ...tx, transaction: (work) => work(tx) };
    const throttles = createThrottles(database.pool);
    await fill({ db, throttles, now: () => new Date(), mailer: { send: () => {} }, log: console });
  });
  await filling.finally(database.close);
}

async function fill(deps) {
  const people = [];
  for (const login of DEMO_LOGINS) {
    const { user } = await signUp(deps, { ...login, password: DEMO_PASSWORD }, 'demo');
    await proveAddress(deps.db, login.email);
    people.push({ ...login, id: user.id });
  }

  const [owner, manager, salesman] = people;
  for (const [name, staff] of Object.entries({
    North: [manager, salesman],
    Riverside: [manager],
  })) {
    const shop = await addShop(deps, owner.id, { name, currency: 'USD', timezone: TIMEZONE });
    for (const { email, role } of staff)
      await inviteStaff(deps, owner.id, { email, role, shopIds: [shop.id] });
    const actorOf = (person) => ({ shopId: shop.id, userId: person.id });
    await trade(deps, createDice(name.length), {
      manager: actorOf(manager),
      seller: actorOf(staff.at(-1)),
    });
  }
}

async function trade(deps, dice, { manager, seller }) {
  const products = [];
  for (const fields of DEMO_PRODUCTS) products.push(await addProduct(deps, manager, fields));

  for (let weeksAgo = WEEKS - 1; weeksAgo >= 0; weeksAgo -= 1) {
    const days = [6, 5, 4, 3, 2, 1, 0].map((back) =>
      convertToTimeZone(deps.now(), TIMEZONE).subtract({ days: 7 * weeksAgo + back }),
    );
    const salesByDay = days.map((day) => salesOn(day, products, dice));
    const lines = salesByDay.flat().flatMap((sale) => sale.lines);

    // Each delivery covers its week's sales, and the first also brings what is left today.
    const at = days[0].withPlainTime('08:30').toInstant().toString();
    const items = products.map((product, i) => {
      const sold = lines.reduce(
        (sum, line) => sum + (line.productId === product.id ? line.qty : 0),
        0,
      );
      return {
        productId: product.id,
        at,
        qty: sold + (weeksAgo === WEEKS - 1 ? leftToday(product, i, dice) : 0),
      };
    });
    const note = `Valley Wholesale, invoice ${4476 - weeksAgo}`;
    await confirmBatch(deps, manager, {
      id: randomUUID(),
      mode: 'receive',
      note,
      items: items.filter((item) => item.qty > 0),
    });
    for (const sales of salesByDay)
      await recordSales(deps, seller, { deviceId: 'demo till', sales });
  }
}

function leftToday({ reorderLevel }, i, dice) {
  if (i % 23 === 7) return 0;
  return i % 8 === 4
    ? dice.between(1, reorderLevel - 1)
    : dice.between(reorderLevel, 6 * reorderLevel);
}

function salesOn(day, products, dice) {
  const closing = Math.min(day.withPlainTime('22:00').epochMilliseconds, Date.now());
  const usualOpening = day.withPlainTime('10:00').epochMilliseconds;
  const opening = usualOpening < closing ? usualOpening : day.startOfDay().epochMilliseconds;
  const isBusy = [5, 6].includes(day.dayOfWeek);

  return Array.from({ length: isBusy ? dice.between(45, 70) : dice.between(20, 40) }, () => {
    const basket = new Set(
      Array.from({ length: dice.pick([1, 1, 1, 2, 2, 3]) }, () => dice.pick(products)),
    );
    return {
      id: randomUUID(),
      at: new Date(dice.between(opening, closing)).toISOString(),
      paymentMethod: dice.chance(0.04) ? 'other' : dice.pick(['cash', 'card', 'card']),
      lines: [...basket].map(({ id, category, salePrice }) => ({
        productId: id,
        qty: dice.pick(category === 'beer' ? [1, 2, 4, 6, 6] : [1, 1, 1, 2]),
        unitPrice: salePrice,
      })),
    };
  }).sort((a, b) => a.at.localeCompare(b.at));
}
