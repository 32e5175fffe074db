/** Renders each screen with React Native's own components, under the iOS and Android presets. */
import { expectText, fillInput, pressText, renderApp } from './renderApp.js';

const PRODUCT_TITLE = 'Jameson Irish Whiskey';

async function signUp() {
  await renderApp({ signedIn: false });
  await pressText('Create an account');
  await fillInput('Your name', 'Ana');
  await fillInput('E-mail', 'ana@corktally.test');
  await fillInput('Password', 'long enough');
  await pressText('Create account');
}

test.each([
  { name: 'Sign in', path: [], expectedText: 'Forgot password?' },
  { name: 'Reset password', path: ['Forgot password?'], expectedText: 'Send code' },
  { name: 'Create an account', path: ['Create an account'], expectedText: 'Create account' },
])('renders $name', async ({ path, expectedText }) => {
  await renderApp({ signedIn: false });
  await pressText(...path);
  await expectText(expectedText);
});

test.each([
  ['Sell', [], '12 in stock'],
  ['Cart', [PRODUCT_TITLE, /^Edit.cart/], '750 ml · $10.00'],
  ['Receipt', [PRODUCT_TITLE, 'Complete sale'], 'Sale recorded'],
  ['Void dialog', [PRODUCT_TITLE, 'Complete sale', /^Void sale/], 'Void this sale?'],
  ['My sales', [PRODUCT_TITLE, 'Complete sale', 'Synced'], `1 × ${PRODUCT_TITLE} · 750 ml`],
  ['Switch shop', ['North'], 'All shops'],
  ['Stock', ['Stock'], '750 ml · Reorder level 6'],
  ['History', ['Stock', PRODUCT_TITLE], '12 left'],
  ['Count this', ['Stock', PRODUCT_TITLE, 'Count this'], 'How many are there now?'],
  ['Receive', ['Stock', 'Receive', 'Cases'], 'Add a new product'],
  ['Count', ['Stock', 'Count'], '750 ml · Expected 12'],
  ['Daily report', ['Reports'], 'By brand'],
  ['Monthly report', ['Reports', 'Monthly'], /^Best day/],
  ['More', ['More'], 'Sign out'],
  ['Products', ['More', 'Products'], 'Cost $6.00'],
  ['New product', ['More', 'Products', 'Add product'], 'Save and add another'],
  ['Edit product', ['More', 'Products', PRODUCT_TITLE], 'Margin $4.00 (40%)'],
  ['Staff', ['More', 'Staff'], 'Invited, not joined yet'],
  ['Invite', ['More', 'Staff', 'Invite someone'], 'Send invite'],
  ['Role and access', ['More', 'Staff', 'marco@corktally.test'], 'Revoke access'],
  ['Backups', ['More', 'Backups'], 'Back up now'],
  ['Restore', ['More', 'Backups', 'Nightly · 2 KB'], /1 sale, 0 deliveries and 2 counts/],
  ['Add a shop', ['More', 'Add a shop'], 'Create shop'],
])('renders %s', async (_name, path, expectedText) => {
  await renderApp();
  await pressText(...path);
  await expectText(expectedText);
});

test('renders Join a shop', async () => {
  await renderApp({ needsCode: true });
  await pressText('More', 'Join a shop');
  await expectText('Send a new code');
});

test.each([
  { mode: 'Receive', inputLabel: /^Received/, expectedOnHand: 19 },
  { mode: 'Count', inputLabel: /^Counted/, expectedOnHand: 7 },
])(
  '$mode goes through Review to the new stock level',
  async ({ mode, inputLabel, expectedOnHand }) => {
    const { shop, product } = await renderApp();
    await pressText('Stock', mode);
    await fillInput(inputLabel, '7');

    await pressText(/^Review/, /^Confirm/);
    await expectText(/is saved/);

    expect(await shop.onHand(product)).toBe(expectedOnHand);
  },
);

test('the first shop defaults to the device’s currency and time zone', async () => {
  await signUp();

  await expectText('Indian Rupee (INR)');
  await expectText('Kolkata, India');
});

test('a new shop shows the empty state', async () => {
  await signUp();
  await expectText('Create shop');

  await fillInput('Shop name', 'North');
  await pressText('Create shop');

  await expectText('Add your first product');
});
