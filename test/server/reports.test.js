import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertHas } from '../support/assertHas.js';
import { MINUTE } from '../support/clock.js';
import { pdfPages } from '../support/pdfText.js';
import { newShop, shopWith } from '../support/shop.js';
import { useServer } from '../support/useServer.js';

const server = await useServer();

/** A shop with one sale of each amount, at each time. */
async function shopWithSales(timezone, amounts) {
  server.clock.set('2027-01-02T12:00Z');
  const { shop, product } = await shopWith(server, 0, { salePrice: 500 }, { timezone });
  await shop.send(
    Object.entries(amounts).map(([time, amount]) =>
      shop.saleOf(product, amount / 500, { at: new Date(time).toISOString() }),
    ),
  );
  return shop;
}

const revenues = (shop, periods) =>
  Promise.all(periods.map(async (period) => (await shop.report(period)).revenue));

test('Year end: a sale belongs to the day it was made, not the day it synced', async () => {
  const shop = await shopWithSales('UTC', { '2026-12-31T22:00Z': 2500 });
  assert.deepEqual(await revenues(shop, ['2026-12', '2027-01']), [2500, 0]);
});

test('Evening sale: days turn at the shop’s midnight', async () => {
  const shop = await shopWithSales('America/Costa_Rica', { '2026-02-01T05:30Z': 1000 });
  assert.deepEqual(await revenues(shop, ['2026-01-31', '2026-02-01', '2026-02']), [1000, 0, 0]);
  assert.deepEqual((await shop.report('2026-01')).days.at(-1), {
    date: '2026-01-31',
    revenue: 1000,
  });
});

test('Skipped midnight: the day starts when the clocks jump', async () => {
  const shop = await shopWithSales('America/Santiago', {
    '2026-09-06T03:59Z': 1000,
    '2026-09-06T04:00Z': 2000,
  });
  assert.deepEqual(await revenues(shop, ['2026-09-05', '2026-09-06']), [1000, 2000]);
});

test('where midnight comes twice, the day starts at the first', async () => {
  const shop = await shopWithSales('America/Havana', { '2026-11-01T04:30Z': 1000 });
  assertHas(await shop.report('2026-11-01'), {
    revenue: 1000,
    from: '2026-11-01T04:00:00.000Z',
    to: '2026-11-02T05:00:00.000Z',
  });
});

test('the daily figures, with brands grouped whatever their case and archived products kept', async () => {
  const shop = await newShop(server);
  const brut = await shop.stock(9, { brand: 'Moët', salePrice: 1001, costPrice: 700 });
  const rose = await shop.stock(9, { brand: ' MOËT ', salePrice: 1001, costPrice: 1100 });
  await shop.sell(brut, 2);
  await shop.sell(rose, 1, { paymentMethod: 'card' });
  await shop.owner.api.changeProduct(rose.id, { archived: true });

  assertHas(await shop.report(), {
    revenue: 3003,
    units: 3,
    transactionCount: 2,
    averageSale: 1502,
    grossMargin: 503,
    payments: { cash: 2002, card: 1001, other: 0 },
    brands: [{ brand: 'Moët', units: 3, revenue: 3003 }],
  });
});

test('the monthly report ranks ten products each way, and lists every day', async () => {
  server.clock.set('2028-02-10T12:00Z');
  const shop = await newShop(server);
  for (let qty = 1; qty <= 12; qty += 1) {
    await shop.sell(
      await shop.stock(qty, { name: String(qty), salePrice: qty === 1 ? 9000 : 100 }),
      qty,
    );
  }
  const { topByUnits, topByRevenue, days } = await shop.report('2028-02');
  assert.equal(topByUnits.map((top) => top.name).join(), '12,11,10,9,8,7,6,5,4,3');
  assert.equal(topByRevenue.map((top) => top.name).join(), '1,12,11,10,9,8,7,6,5,4');
  assert.deepEqual([days.length, days[9].revenue, days[10].revenue], [29, 16700, 0]);
});

test('all shops: those the caller is super admin of, never adding currencies', async () => {
  const employer = await newShop(server, { name: 'Not mine' });
  const owner = await employer.hire('manager');
  for (const [name, currency, qty] of [
    ['A', 'USD', 1],
    ['B', 'USD', 2],
    ['C', 'EUR', 4],
  ]) {
    const { shop, product } = await shopWith(server, 9, {}, { owner, name, currency });
    await shop.sell(product, qty);
  }
  const request = { kind: 'monthly', period: server.clock.iso().slice(0, 7), shop: 'all' };
  const { shops, totals } = await owner.api.fetchFigures(request);
  assert.equal(shops.map((shop) => shop.name).join(), 'A,B,C');
  assert.deepEqual(
    totals.map((total) => [total.currency, total.revenue, total.topByUnits[0].units]),
    [
      ['USD', 3000, 3],
      ['EUR', 4000, 4],
    ],
  );

  const [text] = await pdfPages((await owner.api.exportPdf(request)).fileUri);
  assert.match(
    text,
    /A B C Total USD Total EUR\nTotal revenue \$10.00 \$20.00 €40.00 \$30.00 €40.00/,
  );
});

test('a PDF prints accents and currency signs, and runs its table over pages', async () => {
  server.clock.set('2027-03-10T10:00Z');
  const shop = await newShop(server, { name: 'Şişli <b>Водка</b> ../"x"', currency: 'INR' });
  for (let i = 10; i < 80; i += 1) await shop.sell(await shop.stock(1, { brand: `Moët ${i}` }), 1);
  const { fileUri } = await shop.owner.api.exportPdf({
    kind: 'daily',
    period: '2027-03-10',
    shop: shop.id,
  });

  const pages = await pdfPages(fileUri);
  assert.ok(pages[0].startsWith(`${shop.name}\nDaily sales report: Wednesday`));
  assert.match(pages[0], /Made 10 March 2027/);
  assert.match(pages[1], /^Brand Units Revenue/);
  assert.match(pages.at(-1), /Moët 79 1 ₹10.00\nTotal 70 ₹700.00/);
  assert.equal(pages.join().match(/Moët/g).length, 70);
  assert.match(fileUri, /\/corktally-daily-2027-03-10\.pdf$/);

  server.clock.advance(15 * MINUTE);
  assert.equal((await fetch(fileUri)).status, 404);
});
