import { columnsOf } from '../../config/database.js';
import { shifted } from '../time.js';
import { appendMovements } from './ledger.js';
import { withStanding } from './levels.js';

/** Records "at this moment, the shelf held N" for each item, and adjusts those that differ. */
export async function applyCount(write, { id, note, items }) {
  const { tx, shopId, version, now } = write;
  const rows = await breakTimestampTies(write, await withStanding(tx, shopId, items, now));

  // The adjustments go first, or the ledger would take each for late against its own count.
  await appendMovements(
    write,
    rows
      .filter((row) => row.qty !== row.expected)
      .map(({ productId, qty, expected, at }) => ({
        productId,
        type: 'countAdjust',
        qtyDelta: qty - expected,
        at,
        batchId: id,
        note,
      })),
  );
  await tx.rows(
    `WITH counted AS (
       INSERT INTO stock_counts (shop_id, batch_id, product_id, at, counted)
       SELECT $1, $2, * FROM unnest($5::uuid[], $6::timestamptz[], $7::int[])
       RETURNING product_id, at
     )
     UPDATE stock_levels level
     SET last_counted_at = greatest(last_counted_at, counted.at),
         negative_stock = on_hand < 0, version = $3, updated_at = $4
     FROM counted WHERE level.product_id = counted.product_id`,
    [shopId, id, version, now, ...columnsOf(rows, ['productId', 'at', 'qty'])],
  );
}

/** Moves each row whose `at` equals that of a recorded count of its product 1 ms later. */
async function breakTimestampTies(write, rows) {
  const tiedIds = await findTiedProductIds(write, rows);
  if (tiedIds.size === 0) return rows;

  const now = shifted(write.now, 1);
  const shiftedItems = rows
    .filter((row) => tiedIds.has(row.productId))
    .map((row) => ({ ...row, at: shifted(row.at, 1).toISOString() }));
  const shiftedRows = await withStanding(write.tx, write.shopId, shiftedItems, now);
  const untiedRows = rows.filter((row) => !tiedIds.has(row.productId));
  return untiedRows.concat(await breakTimestampTies({ ...write, now }, shiftedRows));
}

async function findTiedProductIds({ tx, shopId }, rows) {
  const candidates = rows.filter((row) => row.lastCountedAt >= row.at);
  // ORDER BY makes the planner use the primary key even when the table's statistics are stale.
  const ties = await tx.rows(
    `SELECT product_id FROM unnest($2::uuid[], $3::timestamptz[]) AS item (product_id, at)
     WHERE item.at = (
       SELECT c.at FROM stock_counts c
       WHERE c.shop_id = $1 AND c.product_id = item.product_id AND c.at >= item.at
       ORDER BY c.at LIMIT 1
     )`,
    [shopId, ...columnsOf(candidates, ['productId', 'at'])],
  );
  return new Set(ties.map((tie) => tie.productId));
}
