import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertHas } from '../support/assertHas.js';
import { DAY } from '../support/clock.js';
import { connectTo, newEmail, newShop, newUser, PASSWORD } from '../support/shop.js';
import { useServer } from '../support/useServer.js';

const server = await useServer();
const connect = connectTo(server);
const invite = (shop, email, role = 'manager') =>
  shop.owner.api.invite({ email, role, shopIds: [shop.id] });
const shopNames = async ({ token }) =>
  (await connect(token).fetchAccount()).shops.map((shop) => shop.name);

test('registering an invited address does not let anyone in; its owner’s reset does', async () => {
  const shop = await newShop(server);
  const email = newEmail();
  await invite(shop, email.toUpperCase());
  const squatter = await newUser(server, { email });
  assertHas(await squatter.api.fetchAccount(), { needsCode: true, shops: [], memberships: [] });
  await assert.rejects(squatter.api.fetchLevels(shop.id), { status: 403 });

  await connect().requestReset(email);
  const session = await connect().confirmReset({
    email,
    code: server.inbox.codeFor(email),
    password: 'the real owner',
  });
  assert.deepEqual(await shopNames(session), ['North']);
  await assert.rejects(squatter.api.fetchLevels(shop.id), { status: 401 });
});

test('an invite’s code lasts 7 days, and a new one can be asked for', async () => {
  const shop = await newShop(server);
  const [prompt, slow] = [await newUser(server), await newUser(server)];
  for (const { email } of [prompt, slow]) await invite(shop, email);
  const verify = (person) => person.api.verifyCode(server.inbox.codeFor(person.email));

  server.clock.advance(6 * DAY);
  await verify(prompt);
  server.clock.advance(DAY);
  await assert.rejects(verify(slow), { status: 400 });
  await slow.api.requestCode();
  await verify(slow);
  assert.deepEqual(await shopNames(slow), ['North']);
});

test('a proven account joins at once, and keeps its session while it has a shop', async () => {
  const [north, south] = [await newShop(server), await newShop(server, { name: 'South' })];
  const manager = await north.hire('manager');
  await invite(south, manager.email);
  await north.owner.api.revoke(manager.membershipId);
  assert.deepEqual(await shopNames(manager), ['South']);
});

test('revoked from their last shop, a user is signed out but can sign in again', async () => {
  const shop = await newShop(server);
  const seller = await shop.hire('salesman');
  await shop.owner.api.revoke(seller.membershipId);
  await assert.rejects(seller.api.fetchAccount(), { status: 401 });
  const session = await connect().signIn({ email: seller.email, password: PASSWORD });
  assert.deepEqual(await shopNames(session), []);

  await invite(shop, seller.email);
  assert.deepEqual(await shopNames(session), ['North']);
  await assert.rejects(
    seller.api.fetchLevels(shop.id),
    { status: 401 },
    'the old session stays ended',
  );
});

test('a revoked invite cannot be joined', async () => {
  const shop = await newShop(server);
  const person = await newUser(server);
  const { memberships } = await invite(shop, person.email);
  await shop.owner.api.revoke(memberships[0].id);
  await person.api.verifyCode(server.inbox.codeFor(person.email));
  assert.deepEqual(await shopNames(person), []);
});

test('the last super admin cannot be demoted, revoked or invited over', async () => {
  const shop = await newShop(server);
  const { api, email } = shop.owner;
  const [{ id }] = (await api.fetchMemberships(shop.id)).memberships;
  await invite(shop, newEmail(), 'superAdmin');
  await assert.rejects(api.setRole(id, 'manager'), { code: 'last_super_admin' });
  await assert.rejects(api.revoke(id), { code: 'last_super_admin' });
  await assert.rejects(invite(shop, email, 'salesman'), { code: 'already_staff' });
});

test('when two super admins demote each other at once, one remains', async () => {
  const shop = await newShop(server);
  const [first] = (await shop.owner.api.fetchMemberships(shop.id)).memberships;
  const second = await shop.hire('superAdmin');
  await Promise.allSettled([
    shop.owner.api.setRole(second.membershipId, 'manager'),
    second.api.setRole(first.id, 'manager'),
  ]);
  const roles = await server.db.rows(
    'SELECT role FROM memberships WHERE shop_id = $1 ORDER BY role',
    [shop.id],
  );
  assert.deepEqual(roles, [{ role: 'manager' }, { role: 'superAdmin' }]);
});

test('a salesman works in one shop of a chain', async () => {
  const north = await newShop(server);
  const south = await newShop(server, { owner: north.owner, name: 'South' });
  const { email } = await north.hire('salesman');
  await assert.rejects(invite(south, email, 'salesman'), { code: 'one_shop' });
  await assert.rejects(
    north.owner.api.invite({ email: newEmail(), role: 'salesman', shopIds: [north.id, south.id] }),
    { status: 400 },
  );
});
