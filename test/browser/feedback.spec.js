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

test('a double tap on Confirm does not switch tabs', async ({ server, device }) => {
  const app = await openDeliveryReview(server, device);
  await app.button('Confirm delivery').hover({ position: { x: 40, y: 30 } });
  // Pausing the page's timers keeps the second tap inside the double-tap window on any machine.
  await app.page.clock.install();
  await app.page.clock.pauseAt(Date.now() + 10_000);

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
