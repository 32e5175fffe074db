/** Checks every screen at three sizes, and saves its picture under .cache/screens. */
import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import AxeBuilder from '@axe-core/playwright';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../../dev/demo/logins.js';
import { fillIfEmpty } from '../../dev/demo/shops.js';
import { connectTo, lineOf, newShop, shopWith } from '../support/shop.js';
import { expect, test } from './fixtures.js';
import { tourFirstRun, tourShop } from './tour.js';

function smallTargets() {
  const pressable =
    'input:not([tabindex="-1"]), [role=button], [role=radio], [role=checkbox], [role=tab]';
  return [...document.querySelectorAll(pressable)]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
    .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < 48)
    .map((element) => element.ariaLabel ?? element.textContent);
}

function inspector(folder) {
  let count = 0;
  return async ({ page }, name) => {
    // Lets fades end, since axe reads the colours as they are drawn.
    await page.waitForTimeout(450);
    if (name !== 'loading') await expect(page.getByRole('progressbar')).toHaveCount(0);
    count += 1;
    const file = `../../.cache/screens/${folder}-${String(count).padStart(2, '0')}-${name}.png`;
    await page.screenshot({ path: fileURLToPath(new URL(file, import.meta.url)) });

    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const faults = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
    expect.soft(faults, name).toEqual([]);
    expect.soft(await page.evaluate(smallTargets), name).toEqual([]);
    expect.soft(await page.evaluate(() => document.body.scrollWidth - innerWidth), name).toBe(0);
  };
}

/** The demo shops, with three more, a backup and one product oversold. */
async function prepareChain(server, login) {
  server.clock.release();
  await fillIfEmpty(server.deps.settings.databaseUrl);
  const api = connectTo(server)((await connectTo(server)().signIn(login)).token);
  const [{ id: shopId }] = (await api.fetchAccount()).shops;
  for (const name of ['Old Town', 'Station Road', 'West End']) {
    const { shop, product } = await shopWith(server, 99, {}, { owner: { api }, name });
    await shop.sell(product, name.length);
  }
  await api.backUp(shopId);
  const rum = (await api.fetchCatalogue(shopId)).products.find(({ brand }) => brand === 'Bacardí');
  const sale = {
    id: randomUUID(),
    at: server.clock.iso(),
    paymentMethod: 'card',
    lines: [lineOf(rum, 38)],
  };
  await api.sendSales({ shopId, deviceId: 'another till', sales: [sale] });
}

for (const [width, height] of [
  [320, 568],
  [390, 844],
  [1024, 768],
]) {
  const viewport = { width, height };

  test(`the first run is accessible at ${width} × ${height}`, async ({ server, device }) => {
    test.slow();
    const shop = await newShop(server);
    const invite = (email) => shop.owner.api.invite({ email, role: 'manager', shopIds: [shop.id] });
    await tourFirstRun(await device(null, { viewport }), inspector(`${width}/first`), invite);
  });

  test(`a shop’s screens are accessible at ${width} × ${height}`, async ({ server, device }) => {
    test.slow();
    const login = { email: DEMO_LOGINS[0].email, password: DEMO_PASSWORD };
    await prepareChain(server, login);
    await tourShop(await device(login, { viewport }), inspector(`${width}/shop`));
  });
}
