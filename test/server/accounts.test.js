import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '../support/clock.js';
import { connectTo, newEmail, newUser, PASSWORD } from '../support/shop.js';
import { useServer } from '../support/useServer.js';

const server = await useServer();
const visitor = connectTo(server)();

async function resetFor({ email }) {
  await visitor.requestReset(email);
  return { email, code: server.inbox.codeFor(email), password: 'a new password' };
}

test('addresses ignore letter case and outer spaces', async () => {
  const user = await newUser(server);
  const email = ` ${user.email.toUpperCase()} `;
  assert.equal((await visitor.signIn({ email, password: PASSWORD })).user.id, user.id);
  await assert.rejects(newUser(server, { email }), { status: 409 });
});

test('a session ends after 30 days of no use, counted from its last use', async () => {
  const { api } = await newUser(server);
  for (const days of [29, 29]) {
    server.clock.advance(days * DAY);
    await api.fetchAccount();
  }
  server.clock.advance(30 * DAY);
  await assert.rejects(api.fetchAccount(), { status: 401 });
});

test('a reset sets the password, ends other sessions and works once', async () => {
  const user = await newUser(server);
  const reset = await resetFor(user);
  const spaced = ` ${reset.code.slice(0, 4)} ${reset.code.slice(4)} `;
  assert.equal((await visitor.confirmReset({ ...reset, code: spaced })).user.id, user.id);

  await visitor.signIn(reset);
  await assert.rejects(user.api.fetchAccount(), { status: 401 });
  await assert.rejects(visitor.signIn({ ...reset, password: PASSWORD }), { status: 401 });
  await assert.rejects(visitor.confirmReset(reset), { status: 400 });
});

test('a reset answers the same for an unknown address, and mails nothing', async () => {
  const email = newEmail();
  assert.deepEqual(
    await visitor.requestReset(email),
    await visitor.requestReset((await newUser(server)).email),
  );
  assert.equal(server.inbox.mails.filter((mail) => mail.to === email).length, 0);
});

test('a code is good for 30 minutes', async () => {
  const reset = await resetFor(await newUser(server));
  server.clock.advance(30 * MINUTE);
  await assert.rejects(visitor.confirmReset(reset), { status: 400 });
});

test('a code is good for 5 tries', async () => {
  async function rightAfter(wrongTries) {
    const reset = await resetFor(await newUser(server));
    const code = reset.code.replace(/^./, (digit) => (Number(digit) + 1) % 10);
    await Promise.allSettled(
      Array.from({ length: wrongTries }, () => visitor.confirmReset({ ...reset, code })),
    );
    return visitor.confirmReset(reset);
  }
  await rightAfter(4);
  await assert.rejects(rightAfter(5), { status: 400 });
});

test('a sign-in code cannot reset a password', async () => {
  const { email, api } = await newUser(server);
  await api.requestCode();
  await assert.rejects(
    visitor.confirmReset({ email, code: server.inbox.codeFor(email), password: PASSWORD }),
    { status: 400 },
  );
});
