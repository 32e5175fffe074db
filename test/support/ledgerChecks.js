import assert from 'node:assert/strict';

/** On-hand is the sum of the movements, and the movements up to each count add up to it. */
export async function assertLedgerHolds(db, shopId) {
  const sum =
    'SELECT coalesce(sum(qty_delta), 0) FROM stock_movements m WHERE m.shop_id = $1 AND m.product_id = t.product_id';
  const levels = await db.rows(
    `SELECT * FROM stock_levels t WHERE shop_id = $1 AND on_hand <> (${sum})`,
    [shopId],
  );
  assert.deepEqual(levels, [], 'on-hand differs from the sum of movements');
  const counts = await db.rows(
    `SELECT * FROM stock_counts t WHERE shop_id = $1 AND counted <> (${sum} AND m.at <= t.at)`,
    [shopId],
  );
  assert.deepEqual(counts, [], 'movements up to a count do not add up to it');
}
