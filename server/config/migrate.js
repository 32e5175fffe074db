import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';

/** Applies new migrations. A second process that starts at the same time waits its turn. */
export function migrate(databaseUrl, log) {
  return runner({
    databaseUrl,
    dir: fileURLToPath(new URL('../migrations', import.meta.url)),
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    logger: { info: () => {}, warn: log.error, error: (message) => log.error(message) },
  });
}
