import { findUsableBackup } from './backups.js';
import { readSnapshot } from './snapshotFile.js';

export async function previewRestore(deps, backupId) {
  const backup = await findUsableBackup(deps.db, backupId);
  return { applied: false, ...(await deps.db.transaction((tx) => missingFrom(deps, tx, backup))) };
}

/**
 * What a restore would remove. It goes by id, since a sale made before the snapshot may have
 * synced after it. Reads the whole file, and so also finds any damage.
 */
export async function missingFrom(deps, tx, backup) {
  await tx.rows('CREATE TEMPORARY TABLE kept (id uuid) ON COMMIT DROP');
  for await (const { table, rows } of readSnapshot(deps, backup)) {
    if (table === 'sales' || table === 'stock_batches') {
      await tx.rows('INSERT INTO kept SELECT unnest($1::uuid[])', [rows.map((row) => row.id)]);
    }
  }

  const notKept = (table) =>
    `(SELECT id FROM ${table} WHERE shop_id = $1 EXCEPT SELECT id FROM kept)`;
  const laterSales = await tx.rows(
    `SELECT id, shop_id, user_id, at, payment_method, total, status, 'synced' AS sync_state,
            (SELECT display_name FROM users WHERE users.id = user_id) AS user_name
     FROM ${notKept('sales')} later JOIN sales USING (id) ORDER BY at DESC, seq DESC`,
    [backup.shopId],
  );
  const batches = await tx.row(
    `SELECT count(*) FILTER (WHERE mode = 'receive') AS later_deliveries,
            count(*) FILTER (WHERE mode = 'count') AS later_counts
     FROM ${notKept('stock_batches')} later JOIN stock_batches USING (id)`,
    [backup.shopId],
  );
  return { laterSales, ...batches };
}
