/** How many taps the everyday jobs take. */
import { newEmail, newShop, PASSWORD } from '../support/shop.js';
import { expect, test } from './fixtures.js';

async function stockedTill(server, device) {
  const shop = await newShop(server);
  for (let i = 10; i < 40; i += 1) await shop.stock(12, { brand: `Brand${i}` });
  const app = await device(shop.owner);
  app.taps = 0;
  return { shop, app };
}

for (const isOffline of [false, true]) {
  test(`one bottle for cash takes 2 taps ${isOffline ? 'offline' : 'online'}`, async ({
    server,
    device,
  }) => {
    const { app } = await stockedTill(server, device);
    await app.flightMode(isOffline);
    await app.tap('Brand10');
    await app.tap('Complete sale');
    await app.sees('Sale recorded');
    await app.sees('Cash · ');
    expect(app.taps).toBe(2);
  });
}

test('three bottles by card take 5 taps, with 5 products in view above the cart', async ({
  server,
  device,
}) => {
  const { shop, app } = await stockedTill(server, device);
  for (const brand of ['Brand10', 'Brand11', 'Brand12']) await app.tap(brand);
  await expect(app.button('Brand14')).toBeInViewport({ ratio: 1 });
  await app.choose('Card');
  await app.tap('Complete sale');
  await expect.poll(async () => (await shop.report()).payments.card).toBe(3000);
  expect(app.taps).toBe(5);
});

test('changing the stock of 20 products takes 25 taps or fewer, counting Next', async ({
  server,
  device,
}) => {
  const { app } = await stockedTill(server, device);
  await app.tab('Stock');
  await app.tap('Receive');
  await app.touch(app.field('Received Brand10'));
  for (let i = 10; i < 30; i += 1) {
    await expect(app.field(`Received Brand${i}`)).toBeFocused();
    await expect(app.field(`Received Brand${i}`)).toBeInViewport();
    await app.page.keyboard.type(i < 29 ? '24\n' : '24');
    app.taps += Number(i < 29);
  }
  await app.tap('Review 20 products');
  await app.tap('Confirm delivery');
  await app.sees('The delivery is saved');
  expect(await server.db.row('SELECT count(*) FROM stock_levels WHERE on_hand = 36')).toEqual({
    count: 20,
  });
  expect(app.taps).toBe(24);
});

test('sign-up to first sale is three forms, which start from the phone’s own settings', async ({
  server,
  device,
}) => {
  const app = await device(null, { locale: 'de-DE', timezoneId: 'Europe/Berlin' });
  await app.tap('Create an account');
  await app.fill({ 'Your name': 'Olivia', 'E-mail': newEmail(), Password: PASSWORD });
  await app.tap('Create account');
  await app.fill({ 'Shop name': 'Nord' });
  await app.tap('Create shop');
  await app.tap('Add your first product');
  await app.fill({
    Brand: 'Moët',
    Name: 'Brut',
    'Sale price': '58,99',
    'Cost price': '€ 40',
    'Opening stock': '6',
  });
  await app.tap('Save product');
  await app.tap('Moët');
  await app.tap('Complete sale');
  await app.sees('Synced. Stock is up to date.');

  expect(
    await server.db.row(
      'SELECT currency, timezone, total, on_hand FROM shops, sales, stock_levels',
    ),
  ).toEqual({ currency: 'EUR', timezone: 'Europe/Berlin', total: 5899, onHand: 5 });
});
