import { newShop, shopWith } from '../support/shop.js';
import { expect, test } from './fixtures.js';

const PRODUCT_COUNT = 90;
const LONG_NAME = 'Single Barrel Reserve Kentucky Straight Bourbon Whiskey';

const formatBrand = (number) => `Brand ${String(number).padStart(2, '0')}`;

/** Opens a shop of PRODUCT_COUNT products. The first ten have two-line names. */
async function openLargeShop(server, device) {
  const shop = await newShop(server);
  for (let number = 0; number < PRODUCT_COUNT; number += 1)
    await shop.stock(12, { brand: formatBrand(number), name: number < 10 ? LONG_NAME : 'Gin' });
  return device(shop.owner);
}

const getProductRows = ({ page }) => page.getByRole('button', { name: 'in stock' });

async function scrollUntilMounted({ page }, locator) {
  await page.mouse.move(200, 400);
  await expect
    .poll(
      async () => {
        await page.mouse.wheel(0, 300);
        return locator.count();
      },
      { intervals: [100], timeout: 45_000 },
    )
    .toBe(1);
}

test('scrolling reaches the last product', async ({ server, device }) => {
  const app = await openLargeShop(server, device);
  const lastRow = app.button(formatBrand(PRODUCT_COUNT - 1));

  await scrollUntilMounted(app, lastRow);
  await app.touch(lastRow);

  await app.sees('1 item');
});

test('a long history loads its older movements', async ({ server, device }) => {
  const { shop, product } = await shopWith(server, 100);
  for (let count = 0; count < 60; count += 1) await shop.sell(product, 1);
  const app = await device(shop.owner);
  await app.tab('Stock');
  await app.tap('Jameson');

  await scrollUntilMounted(app, app.text('100 left'));

  await app.sees('Received');
});

test('a search from a scrolled list shows its first result', async ({ server, device }) => {
  const app = await openLargeShop(server, device);
  await scrollUntilMounted(app, app.button(formatBrand(60)));

  await app.fill({ Search: 'gin' });

  await expect(app.button(formatBrand(10))).toBeInViewport();
});

test('Back from a history keeps the scroll position of Stock', async ({ server, device }) => {
  const app = await openLargeShop(server, device);
  await app.tab('Stock');
  const row = app.button(formatBrand(60));
  await scrollUntilMounted(app, row);
  await app.touch(row);

  await app.tap(/^Back$/);

  await expect(row).toBeInViewport();
});

test('a search that changes row heights does not mount the whole list', async ({
  server,
  device,
}) => {
  const app = await openLargeShop(server, device);
  await expect(app.button(formatBrand(12))).toBeAttached();

  await app.fill({ Search: 'gin' });
  await app.tap(formatBrand(10));
  // The list mounts a batch every 50 ms, so a runaway needs time to show.
  await app.page.waitForTimeout(2000);

  expect(await getProductRows(app).count()).toBeLessThan(30);
});

test('Next moves through every row of a count', async ({ server, device }) => {
  const app = await openLargeShop(server, device);
  await app.tab('Stock');
  await app.tap('Count');
  await app.field(`Counted ${formatBrand(0)}`).focus();

  for (let number = 1; number < PRODUCT_COUNT; number += 1) {
    await app.page.keyboard.press('Enter');
    await expect(app.field(`Counted ${formatBrand(number)}`)).toBeFocused();
  }
});
