import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { asRequest, everyCall } from '../support/everyCall.js';
import { request, shopWith } from '../support/shop.js';
import { useServer } from '../support/useServer.js';

const server = await useServer();
const { shop, product } = await shopWith(server, 50);
const world = {
  shop,
  product,
  sale: await shop.sell(product, 1),
  membershipId: (await shop.hire('salesman')).membershipId,
  backupId: (await shop.owner.api.backUp(shop.id)).id,
};

// As JSON text, since some cannot be written by JSON.stringify.
const ODD_VALUES = [
  ...[
    null,
    true,
    -1,
    0.5,
    2 ** 31,
    2 ** 53,
    1e300,
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '%',
    'NaN',
    '__proto__',
    'x'.repeat(3000),
    '9'.repeat(30),
    '2027-02-30',
    '2027-13',
    '0000-01-01',
    '2027-02-30T10:00:00.000Z',
    '0000-01-01T00:00:00.000Z',
    '1970-01-01T00:00:00+14:00',
    '9998-12-31T23:59:59.999Z',
    '+275760-09-13T00:00:00.000Z',
    [],
    [null],
    [[]],
    {},
    { toString: 1, length: 1e9 },
  ].map((value) => JSON.stringify(value)),
  '1e999',
  `${'['.repeat(4000)}${']'.repeat(4000)}`,
];
const HOLE = 'the odd value goes here';

/** Copies of a value, each with a hole in place of one of its parts or of the whole. */
function withHoles(value) {
  if (typeof value !== 'object') return [HOLE];
  const copy = (key, part) => Object.assign(structuredClone(value), { [key]: part });
  return [
    HOLE,
    ...Object.entries(value).flatMap(([key, part]) =>
      withHoles(part).map((holed) => copy(key, holed)),
    ),
  ];
}

/** Functions that each send one call with the given JSON in one field. Ids are new each time. */
function everyField() {
  const asText = (json) => (json.startsWith('"') ? JSON.parse(json).toWellFormed() : json);
  const send = (call) => request(server, ...asRequest(call, shop.owner.token));
  const fill = ({ method }, input, json) =>
    method === 'GET'
      ? String(new URLSearchParams(input)).replace(HOLE.replaceAll(' ', '+'), () =>
          encodeURIComponent(asText(json).slice(0, 3000)),
        )
      : JSON.stringify(input).replace(`"${HOLE}"`, () => json);

  return everyCall(world)
    .filter((call) => call.route !== 'POST /auth/sign-out')
    .flatMap((call) => [
      ...withHoles(call.input).map(
        (input) => (json) => send({ ...call, input: fill(call, input, json) }),
      ),
      ...(call.id ? [(json) => send({ ...call, id: `x${asText(json)}` })] : []),
    ]);
}

function assertHandled({ status, success, message }) {
  assert.ok(status < 500, server.logged.slice(-2).join('\n'));
  assert.ok(success || message.length > 0);
}

const FIELD_COUNT = everyField().length;

test('no known odd value, in any field of any call, gets a 5xx', async () => {
  for (let field = 0; field < FIELD_COUNT; field += 1) {
    for (const json of ODD_VALUES) assertHandled(await everyField()[field](json));
  }
});

test('no generated value gets a 5xx', async () => {
  const values = fc.oneof(
    fc.json(),
    fc
      .oneof(fc.string({ unit: 'binary' }), fc.date(), fc.maxSafeInteger())
      .map((value) => JSON.stringify(value)),
  );
  await fc.assert(
    fc.asyncProperty(fc.nat(FIELD_COUNT - 1), values, async (field, json) =>
      assertHandled(await everyField()[field](json)),
    ),
    { seed: 20270107, numRuns: 600 },
  );
});

test('a body that is not JSON gets a 400', async () => {
  for (const headers of [{}, { 'Content-Encoding': 'gzip' }, { 'Content-Type': 'text/plain' }]) {
    assert.equal(
      (await request(server, 'POST', '/auth/sign-in', { body: '{"email', headers })).status,
      400,
    );
  }
});
