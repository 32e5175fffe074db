import assert from 'node:assert/strict';
import { test } from 'node:test';
import { asRequest, everyCall } from '../support/everyCall.js';
import { newShop, newUser, request, shopWith } from '../support/shop.js';
import { useServer } from '../support/useServer.js';

const server = await useServer();

const LEVELS = ['anyone', 'anySession', 'signedIn', 'salesman', 'manager', 'superAdmin'];
const OK = 'ok';

// The answer that each caller gets from a call at each of the levels above.
const CALLERS = {
  nobody: { answers: [OK, 401, 401, 401, 401, 401], make: () => ({}) },
  'a stranger': { answers: [OK, OK, OK, 403, 403, 403], make: () => newUser(server) },
  'another shop’s super admin': {
    answers: [OK, OK, OK, 403, 403, 403],
    make: async () => (await newShop(server)).owner,
  },
  'a revoked user': { answers: [OK, OK, 401, 403, 403, 403], role: 'superAdmin', isRevoked: true },
  'a salesman': { answers: [OK, OK, OK, OK, 403, 403], role: 'salesman' },
  'a manager': { answers: [OK, OK, OK, OK, OK, 403], role: 'manager' },
  'a super admin': { answers: [OK, OK, OK, OK, OK, OK], role: 'superAdmin' },
};

function routesOf(router) {
  return router.stack.flatMap(({ route, handle }) => {
    if (route)
      return Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`);
    return handle.stack ? routesOf(handle) : [];
  });
}

for (const [name, { answers, make, role, isRevoked }] of Object.entries(CALLERS)) {
  test(`every call as ${name}`, async () => {
    const { shop, product } = await shopWith(server, 50);
    const caller = await (role ? shop.hire(role) : make());
    const sale = await shop.sell(product, 1, { seller: role && caller });
    if (isRevoked) await shop.owner.api.revoke(caller.membershipId);
    const { membershipId } = await shop.hire('salesman');
    const calls = everyCall({
      shop,
      product,
      sale,
      membershipId,
      backupId: (await shop.owner.api.backUp(shop.id)).id,
    });
    assert.deepEqual(
      calls.map((call) => call.route).sort(),
      routesOf(server.app.router).sort(),
      'every route needs a row in everyCall.js',
    );

    const [expected, actual] = [{}, {}];
    for (const call of calls) {
      const answer = answers[LEVELS.indexOf(call.who)];
      const reply = await request(server, ...asRequest(call, caller.token));
      expected[call.route] = answer === OK ? (call.status ?? OK) : answer;
      actual[call.route] = reply.success ? OK : reply.status;
    }
    assert.deepEqual(actual, expected);
  });
}

test('a role holds in one shop only', async () => {
  const { shop, product } = await shopWith(server, 5);
  const salesman = await shop.hire('salesman');
  const everyShop = { kind: 'monthly', period: '2027-01', shop: 'all' };
  await assert.rejects(salesman.api.fetchFigures(everyShop), { status: 403 });

  const own = await newShop(server, { owner: salesman });
  await assert.rejects(salesman.api.changeProduct(product.id, { shopId: own.id, salePrice: 1 }), {
    status: 403,
  });
  await assert.rejects(
    salesman.api.invite({ email: salesman.email, role: 'manager', shopIds: [own.id, shop.id] }),
    { status: 403 },
  );
});
