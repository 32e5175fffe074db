/** The client's twelve acceptance checks. */
import { runNightlyBackups } from '../../server/jobs/nightlyBackups.js';
import { DAY } from '../support/clock.js';
import { pdfPages } from '../support/pdfText.js';
import { newEmail, PASSWORD, shopWith } from '../support/shop.js';
import { expect, test } from './fixtures.js';

async function putInCart(app, qty) {
  await app.tap('Jameson');
  await app.tap(/Edit.cart/);
  await app.fill({ Quantity: qty });
}

test('1. First shop', async ({ device }) => {
  const app = await device();
  await app.tap('Create an account');
  await app.fill({ 'Your name': 'Olivia', 'E-mail': newEmail(), Password: PASSWORD });
  await app.tap('Create account');
  await app.sees('Create your first shop');
  await app.fill({ 'Shop name': 'North' });
  await app.tap('Create shop');
  await expect(app.button('North, Olivia · Super admin')).toBeVisible();
  await expect(app.button('Add your first product')).toBeVisible();
});

test('2. Sale reduces stock', async ({ server, device }) => {
  const app = await device((await shopWith(server, 12)).shop.owner);
  await putInCart(app, '3');
  await app.tap('Complete sale');
  await app.tap('New sale');
  await expect(app.button('Jameson')).toContainText('9 in stock');
  await app.tab('Reports');
  await expect(app.group('Total revenue $30.00')).toBeVisible();
  await expect(app.group('By brand')).toHaveText(
    'Brand Jameson Total Units 3 3 Revenue $30.00 $30.00',
    { useInnerText: true },
  );
});

test('3. Sale over stock refused', async ({ server, device }) => {
  const app = await device((await shopWith(server, 2)).shop.owner);
  await putInCart(app, '5');
  await app.sees('Only 2 in stock');
  await expect(app.button('Complete sale')).toBeDisabled();
});

test('4. Receive', async ({ server, device }) => {
  const { shop } = await shopWith(server, 0);
  await shop.stock(0, { brand: 'Corona' });
  const app = await device(shop.owner);
  await app.tab('Stock');
  await app.tap('Receive');
  await app.fill({ 'Received Jameson': '24', 'Received Corona': '6' });
  await app.tap('Review 2 products');
  await app.fill({ 'Supplier note': 'Invoice 4471' });
  await app.tap('Confirm delivery');

  await expect(app.button(/^Jameson Irish Whiskey 24 /)).toBeVisible();
  await expect(app.button(/^Corona Irish Whiskey 6 /)).toBeVisible();
  expect(await server.db.rows('SELECT note FROM stock_batches')).toEqual([
    { note: 'Invoice 4471' },
  ]);
  expect(await server.db.rows('SELECT qty_delta FROM stock_movements ORDER BY 1')).toEqual([
    { qtyDelta: 6 },
    { qtyDelta: 24 },
  ]);
});

test('5. Count', async ({ server, device }) => {
  const { shop, product } = await shopWith(server, 9);
  const app = await device(shop.owner);
  await app.tab('Stock');
  await app.tap('Count');
  await app.fill({ 'Counted Jameson': '7' });
  await app.sees('Expected 9');
  await app.sees('−2');
  await app.tap('Review count');
  await app.tap('Confirm count');
  await expect(app.button(/^Jameson Irish Whiskey 7 /)).toBeVisible();
  expect((await shop.movements(product)).at(-1)).toEqual(['countAdjust', -2]);
});

test('6. Salesman limits', async ({ server, device }) => {
  const { shop, product } = await shopWith(server, 12, { costPrice: 61737 });
  const salesman = await shop.hire('salesman');
  const app = await device(salesman);
  await expect(app.page.getByRole('tab')).toHaveText([/Sell/, /Stock/, /More/]);
  await app.tab('Stock');
  await app.tap('Jameson');
  await app.sees('Received');
  await app.tab('More');
  await expect(app.page.locator('#root')).not.toContainText(/617\.37|Cost|Margin|Count|Products/);
  expect(await app.page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/\b61737\b/);
  await expect(salesman.api.changeProduct(product.id, { salePrice: 1 })).rejects.toMatchObject({
    status: 403,
  });
});

test('7. Monthly top products', async ({ server, device }) => {
  const { shop, product } = await shopWith(server, 12);
  const other = await shop.stock(12, { brand: 'Bushmills' });
  for (const sold of [other, other, ...Array(5).fill(product)]) await shop.sell(sold, 1);
  const app = await device(shop.owner);
  await app.tab('Reports');
  await app.choose('Monthly');
  await expect(app.group('Top products by units')).toHaveText(/Jameson.*Bushmills.*Units52/);
  await expect(app.page.getByRole('img', { name: 'revenue per day' })).toBeVisible();
});

test('8. All shops view', async ({ server, device }) => {
  const north = await shopWith(server, 12);
  const south = await shopWith(server, 12, {}, { owner: north.shop.owner, name: 'South' });
  await north.shop.sell(north.product, 2);
  await south.shop.sell(south.product, 3);
  const app = await device(north.shop.owner);
  await app.tap('Switch shop');
  await app.choose('All shops');
  await expect(app.group('Summary')).toHaveText(/North\$20\.00.*South\$30\.00.*Total\$50\.00/);
  await app.tab('Sell');
  await app.choose('South');
  await expect(app.button('Jameson')).toContainText('9 in stock');
});

test('9. PDF export', async ({ server, device }) => {
  const { shop, product } = await shopWith(server, 12);
  await shop.sell(product, 3);
  const app = await device(shop.owner);
  await app.tab('Reports');
  const opening = app.page
    .context()
    .waitForEvent('request', (request) => request.url().endsWith('.pdf'));
  await app.tap('Export PDF');

  const [text] = await pdfPages((await opening).url());
  for (const part of [
    'North',
    server.clock.iso().slice(0, 10),
    'Brand Units Revenue\nJameson 3 $30.00',
    'Total revenue $30.00',
  ]) {
    expect(text).toContain(part);
  }
  expect(app.page.url()).not.toContain('.pdf');
});

test('10. Offline sale', async ({ server, device }) => {
  const { shop } = await shopWith(server, 12);
  const till = await device(await shop.hire('salesman'));
  const second = await device(shop.owner);
  await second.tab('Stock');
  await second.tap('Jameson');

  await till.flightMode(true);
  await till.tap('Jameson');
  await till.tap('Complete sale');
  await till.sees('Pending. Saved on this phone.');
  await till.status('Offline · 1 pending');
  await till.flightMode(false);
  await till.status('Synced');
  await expect(second.text('11 left')).toBeVisible({ timeout: 30_000 });
  await second.sees('Sold');
});

test('11. Void', async ({ server, device }) => {
  const { shop, product } = await shopWith(server, 12);
  const app = await device(shop.owner);
  await app.tap('Jameson');
  await app.tap('Complete sale');
  await expect.poll(async () => (await shop.report()).revenue).toBe(1000);
  await app.tap('New sale');
  await app.tap('Void sale');
  await app.sees('Void this sale?');
  await app.tap('Void sale');

  await expect(app.button('Jameson')).toContainText('12 in stock');
  await app.tab('Reports');
  await app.sees('No sales recorded');
  expect(await shop.onHand(product)).toBe(12);
});

test('12. Restore', async ({ server, device }) => {
  const { shop, product } = await shopWith(server, 12);
  await runNightlyBackups(server.deps);
  server.clock.advance(DAY);
  await shop.sell(product, 3);
  await shop.owner.api.changeProduct(product.id, { salePrice: 1500 });

  const app = await device(shop.owner);
  await app.tab('More');
  await app.tap('Backups');
  await app.tap('Yesterday');
  await app.sees('Restoring removes 1 sale');
  await app.sees('$30.00');
  await app.fill({ 'Shop name': 'Nort' });
  await app.tap('Restore this backup');
  await app.sees('Type the shop’s name');
  await app.fill({ 'Shop name': 'North' });
  await app.tap('Restore this backup');
  await app.sees('Before a restore');
  await app.tap(/^Back$/);
  await app.tab('Sell');
  await expect(app.button('Jameson')).toContainText(/\$10\.00.*12 in stock/);
});
