import { test as base, expect } from '@playwright/test';
import { driveApp } from '../../dev/driveApp.js';
import { startServer } from '../support/server.js';
import { PASSWORD } from '../support/shop.js';
import { APP_DIR } from './buildApp.js';

export { expect };

// Chromium's own line for a call that a test had refused or cut off on purpose.
const PROVOKED = /Failed to load resource: (net::ERR_|.* status of 4\d\d)/;

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this.
  async server({}, use) {
    const server = await startServer({ appDir: APP_DIR });
    // Midday, so that no test runs across midnight. The app follows the server's clock.
    server.clock.set(`${server.clock.iso().slice(0, 10)}T12:00Z`);
    await use(server);
    await server.stop();
  },

  /** Opens the app on a new device, signed in as `user` if given. A console error fails the test. */
  async device({ browser, server }, use) {
    const errors = [];
    const contexts = [];
    await use(async (user, options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => errors.push(error.stack));
      page.on('console', (line) => {
        const isProvoked = PROVOKED.test(line.text()) && line.location().url.includes('/api/');
        if (line.type() === 'error' && !isProvoked) errors.push(line.text());
      });
      await page.goto(server.url);

      const app = Object.assign(driveApp(page), {
        sees: (text) => expect(app.text(text)).toBeVisible(),
        status: (label) => expect(app.button(`${label}. Open My sales`)).toBeVisible(),
        flightMode: (isOn) => context.setOffline(isOn),
        /** Unlike flight mode, this lets the page reload. */
        blockApi: () => page.route('**/api/**', (route) => route.abort()),
      });
      if (user) {
        await app.signIn(user.email, user.password ?? PASSWORD);
        await app.status('Synced');
      }
      return app;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },
});
