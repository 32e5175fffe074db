import { backUpShop } from '../services/backups/backups.js';
import { HOUR_MS, shifted, convertToTimeZone } from '../services/time.js';

const BACKUP_HOUR = 3;

/** The latest 03:00 on the shop's clock. */
function lastBackupTime(now, timezone) {
  const local = convertToTimeZone(now, timezone);
  const night = local.hour < BACKUP_HOUR ? local.subtract({ days: 1 }) : local;
  return new Date(night.withPlainTime({ hour: BACKUP_HOUR }).epochMilliseconds);
}

/** Backs up each shop that lacks last night's backup. A failed one is tried again hourly. */
export function runNightlyBackups(deps, signal) {
  return deps.db.transaction(async (tx) => {
    // Held to the end of this transaction, so that one process does the whole round.
    const { locked } = await tx.row(
      "SELECT pg_try_advisory_xact_lock(hashtext('nightly backups')) AS locked",
    );
    if (!locked) return;

    for (const shop of await tx.rows('SELECT id, timezone FROM shops')) {
      if (signal?.aborted) return;
      const done = await tx.row(
        `SELECT FROM backups WHERE shop_id = $1 AND reason = 'nightly' AND created_at >= $2
         AND (status = 'ok' OR created_at > $3)`,
        [shop.id, lastBackupTime(deps.now(), shop.timezone), shifted(deps.now(), -HOUR_MS)],
      );
      if (!done) await backUpShop(deps, shop.id, 'nightly');
    }
  });
}
