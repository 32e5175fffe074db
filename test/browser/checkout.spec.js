import { shopWith } from '../support/shop.js';
import { expect, test } from './fixtures.js';

test('a double tap on Complete sale sells once and leaves the receipt up', async ({
  server,
  device,
}) => {
  const { shop, product } = await shopWith(server, 12);
  const app = await device(shop.owner);
  await app.tap('Jameson');
  await app.button('Complete sale').dblclick({ delay: 40 });
  await app.sees('Synced. Stock is up to date.');
  expect(await shop.onHand(product)).toBe(11);
});

test('a double tap on Complete sale in the cart sheet does not switch tabs', async ({
  server,
  device,
}) => {
  const { shop } = await shopWith(server, 12);
  const app = await device(shop.owner);
  await app.tap('Jameson');
  await app.tap(/Edit.cart/);

  await app.button('Complete sale').dblclick({ delay: 40 });

  await expect(app.page.getByRole('tab', { name: 'Sell', selected: true })).toBeVisible();
});

test('the cart sheet is closed at the start of the next sale', async ({ server, device }) => {
  const { shop } = await shopWith(server, 12);
  const app = await device(shop.owner);
  await app.tap('Jameson');
  await app.tap(/Edit.cart/);
  await app.tap('Complete sale');
  await app.tap('New sale');

  await app.tap('Jameson');

  await expect(app.button(/1 item · Edit.cart/)).toBeVisible();
});

test('a receipt shows nothing of the previous sale', async ({ server, device }) => {
  const { shop } = await shopWith(server, 12);
  await shop.stock(12, { brand: 'Absolut', name: 'Vodka', salePrice: 2500 });
  const app = await device(shop.owner);
  await app.sell('Jameson');
  await app.tap('New sale');

  await app.sell('Absolut');

  await app.sees('1 × Absolut Vodka');
  await expect(app.text('$10.00')).toBeHidden();
});

test('a receipt opens at its top after the previous one was scrolled', async ({
  server,
  device,
}) => {
  const { shop } = await shopWith(server, 12);
  const app = await device(shop.owner, { viewport: { width: 320, height: 420 } });
  const heading = app.page.getByRole('heading', { name: 'Sale recorded' });
  await app.sell('Jameson');
  await app.text('1 × Jameson').scrollIntoViewIfNeeded();
  await expect(heading).not.toBeInViewport();
  await app.tap('New sale');

  await app.sell('Jameson');

  await expect(heading).toBeInViewport();
});

test('a failed save’s error is gone from the next sale', async ({ server, device }) => {
  const { shop } = await shopWith(server, 12);
  const app = await device(shop.owner);
  const originalSetItem = await app.page.evaluateHandle(() => Storage.prototype.setItem);
  await app.page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await app.sell('Jameson');
  await app.sees('The sale was not recorded');
  await originalSetItem.evaluate((setItem) => {
    Storage.prototype.setItem = setItem;
  });
  await app.tap('Complete sale');
  await app.tap('New sale');

  await app.tap('Jameson');

  await app.sees('1 item');
  await expect(app.text('The sale was not recorded')).toBeHidden();
});
