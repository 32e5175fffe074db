/** Walks through every screen in each of its states, and calls `look(app, name)` at each. */
import { newEmail, PASSWORD } from '../support/shop.js';

const BACK = /^Back$/;
const FAULT = {
  success: false,
  code: 'server_fault',
  message: 'Something went wrong on the server. Try again',
};

/** Steps are a button's name to tap, `{ field: text }` to type, `['name']` to look, or a function. */
function walker(app, look) {
  return async (...steps) => {
    for (const step of steps) {
      if (typeof step === 'function') await step();
      else if (Array.isArray(step)) await look(app, step[0]);
      else await (step.constructor === Object ? app.fill(step) : app.tap(step));
    }
  };
}

export async function tourFirstRun(app, look, invite) {
  const email = newEmail();
  const tab = (name) => () => app.tab(name);
  // prettier-ignore
  await walker(app, look)(
    ['sign-in'], 'Sign in', ['sign-in-errors'],
    'Forgot password?', ['reset'], { 'E-mail': email }, 'Send code', ['reset-code'], BACK,
    'Create an account', ['sign-up'],
    { 'Your name': 'Ana', 'E-mail': email, Password: PASSWORD }, 'Create account',
    { 'Shop name': 'The Old Harbour Wine and Spirit Merchants' }, ['first-shop'],
    'Time zone', ['zone-picker'], 'Close',
    () => invite(email), () => app.page.reload(), { Code: '1' }, 'Join shop', ['join'],
    'Create my own shop', 'Create shop', () => app.sees('shelves are empty'), ['no-products'],
    tab('Reports'), ['no-sales'], 'Open My sales', ['my-sales-empty'], BACK,
    tab('More'), 'Backups', ['no-backups'], BACK,
    tab('Sell'), 'Add your first product', ['new-product'], 'Save product', ['product-errors'],
  );
}

/** For a super admin's phone. Its first two products must be in stock, and one other flagged. */
export async function tourShop(app, look) {
  const { page } = app;
  const walk = walker(app, look);
  const tab = (name) => () => app.tab(name);
  const choose = (name) => () => app.choose(name);
  const nth = (role, name, n) => page.getByRole(role, { name }).nth(n);
  const row =
    (name, n = 0) =>
    () =>
      nth('button', name, n).click();
  const type = (name, n, text) => () => nth('textbox', name, n).fill(text);
  const reportsAnswer = (answer) => () => page.route('**/api/reports?*', answer);

  // prettier-ignore
  await walk(
    ['sell'], { Search: 'zzzz' }, ['no-match'], 'Clear search',
    row('in stock'), row('in stock', 1), ['sell-cart'],
    () => page.viewportSize().width < 768 && app.tap(/Edit.cart/),
    { Quantity: '999' }, ['cart-refused'], { Quantity: '1' }, 'Complete sale', ['receipt'],
    'Void sale', ['void-question'], 'Void sale', ['voided'], 'New sale',

    () => app.flightMode(true), row('in stock'), 'Complete sale', ['receipt-offline'],
    'New sale', ['last-sale'], 'Open My sales', ['my-sales'], BACK,
    tab('Reports'), ['report-offline'],
    tab('Stock'), row('Reorder level'), ['history-offline'],
    () => app.flightMode(false), () => app.sees('Sale voided'), ['history'],
    'Count this', { Counted: '3' }, ['count-this'], BACK, BACK,
    ['stock'], choose('Out'), ['stock-out'],

    /^Receive$/, ['receive-blank'], type('Received', 0, '2.5'), ['receive-mistake'],
    type('Received', 0, '24'), row('Cases of', 1), () => page.keyboard.type('5\n24\n3'), ['receive'],
    'Review', ['review-delivery'], BACK, BACK,
    /^Count$/, type('Counted', 0, '7'), type('Counted', 1, '1200'), ['count'],
    'Review', ['review-count'], 'Confirm count',
    /^Receive$/, 'Review', ['review-question'], BACK, BACK,

    tab('Reports'), ['daily'], () => app.group('By brand').scrollIntoViewIfNeeded(), ['daily-brands'],
    choose('Monthly'), ['monthly'],
    () => app.group('Top products by units').scrollIntoViewIfNeeded(), ['monthly-top'],
    'Switch shop', ['switcher'], choose('All shops'), choose('Daily'), ['all-shops'],
    reportsAnswer((route) => route.fulfill({ status: 409, json: FAULT })), 'Previous day', ['failed'],
    reportsAnswer(() => {}), 'Previous day', ['loading'],
    tab('Sell'), ['choose-shop'], () => nth('radio', 'Super admin', 0).click(),

    tab('More'), ['more'], 'Products', ['products'],
    row('Cost'), { 'Sale price': '0.5' }, ['edit-product'], BACK, BACK,
    'Staff', ['staff'], 'Invite someone', ['invite'], BACK, row('@'), ['member'], BACK, BACK,
    'Backups', 'Back up now', () => app.sees('Backup made'), ['backups'],
    'Made by hand', () => app.sees('Restoring removes'), ['restore'], BACK, BACK,
    'Add a shop', ['add-shop'],
  );
}
