import { once } from 'node:events';
import { openDatabase } from './config/database.js';
import { migrate } from './config/migrate.js';
import { createApp } from './createApp.js';
import { startJobs } from './jobs/schedule.js';

/** Migrates, listens and starts the jobs. `stop` lets the requests under way finish. */
export async function serve({ settings, mailer, now, log }) {
  await migrate(settings.databaseUrl, log);
  const deps = { db: openDatabase(settings.databaseUrl, log), settings, mailer, now, log };
  const server = createApp(deps).listen(settings.port, settings.host);
  // Longer than a proxy's usual minute, so that it never reuses a connection we are closing.
  server.keepAliveTimeout = 65_000;
  await once(server, 'listening');
  const stopJobs = startJobs(deps);

  async function shutDown() {
    // A connection that is busy now would otherwise stay open, kept alive, after its answer.
    const sweep = setInterval(() => server.closeIdleConnections(), 50);
    await Promise.all([once(server.close(), 'close'), stopJobs()]);
    clearInterval(sweep);
    await deps.db.close();
  }

  let stopping;
  return { port: server.address().port, stop: () => (stopping ??= shutDown()) };
}
