import { findUsableBackup } from './backups.js';
import { readSnapshot } from './snapshotFile.js';

export async function previewRestore(deps, backupId) {
  const backup = await findUsableBackup(deps.db, backupId);
  const diff = await deps.db.transaction((tx) => diffSnapshot(deps, tx, backup));
  return { applied: false, ...diff };
}

/**
 * Returns what a restore would remove. Sales and batches are compared by id and version, since a
 * sale made before the snapshot may have synced after it.
 *
 * Leaves two temporary tables until `tx` ends: `database_only` and `snapshot_only`. A sale whose
 * status differs is in both.
 */
export async function diffSnapshot(deps, tx, backup) {
  for (const table of ['snapshot_records', 'database_only', 'snapshot_only']) {
    await tx.rows(`CREATE TEMPORARY TABLE ${table} (id uuid, version bigint) ON COMMIT DROP`);
  }
  for await (const { table, rows } of readSnapshot(deps, backup)) {
    // Batches and sales precede sale_lines, so most of the file does not have to be read.
    if (table === 'sale_lines') break;
    if (table !== 'stock_batches' && table !== 'sales') continue;
    await tx.rows('INSERT INTO snapshot_records SELECT * FROM unnest($1::uuid[], $2::bigint[])', [
      rows.map((row) => row.id),
      rows.map((row) => row.void_version ?? row.version),
    ]);
  }
  await tx.rows(
    `WITH database_records AS (
       SELECT id, coalesce(void_version, version) FROM sales WHERE shop_id = $1
       UNION ALL SELECT id, version FROM stock_batches WHERE shop_id = $1
     ), inserted AS (
       INSERT INTO database_only TABLE database_records EXCEPT TABLE snapshot_records
     )
     INSERT INTO snapshot_only TABLE snapshot_records EXCEPT TABLE database_records`,
    [backup.shopId],
  );

  // Temporary tables have no statistics, so a join to them can scan all of sales. ANY(ARRAY(...))
  // always plans as index lookups.
  const laterSales = await tx.rows(
    `SELECT id, shop_id, user_id, at, payment_method, total, status, 'synced' AS sync_state,
            (SELECT display_name FROM users WHERE users.id = user_id) AS user_name
     FROM sales
     WHERE id = ANY(ARRAY(SELECT id FROM database_only EXCEPT SELECT id FROM snapshot_only))
     ORDER BY at DESC, seq DESC`,
  );
  const counts = await tx.row(
    `SELECT count(*) FILTER (WHERE mode = 'receive') AS later_deliveries,
            count(*) FILTER (WHERE mode = 'count') AS later_counts,
            (SELECT count(*) FROM snapshot_only saved
             WHERE saved.version = (SELECT version FROM sales WHERE id = saved.id)) AS later_voids
     FROM stock_batches WHERE id = ANY(ARRAY(SELECT id FROM database_only))`,
  );
  return { laterSales, ...counts };
}
