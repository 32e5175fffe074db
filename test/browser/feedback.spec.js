import { newShop, shopWith } from '../support/shop.js';
import { expect, test } from './fixtures.js';

async function openDeliveryReview(server, device) {
  const app = await device((await shopWith(server, 0)).shop.owner);
  await app.tab('Stock');
  await app.tap('Receive');
  await app.fill({ 'Received Jameson': '24' });
  await app.tap('Review 1 product');
  return app;
}

async function pauseTimers({ page }) {
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 10_000);
}

test('a double tap on Confirm does not switch tabs', async ({ server, device }) => {
  const app = await openDeliveryReview(server, device);
  await app.button('Confirm delivery').hover({ position: { x: 40, y: 30 } });
  // Keeps the second tap inside the double-tap window on any machine.
  await pauseTimers(app);

  await app.page.mouse.down();
  await app.page.mouse.up();
  await app.sees('The delivery is saved');
  await app.page.mouse.down();
  await app.page.mouse.up();

  await expect(app.page.getByRole('tab', { name: 'Stock', selected: true })).toBeVisible();
});

test('a toast lies between the header and the tab bar', async ({ server, device }) => {
  const app = await openDeliveryReview(server, device);

  await app.tap('Confirm delivery');

  const toast = await app.text('The delivery is saved').boundingBox();
  const header = await app.button('Open My sales').boundingBox();
  const tab = await app.page.getByRole('tab', { name: 'Stock' }).boundingBox();
  expect(toast.y).toBeGreaterThan(header.y + header.height);
  expect(toast.y + toast.height).toBeLessThan(tab.y);
});

test('a tap on a toast does not add the product under it', async ({ server, device }) => {
  const shop = await newShop(server);
  for (let number = 0; number < 10; number += 1)
    await shop.stock(number, { brand: `Brand ${number}` });
  const app = await device(shop.owner, { hasTouch: true });
  await pauseTimers(app);
  await app.tap('Brand 0');
  const toast = app.text('Have some on the shelf?');
  const { x, y } = await toast.boundingBox();

  await app.page.touchscreen.tap(x + 10, y + 10);

  await expect(toast).toBeHidden();
  await expect(app.button('in cart')).toHaveCount(0);
});

for (const [timezoneId, expectedText] of [
  ['UTC', 'The shop’s clock is 5 hours 30 minutes ahead.'],
  ['Asia/Tokyo', 'The shop’s clock is 3 hours 30 minutes behind.'],
]) {
  test(`My sales gives the shop’s time difference on a phone in ${timezoneId}`, async ({
    server,
    device,
  }) => {
    const shop = await newShop(server, { timezone: 'Asia/Kolkata' });
    const app = await device(shop.owner, { timezoneId });

    await app.tap('Open My sales');

    await app.sees(expectedText);
  });
}

test('My sales gives no time difference on a phone in the shop’s zone', async ({
  server,
  device,
}) => {
  const shop = await newShop(server, { timezone: 'Asia/Kolkata' });
  const app = await device(shop.owner, { timezoneId: 'Asia/Calcutta' });

  await app.tap('Open My sales');

  await app.sees('No sales recorded');
  await expect(app.text('The shop’s clock')).toBeHidden();
});
