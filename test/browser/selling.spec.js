import { PASSWORD, shopWith } from '../support/shop.js';
import { expect, test } from './fixtures.js';

test('the last sale can be voided from My sales', async ({ server, device }) => {
  const { shop } = await shopWith(server, 12);
  const app = await device(shop.owner);
  await app.sell('Jameson');

  await app.tap('Open My sales');
  await app.tap('Void sale');
  await app.sees('Void this sale?');
  await app.tap('Void sale');

  await expect(app.group('Total $0.00')).toBeVisible();
});

test('the app restarts with no connection, and keeps its queue, cart and count', async ({
  server,
  device,
}) => {
  const app = await device((await shopWith(server, 12)).shop.owner);
  await app.blockApi();
  await app.sell('Jameson');
  await app.tap('New sale');
  await app.tap('Jameson');
  await app.tab('Stock');
  await app.tap('Count');
  await app.fill({ 'Counted Jameson': '7' });
  await app.tap('Review count');
  await app.tap('Confirm count');
  await expect(app.page.getByRole('alert')).toHaveText('Connect to save stock changes');

  await app.page.reload();
  await app.status('Offline · 1 pending');
  await expect(app.button('1 in cart')).toContainText('11 in stock');
  await app.tab('Stock');
  await app.tap('Count');
  await expect(app.field('Counted Jameson')).toHaveValue('7');
});

test('Storage full: no receipt, and the cart stays', async ({ server, device }) => {
  const app = await device((await shopWith(server, 12)).shop.owner);
  await app.page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await app.sell('Jameson');
  await app.sees('The sale was not recorded');
  await expect(app.button('1 in cart')).toContainText('12 in stock');
});

test('Scanner’s Enter and Shared barcode, on Sell', async ({ server, device }) => {
  const { shop } = await shopWith(server, 12, { barcode: '36000291452' });
  for (const brand of ['Twin A', 'Twin B'])
    await shop.stock(5, { brand, barcode: '5011007003005' });
  const app = await device(shop.owner);
  await app.field('Search').focus();
  await app.page.keyboard.type('036000291452\n\n5011007003005\n');
  await app.sees('2 products have this barcode');
  await expect(app.page.getByRole('button', { name: /^Twin/ })).toHaveCount(2);
  await app.sees('1 item');

  await app.page.keyboard.type('0036000291452\n99999999\n');
  await app.sees('No product has the barcode 99999999');
  await expect(app.field('Search')).toHaveValue('');
  await expect(app.button('2 in cart Jameson')).toBeVisible();
});

test('rows stay where they are when a sync lands', async ({ server, device }) => {
  const { shop, product } = await shopWith(server, 6);
  const app = await device(shop.owner);
  const before = await app.button('Jameson').boundingBox();
  await app.flightMode(true);
  await shop.stock(5, { brand: 'Absolut' });
  await shop.sell(product, 2);
  await app.flightMode(false);
  await expect(app.button('Jameson')).toContainText('Low4 in stock');
  expect(await app.button('Jameson').boundingBox()).toEqual(before);
  await app.fill({ Search: 'abs' });
  await expect(app.button('Absolut')).toBeVisible();
});

test('My sales gives the totals for cashing up, less voided sales', async ({ server, device }) => {
  const app = await device((await shopWith(server, 12)).shop.owner);
  for (const method of ['Card', 'Cash', 'Cash']) {
    await app.tap('Jameson');
    await app.choose(method);
    await app.tap('Complete sale');
    await app.tap('New sale');
  }
  await app.tap('Void sale');
  await app.sees('Void this sale?');
  await app.tap('Void sale');
  await app.tap('Open My sales');
  for (const total of ['Cash $10.00', 'Card $10.00', 'Other $0.00', 'Total $20.00'])
    await expect(app.group(total)).toBeVisible();
  await app.sees(/^Voided$/);
});

test('sign-out warns of pending sales, and the next user sees them waiting', async ({
  server,
  device,
}) => {
  const { shop } = await shopWith(server, 12);
  const app = await device(await shop.hire('salesman'));
  await app.flightMode(true);
  await app.sell('Jameson');
  await app.tab('More');
  await app.tap('Sign out');
  await app.sees('1 sale not sent yet');
  await app.tap('Sign out anyway');
  await app.flightMode(false);
  await app.signIn(shop.owner.email, PASSWORD);
  await expect(app.button('Jameson')).toContainText('11 in stock');
  await app.sees('1 sale is waiting on this phone. Sam must sign in');
});

test('a revoked seller is signed out, and shown the rejected sale', async ({ server, device }) => {
  const { shop } = await shopWith(server, 12);
  const seller = await shop.hire('salesman');
  const app = await device(seller);
  await app.flightMode(true);
  await app.sell('Jameson');
  await shop.owner.api.revoke(seller.membershipId);
  await app.flightMode(false);
  await expect(app.page.getByRole('alertdialog')).toContainText(
    /1 sale rejected.*\$10\.00.*1 × Jameson.*no longer sell/,
  );
  await app.tap('I have noted this');
  await app.sees('Your access to the shop was removed');
});

test('a rejected sale turns the header red until it is seen', async ({ server, device }) => {
  const app = await device((await shopWith(server, 12)).shop.owner);
  await server.db.rows('UPDATE product_history SET sale_price = 1');
  await app.sell('Jameson');
  await app.tap('1 rejected');
  await app.sees('A price in this sale is not one the product has had');
  await app.tap('Back');
  await app.status('Synced');
});
