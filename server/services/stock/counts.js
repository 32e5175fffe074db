import { columnsOf } from '../../config/database.js';
import { shifted } from '../time.js';
import { appendMovements } from './ledger.js';
import { withStanding } from './levels.js';

/** Records "at this moment, the shelf held N" for each item, and adjusts those that differ. */
export async function applyCount(write, { id, note, items }) {
  const { tx, shopId, version, now } = write;
  const rows = await atFreeMoments(write, await withStanding(tx, shopId, items, now));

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

/** A shelf cannot hold two numbers at once, so a count that ties another follows it by 1 ms. */
async function atFreeMoments(write, rows) {
  const { tx, shopId } = write;
  const ties = await tx.rows(
    `SELECT item.product_id FROM unnest($2::uuid[], $3::timestamptz[]) AS item (product_id, at)
     CROSS JOIN LATERAL (
       SELECT FROM stock_counts c
       WHERE c.shop_id = $1 AND c.product_id = item.product_id AND c.at = item.at LIMIT 1
     ) tie`,
    [shopId, ...columnsOf(rows, ['productId', 'at'])],
  );
  if (ties.length === 0) return rows;

  const tied = new Set(ties.map((tie) => tie.productId));
  const later = { ...write, now: shifted(write.now, 1) };
  const items = rows
    .filter((row) => tied.has(row.productId))
    .map((row) => ({ ...row, at: shifted(row.at, 1).toISOString() }));
  const moved = await atFreeMoments(later, await withStanding(tx, shopId, items, later.now));
  return rows.filter((row) => !tied.has(row.productId)).concat(moved);
}
