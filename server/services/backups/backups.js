import { randomUUID } from 'node:crypto';
import { againstRule } from '../Refusal.js';
import { DAY_MS, shifted } from '../time.js';
import { deleteSnapshot, writeSnapshot } from './snapshotFile.js';

const KEEP_MS = 30 * DAY_MS;
const COLUMNS = 'id, shop_id, created_at, size_bytes, status, reason';

export async function listBackups({ db }, shopId) {
  const backups = await db.rows(
    `SELECT ${COLUMNS} FROM backups WHERE shop_id = $1 ORDER BY created_at DESC`,
    [shopId],
  );
  return { backups };
}

export async function findUsableBackup(db, id) {
  const backup = await db.row(`SELECT ${COLUMNS} FROM backups WHERE id = $1 AND status = 'ok'`, [
    id,
  ]);
  if (!backup) throw againstRule('backup_failed', 'This backup failed, so it cannot be restored');
  return backup;
}

export const newBackup = (shopId, reason, createdAt) => ({
  id: randomUUID(),
  shopId,
  reason,
  createdAt,
});

export function recordBackup(db, { id, shopId, createdAt, reason }, status, sizeBytes) {
  return db.row(
    `INSERT INTO backups (${COLUMNS}) VALUES ($1, $2, $3, $4, $5, $6) RETURNING ${COLUMNS}`,
    [id, shopId, createdAt, sizeBytes, status, reason],
  );
}

/** Takes a consistent snapshot without holding up the tills. A failure is recorded as one. */
export async function backUpShop({ db, now, settings, log }, shopId, reason) {
  const backup = newBackup(shopId, reason, now());
  try {
    const size = await db.transaction(
      (tx) => writeSnapshot(tx, settings, backup),
      'REPEATABLE READ',
    );
    return await recordBackup(db, backup, 'ok', size);
  } catch (error) {
    log.error(`Backup of shop ${shopId} failed: ${error.message}`);
    return recordBackup(db, backup, 'failed', 0);
  }
}

export async function deleteOldBackups({ db, now, settings }) {
  const old = await db.rows(`SELECT ${COLUMNS} FROM backups WHERE created_at < $1`, [
    shifted(now(), -KEEP_MS),
  ]);
  for (const backup of old) {
    await deleteSnapshot(settings, backup);
    await db.rows('DELETE FROM backups WHERE id = $1', [backup.id]);
  }
}
