import { Cron } from 'croner';
import { deleteOldCodes } from '../services/accounts/codes.js';
import { deleteIdleSessions } from '../services/accounts/sessions.js';
import { deleteOldAttempts } from '../services/accounts/throttles.js';
import { deleteOldBackups } from '../services/backups/backups.js';
import { deleteOldExports } from '../services/reports/exports.js';
import { runNightlyBackups } from './nightlyBackups.js';

const JOBS = [
  runNightlyBackups,
  deleteOldBackups,
  deleteOldExports,
  deleteIdleSessions,
  deleteOldCodes,
  deleteOldAttempts,
];

/** Does whatever is due. One job's failure stops no other. */
export async function runJobs(deps, signal) {
  for (const job of JOBS) {
    await job(deps, signal).catch((error) =>
      deps.log.error(`${job.name} failed: ${error.message}`),
    );
  }
}

/** Runs the jobs now, which makes up for downtime, and every ten minutes. Returns a stopper. */
export function startJobs(deps) {
  const stopping = new AbortController();
  let running;
  const cron = new Cron(
    '*/10 * * * *',
    { protect: true },
    () => (running = runJobs(deps, stopping.signal)),
  );
  cron.trigger();

  return async () => {
    cron.stop();
    stopping.abort();
    await running;
  };
}
