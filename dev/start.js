/** `npm run dev`: the API with demo shops and a mail stand-in, and the app's dev server. */
import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';
import { parseServerSettings } from '../server/config/settings.js';
import { serve } from '../server/serve.js';
import { DEMO_LOGINS, DEMO_PASSWORD } from './demo/logins.js';
import { fillIfEmpty } from './demo/shops.js';
import { runExpo } from './expo.js';
import { localEnvironment } from './localSettings.js';
import { DEV_DATABASE_URL, ensureDevDatabase } from './postgres.js';

const { PORT = '3001', APP_PORT = '8081' } = process.env;
const onWifi = process.argv.includes('--lan');

const terminalMailer = {
  send: async ({ to, subject, text }) =>
    console.info(`\n--- Mail to ${to}: ${subject}\n${text}\n---\n`),
};

function wifiAddress() {
  const found = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!found) throw new Error('This computer is on no network that a phone could reach.');
  return found.address;
}

async function start() {
  const host = onWifi ? (process.env.LAN_ADDRESS ?? wifiAddress()) : '127.0.0.1';
  const browserUrl = `http://localhost:${APP_PORT}`;
  await ensureDevDatabase();
  await fillIfEmpty(DEV_DATABASE_URL);

  const settings = parseServerSettings(
    localEnvironment({
      DATABASE_URL: DEV_DATABASE_URL,
      PORT,
      LISTEN_HOST: host,
      PUBLIC_URL: `http://${host}:${PORT}`,
      BACKUP_DIR: fileURLToPath(new URL('../backups', import.meta.url)),
      CORS_ORIGINS: `${browserUrl},http://127.0.0.1:${APP_PORT}`,
    }),
  );
  const log = { info: () => {}, error: console.error };
  const server = await serve({ settings, mailer: terminalMailer, now: () => new Date(), log });

  const apiUrl = `${settings.publicUrl}/api`;
  const expo = runExpo(['start', '--port', APP_PORT, onWifi ? '--lan' : '--localhost'], apiUrl);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expo.kill());
  expo.on('exit', (code) => server.stop().then(() => process.exit(code ?? 0)));

  console.info(`\nCorktally\n  Browser   ${browserUrl}\n  API       ${apiUrl}`);
  if (onWifi) console.info(`  Expo Go   exp://${host}:${APP_PORT}`);
  console.info(`\nLogins (password: ${DEMO_PASSWORD})`);
  for (const { email, about } of DEMO_LOGINS) console.info(`  ${email.padEnd(26)}${about}`);
  console.info('\nMail is printed here. Ctrl-C stops everything.\n');
}

await start().catch((error) => {
  console.error(
    error.code === 'EADDRINUSE' ? `Port ${PORT} is in use. Set PORT to another.` : error.message,
  );
  process.exit(1);
});
