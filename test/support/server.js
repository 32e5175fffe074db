/** The real API on a scratch database, with a clock, a mail inbox and a log that tests can reach. */
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import express from 'express';
import { localEnvironment } from '../../dev/localSettings.js';
import { createScratchDatabase } from '../../dev/postgres.js';
import { openDatabase } from '../../server/config/database.js';
import { migrate } from '../../server/config/migrate.js';
import { parseServerSettings } from '../../server/config/settings.js';
import { createApp } from '../../server/createApp.js';
import { createTestClock } from './clock.js';

/** With `appDir`, the app's browser build is served from the same origin. */
export async function startServer({ env, appDir, mailer } = {}) {
  const database = await createScratchDatabase();
  const backupDir = await mkdtemp(join(tmpdir(), 'corktally-backups-'));
  const site = express();
  const listener = site.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const url = `http://127.0.0.1:${listener.address().port}`;

  const logged = [];
  const log = { info: (line) => logged.push(line), error: (line) => logged.push(line) };
  const inbox = createInbox();
  const clock = createTestClock();
  const settings = parseServerSettings(
    localEnvironment({
      DATABASE_URL: database.url,
      PUBLIC_URL: url,
      BACKUP_DIR: backupDir,
      TRUST_PROXY: '127.0.0.1',
      ...env,
    }),
  );
  await migrate(database.url, log);
  const deps = {
    db: openDatabase(database.url, log),
    mailer: mailer ?? inbox,
    now: () => new Date(clock.now()),
    log,
    settings,
  };
  const app = createApp(deps);
  site.use(appDir ? [express.static(appDir), app] : app);

  async function stop() {
    listener.close().closeAllConnections();
    await deps.db.close();
    await Promise.all([database.drop(), rm(backupDir, { recursive: true, force: true })]);
  }

  return { url, apiUrl: `${url}/api`, app, deps, db: deps.db, clock, inbox, logged, stop };
}

function createInbox() {
  return {
    mails: [],
    isDown: false,
    async send(mail) {
      if (this.isDown) throw new Error('The mail server is down');
      this.mails.push(mail);
    },
    codeFor(email) {
      return /\b\d{8}\b/.exec(this.mails.findLast((mail) => mail.to === email).text)[0];
    },
  };
}
