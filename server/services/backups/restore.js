import { toComparisonKey } from '@corktally/rules/reports';
import { noteHistory } from '../productHistory.js';
import { againstRule, badInput } from '../Refusal.js';
import { findShops } from '../shops.js';
import { writeToShop } from '../shopVersion.js';
import { findUsableBackup, newBackup, recordBackup } from './backups.js';
import { diffSnapshot } from './restorePreview.js';
import { deleteSnapshot, readSnapshot, writeSnapshot } from './snapshotFile.js';

// These rows are updated in place, because sales still queued on phones refer to them.
const UPDATED_IN_PLACE = {
  products: {
    key: 'id',
    columns: [
      'brand',
      'name',
      'category',
      'size_ml',
      'sale_price',
      'cost_price',
      'reorder_level',
      'barcode',
      'archived',
    ],
  },
  stock_levels: { key: 'product_id', columns: ['on_hand', 'negative_stock', 'last_counted_at'] },
};

/** Replaces the shop's products, movements and sales with a snapshot's, or changes nothing. */
export async function restoreBackup(deps, actor, backupId, { confirmName, previewedSaleCount }) {
  const backup = await findUsableBackup(deps.db, backupId);
  const [shop] = await findShops(deps.db, [actor.shopId]);
  if (toComparisonKey(confirmName) !== toComparisonKey(shop.name)) {
    throw badInput('confirmName', `Type the shop’s name, ${shop.name}, to restore`);
  }

  return writeToShop(deps, actor, async (write) => {
    const diff = await diffSnapshot(deps, write.tx, backup);
    if (diff.laterSales.length > previewedSaleCount) {
      throw againstRule(
        'more_sales',
        'More sales have come in. Check the list, then restore again',
      );
    }
    // Taken under the shop's lock, so that no sale can fall between it and the restore.
    const safety = newBackup(shop.id, 'beforeRestore', write.now);
    const size = await writeSnapshot(write.tx, deps.settings, safety);
    try {
      await recordBackup(write.tx, safety, 'ok', size);
      await deleteExtraRecords(write);
      await resetProducts(write);
      await restoreRows(write, readSnapshot(deps, backup));
      await noteHistory(write);
    } catch (error) {
      await deleteSnapshot(deps.settings, safety);
      throw error;
    }
    return { applied: true, ...diff };
  });
}

/**
 * Deletes the sales and batches in `database_only`. Also deletes every `offsets_late` movement,
 * since one can be added to an older batch; restoreRows inserts the snapshot's again.
 */
async function deleteExtraRecords({ tx, shopId }) {
  await tx.rows("SET LOCAL corktally.restoring = 'on'");
  await tx.rows('DELETE FROM stock_movements WHERE shop_id = $1 AND offsets_late', [shopId]);

  const extraIds = 'ARRAY(SELECT id FROM database_only)';
  await tx.rows(`DELETE FROM stock_movements WHERE sale_id = ANY(${extraIds})`);
  await tx.rows(`DELETE FROM stock_movements WHERE batch_id = ANY(${extraIds})`);
  await tx.rows(`DELETE FROM stock_counts WHERE batch_id = ANY(${extraIds})`);
  await tx.rows(`DELETE FROM stock_batches WHERE id = ANY(${extraIds})`);
  await tx.rows(
    `DELETE FROM sale_lines
     WHERE (shop_id, at, sale_id) IN (SELECT shop_id, at, id FROM sales WHERE id = ANY(${extraIds}))`,
  );
  await tx.rows(`DELETE FROM sales WHERE id = ANY(${extraIds})`);
}

/** Archives every product with zero stock, at a new version so that every client fetches it. */
function resetProducts({ tx, shopId, version, now }) {
  return tx.rows(
    `WITH levels AS (
       UPDATE stock_levels
       SET on_hand = 0, negative_stock = false, last_counted_at = NULL, version = $2, updated_at = $3
       WHERE shop_id = $1
     )
     UPDATE products SET archived = true, version = $2, updated_at = $3 WHERE shop_id = $1`,
    [shopId, version, now],
  );
}

async function restoreRows(write, snapshot) {
  const missingRecords = await write.tx.rows('SELECT id FROM snapshot_only');
  const missingIds = new Set(missingRecords.map((record) => record.id));
  const isMissing = (row) =>
    row.offsets_late || missingIds.has(row.sale_id ?? row.batch_id ?? row.id);

  for await (const { table, rows } of snapshot) {
    if (table in UPDATED_IN_PLACE) await updateRows(write, table, rows);
    else await insertRows(write, table, rows.filter(isMissing));
  }
}

async function updateRows({ tx, shopId }, table, rows) {
  const { key, columns } = UPDATED_IN_PLACE[table];
  const assignments = columns.map((column) => `${column} = saved.${column}`).join(', ');
  await tx.rows(
    `UPDATE ${table} SET ${assignments} FROM json_populate_recordset(NULL::${table}, $2) saved
     WHERE saved.shop_id = $1 AND saved.${key} = ${table}.${key}`,
    [shopId, JSON.stringify(rows)],
  );
}

async function insertRows({ tx, shopId }, table, rows) {
  if (rows.length === 0) return;
  await tx.rows(
    `INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $2)
     WHERE shop_id = $1`,
    [shopId, JSON.stringify(rows)],
  );
}
