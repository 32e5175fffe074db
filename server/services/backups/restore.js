import { nameKey } from '@corktally/rules/reports';
import { noteHistory } from '../productHistory.js';
import { badInput } from '../Refusal.js';
import { findShops } from '../shops.js';
import { writeToShop } from '../shopVersion.js';
import { findUsableBackup, newBackup, recordBackup } from './backups.js';
import { missingFrom } from './restorePreview.js';
import { deleteSnapshot, LEDGER_TABLES, readSnapshot, writeSnapshot } from './snapshotFile.js';

// These rows are updated in place, because sales still queued on phones refer to them.
const RESTORED_COLUMNS = {
  products: [
    'id',
    [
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
  ],
  stock_levels: ['product_id', ['on_hand', 'negative_stock', 'last_counted_at']],
};

/** Replaces the shop's products, movements and sales with a snapshot's, or changes nothing. */
export async function restoreBackup(deps, actor, backupId, confirmName) {
  const backup = await findUsableBackup(deps.db, backupId);
  const [shop] = await findShops(deps.db, [actor.shopId]);
  if (nameKey(confirmName) !== nameKey(shop.name)) {
    throw badInput('confirmName', `Type the shop’s name, ${shop.name}, to restore`);
  }

  return writeToShop(deps, actor, async (write) => {
    const removed = await missingFrom(deps, write.tx, backup);
    // Taken under the shop's lock, so that no sale can fall between it and the restore.
    const safety = newBackup(shop.id, 'beforeRestore', write.now);
    const size = await writeSnapshot(write.tx, deps.settings, safety);
    try {
      await recordBackup(write.tx, safety, 'ok', size);
      await emptyShop(write);
      for await (const part of readSnapshot(deps, backup)) await putBack(write, part);
      await noteHistory(write);
    } catch (error) {
      await deleteSnapshot(deps.settings, safety);
      throw error;
    }
    return { applied: true, ...removed };
  });
}

/** Leaves every product archived with no stock, at a version that sends it to every phone. */
async function emptyShop({ tx, shopId, version, now }) {
  await tx.rows("SET LOCAL corktally.restoring = 'on'");
  for (const table of LEDGER_TABLES.toReversed()) {
    await tx.rows(`DELETE FROM ${table} WHERE shop_id = $1`, [shopId]);
  }
  await tx.rows(
    `WITH levels AS (
       UPDATE stock_levels
       SET on_hand = 0, negative_stock = false, last_counted_at = NULL, version = $2, updated_at = $3
       WHERE shop_id = $1
     )
     UPDATE products SET archived = true, version = $2, updated_at = $3 WHERE shop_id = $1`,
    [shopId, version, now],
  );
}

function putBack({ tx, shopId }, { table, rows }) {
  const saved = `json_populate_recordset(NULL::${table}, $2) saved WHERE saved.shop_id = $1`;
  const [key, columns] = RESTORED_COLUMNS[table] ?? [];
  const sql = key
    ? `UPDATE ${table} t SET ${columns.map((column) => `${column} = saved.${column}`).join()}
       FROM ${saved} AND saved.${key} = t.${key}`
    : `INSERT INTO ${table} SELECT * FROM ${saved}`;
  return tx.rows(sql, [shopId, JSON.stringify(rows)]);
}
