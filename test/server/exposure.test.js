import assert from 'node:assert/strict';
import { test } from 'node:test';
import { localEnvironment } from '../../dev/localSettings.js';
import { parseServerSettings } from '../../server/config/settings.js';
import { newShop, PASSWORD, request } from '../support/shop.js';
import { useServer } from '../support/useServer.js';

const server = await useServer({
  env: { CORS_ORIGINS: 'https://app.corktally.test', TRUST_PROXY: undefined },
});

test('neither the log nor the database holds a password, token, code or PDF link', async () => {
  const shop = await newShop(server);
  const { api, token, email } = shop.owner;
  await api.requestCode();
  const { fileUri } = await api.exportPdf({ kind: 'daily', period: '2027-01-01', shop: shop.id });
  await Promise.all([fetch(fileUri), fetch(`${fileUri}/typo`), fetch(fileUri, { method: 'POST' })]);
  await request(server, 'POST', '/auth/sign-in', { body: `{"password":"${PASSWORD}"` });

  const stored = await server.db.rows(
    'SELECT users::text, sessions::text, codes::text, token_hash FROM users, sessions, codes',
  );
  const kept = server.logged.join('\n') + JSON.stringify(stored);
  assert.match(kept, /GET \/api\/reports\/files\/:token\/:fileName 200/);
  for (const secret of [PASSWORD, token, server.inbox.codeFor(email), fileUri.split('/').at(-2)]) {
    assert.ok(!kept.includes(secret));
  }
});

test('CORS is an allow-list', async () => {
  const allowed = async (Origin) =>
    (await fetch(`${server.apiUrl}/health`, { headers: { Origin } })).headers.get(
      'Access-Control-Allow-Origin',
    );
  assert.equal(await allowed('https://app.corktally.test'), 'https://app.corktally.test');
  assert.equal(await allowed('https://elsewhere.test'), null);
});

test('with no proxy in front, a forwarded address is ignored', async () => {
  await request(server, 'GET', '/health', { headers: { 'X-Forwarded-For': '127.9.9.9' } });
  assert.match(server.logged.at(-1), / 127\.0\.0\.1 GET/);
});

test('an https address trusts a proxy on the same machine, and no other', () => {
  const env = localEnvironment({
    DATABASE_URL: 'postgres://localhost/x',
    BACKUP_DIR: 'backups',
    PUBLIC_URL: 'https://till.corktally.test/',
  });
  assert.deepEqual(parseServerSettings(env).trustedProxies, ['loopback']);
});

test('each missing setting is named', () => {
  const names = ['DATABASE_URL', 'PORT', 'PUBLIC_URL', 'SMTP_URL', 'MAIL_FROM', 'BACKUP_DIR'];
  assert.throws(() => parseServerSettings({}), new RegExp(names.join(' is missing.*\n')));
});
