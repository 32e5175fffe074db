import { MINUTE } from '../support/clock.js';
import { newEmail, newUser, PASSWORD, shopWith } from '../support/shop.js';
import { expect, test } from './fixtures.js';

test('Scanner’s Enter, on Count, goes to the row and back to the search', async ({
  server,
  device,
}) => {
  const { shop } = await shopWith(server, 12, { barcode: '36000291452' });
  for (let i = 10; i < 70; i += 1)
    await shop.stock(1, { brand: `Brand${i}`, barcode: `2000000${i}` });
  const app = await device(shop.owner);
  await app.tab('Stock');
  await app.tap('Count');
  await app.field('Search').focus();
  for (const [barcode, name] of [
    ['036000291452', 'Jameson'],
    ['200000012', 'Brand12'],
    ['200000010', 'Brand10'],
  ]) {
    await app.page.keyboard.type(`${barcode}\n`);
    await expect(app.field(`Counted ${name}`)).toBeFocused();
    await app.page.keyboard.type('11\n');
    await expect(app.field('Search')).toBeFocused();
  }
  await app.sees('3 of 61 counted');
});

test('a delivery in cases, with a product added midway; a double tap stops at Review', async ({
  server,
  device,
}) => {
  const app = await device((await shopWith(server, 0)).shop.owner);
  await app.tab('Stock');
  await app.tap('Receive');
  await app.tap('Cases of Jameson');
  await app.page.keyboard.type('5\n24\n3');
  await app.tap('Add a new product');
  await app.fill({
    Brand: 'Corona',
    Name: 'Extra',
    'Sale price': '2',
    'Cost price': '1',
    Delivered: '6',
  });
  await app.tap('Save product');
  await expect(app.field('Received Corona')).toHaveValue('6');
  await app.button('Review 2 products').dblclick({ delay: 40 });
  await expect(app.group('Units 129')).toBeVisible();
  await expect(app.group('Total at cost $744.00')).toBeVisible();
  await app.tap('Confirm delivery');
  await expect(app.button(/^Corona Extra 6 /)).toBeVisible();
  await expect(app.button(/^Jameson Irish Whiskey 123 /)).toBeVisible();
});

test('Stock links to a delivery that is not confirmed', async ({ server, device }) => {
  const { shop } = await shopWith(server, 0);
  const app = await device(shop.owner);
  await app.tab('Stock');
  await app.tap('Receive');
  await app.fill({ 'Received Jameson': '24' });
  await app.tap(/^Back$/);

  await app.tap('Continue the delivery');

  await expect(app.field('Received Jameson')).toHaveValue('24');
});

test('a missing case size marks the Per case field as invalid', async ({ server, device }) => {
  const { shop } = await shopWith(server, 0);
  const app = await device(shop.owner);
  await app.tab('Stock');
  await app.tap('Receive');

  await app.tap('Cases of Jameson');
  await app.page.keyboard.type('5');

  await expect(app.field('Per case')).toHaveAttribute('aria-invalid', 'true');
});

test('Review lets a count include a delivery that was confirmed after it', async ({
  server,
  device,
}) => {
  const { shop, product } = await shopWith(server, 10);
  const app = await device(shop.owner);
  await app.tab('Stock');
  await app.tap('Count');
  await app.fill({ 'Counted Jameson': '34' });
  server.clock.advance(MINUTE);
  await shop.receive(product, 24);

  await app.tap('Review count');
  await app.choose('Yes, it did');
  await app.tap('Confirm count');
  await app.sees('The count is saved');

  expect(await shop.onHand(product)).toBe(34);
});

test('negative stock is flagged until it is counted, with a note in its history', async ({
  server,
  device,
}) => {
  const { shop, product } = await shopWith(server, 1);
  await shop.sell(product, 3);
  const app = await device(shop.owner);
  await app.tab('Stock');
  await app.sees('1 product has negative stock');
  await app.tap('Count it');
  await app.fill({ 'Counted Jameson': '4', Note: 'Found a box' });
  await app.tap('Confirm count');
  await expect(app.button(/^Jameson Irish Whiskey 4 .*Low/)).toBeVisible();
  await app.tap('Jameson');
  await app.sees('Olivia · Found a box');
});

test('the product form warns below cost, keeps its text offline and sends only what changed', async ({
  server,
  device,
}) => {
  const { shop, product } = await shopWith(server, 12);
  const app = await device(shop.owner);
  await app.tab('More');
  await app.tap('Products');
  await app.tap('Jameson');
  await app.flightMode(true);
  await app.fill({ Name: 'Black Barrel', 'Cost price': '1.299' });
  await app.tap('Save changes');
  await app.sees('1.299 can be read two ways');
  await app.fill({ 'Cost price': '12,99' });
  await app.sees('Sale price is below cost');
  await app.tap('Save changes');
  await app.sees('Connect to save stock changes');

  await app.tap('Back');
  await shop.owner.api.changeProduct(product.id, { salePrice: 2000 });
  await app.tap('Jameson');
  await app.flightMode(false);
  await app.tap('Save changes');
  await expect(app.button('Jameson Black Barrel')).toContainText(/\$20\.00.*Cost \$12\.99/);
});

test('Save and add another keeps the brand and category; archiving hides from Sell', async ({
  server,
  device,
}) => {
  const app = await device((await shopWith(server, 12)).shop.owner);
  await app.tab('More');
  await app.tap('Products');
  await app.tap('Add product');
  await app.choose('Beer');
  await app.fill({ Brand: 'Corona', Name: 'Extra', 'Sale price': '2', 'Cost price': '1' });
  await app.tap('Save and add another');
  await app.sees('Corona Extra added');
  await app.fill({ Name: 'Light', 'Sale price': '2', 'Cost price': '1' });
  await app.tap('Save product');

  await app.tap('Corona Extra');
  await app.tap('Archive product');
  await app.tap(/^Archive$/);
  await app.sees('Corona Extra archived');
  await app.tap('Back');
  await app.tab('Sell');
  await app.choose('Beer');
  await expect(app.page.getByRole('button', { name: 'in stock' })).toHaveText([/Corona Light/]);
});

test('an invite whose mail failed is sent again and joined; a new role reaches the phone', async ({
  server,
  device,
}) => {
  const owner = await device((await shopWith(server, 12)).shop.owner);
  const email = newEmail();
  await owner.tab('More');
  await owner.tap('Staff');
  await owner.tap('Invite someone');
  await owner.fill({ 'Their e-mail': email });
  await owner.choose(/^Manager/);
  server.inbox.isDown = true;
  await owner.tap('Send invite');
  await owner.sees('its e-mail could not be sent');
  server.inbox.isDown = false;
  await owner.tap('Send invite');
  await owner.sees('Invited, not joined yet');

  const joiner = await device();
  await joiner.tap('Create an account');
  await joiner.fill({ 'Your name': 'Marco', 'E-mail': email, Password: PASSWORD });
  await joiner.tap('Create account');
  await joiner.fill({ Code: server.inbox.codeFor(email) });
  await joiner.tap('Join shop');
  await joiner.tab('Stock');
  await joiner.tap('Receive');

  await owner.tap(email);
  await owner.choose(/^Salesman/);
  await joiner.flightMode(true);
  await owner.tap('Save role');
  await expect(owner.button('Marco Salesman')).toBeVisible();
  await joiner.flightMode(false);
  await expect(joiner.page.getByRole('tab')).toHaveCount(3);
});

test('a forgotten password is reset with a mailed code', async ({ server, device }) => {
  const { email } = await newUser(server);
  const app = await device();
  await app.signIn(email, 'not the password');
  await app.sees('Wrong e-mail or password');
  await app.tap('Forgot password?');
  await app.tap('Send code');
  await app.sees('a code is on its way');
  await app.fill({ Code: server.inbox.codeFor(email), 'New password': 'a new password' });
  expect(await app.page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    'a new password',
  );
  await app.tap('Save password');
  await app.sees('Create your first shop');
});

test('a second shop is added with its own currency and zone, and opens', async ({
  server,
  device,
}) => {
  const app = await device((await shopWith(server, 12)).shop.owner);
  await app.tab('More');
  await app.tap('Add a shop');
  await app.fill({ 'Shop name': 'South' });
  for (const [field, query, choice] of [
    ['Currency', 'indian rup', 'INR'],
    ['Time zone', 'mumbai', 'Kolkata'],
  ]) {
    await app.tap(field);
    await app.fill({ Search: query });
    await app.choose(choice);
  }
  await app.tap('Create shop');
  await expect(app.button('Add your first product')).toBeVisible();
  expect(await server.db.row("SELECT currency, timezone FROM shops WHERE name = 'South'")).toEqual({
    currency: 'INR',
    timezone: 'Asia/Kolkata',
  });
});

test('Reports picks another day, and says when a PDF cannot be made', async ({
  server,
  device,
}) => {
  const { shop, product } = await shopWith(server, 12);
  await shop.sell(product, 2, { at: '2026-03-10T12:00:00.000Z' });
  const app = await device(shop.owner);
  await app.tab('Reports');
  await app.sees('No sales recorded');
  await app.page.getByLabel('Report day').fill('2026-03-11');
  await app.tap('Previous day');
  await expect(app.group('Total revenue $20.00')).toBeVisible();

  await app.page.route('**/reports/pdf', (route) =>
    route.fulfill({ status: 409, json: { success: false, code: 'any', message: 'Any' } }),
  );
  await app.tap('Export PDF');
  await app.sees('Could not create PDF, try again');
  await app.flightMode(true);
  await app.sees('Needs connection');
  await expect(app.button('Export PDF')).toBeDisabled();
});
