import { columnsOf } from '../../config/database.js';

const MOVEMENT_FIELDS = ['productId', 'type', 'qtyDelta', 'at', 'batchId', 'saleId', 'note'];

export const MOVEMENT_COLUMNS = `m.id, m.shop_id, m.product_id, m.type, m.qty_delta, m.batch_id,
  m.sale_id, m.user_id, m.at, m.note, m.offsets_late`;

/**
 * The one function that moves stock. It appends the movements and keeps on-hand equal to their
 * sum. A movement dated before a recorded count is already inside that count, so it is cancelled
 * by an opposite countAdjust at the first count after it.
 */
export function appendMovements({ tx, shopId, userId, version, now }, movements) {
  return tx.rows(
    `WITH given AS (
       SELECT * FROM unnest($5::uuid[], $6::text[], $7::bigint[], $8::timestamptz[],
                            $9::uuid[], $10::uuid[], $11::text[])
         AS given (product_id, type, qty_delta, at, batch_id, sale_id, note)
     ), written AS (
       INSERT INTO stock_movements (shop_id, user_id, offsets_late,
                                    product_id, type, qty_delta, at, batch_id, sale_id, note)
       SELECT $1::uuid, $2::uuid, false, * FROM given
       UNION ALL
       SELECT $1, (SELECT user_id FROM stock_batches WHERE id = next_count.batch_id), true,
              product_id, 'countAdjust', -qty_delta, next_count.at, next_count.batch_id, NULL,
              format('This count already included %s that was saved after it',
                     CASE type WHEN 'sale' THEN 'a sale' WHEN 'void' THEN 'a void'
                               WHEN 'receive' THEN 'a delivery' ELSE 'an earlier count' END)
       FROM given CROSS JOIN LATERAL (
         SELECT c.at, c.batch_id FROM stock_counts c
         WHERE c.shop_id = $1 AND c.product_id = given.product_id AND c.at >= given.at
         ORDER BY c.at LIMIT 1
       ) next_count
       RETURNING product_id, qty_delta
     )
     UPDATE stock_levels level
     SET on_hand = on_hand + moved.qty,
         negative_stock = negative_stock OR on_hand + moved.qty < 0,
         version = $3,
         updated_at = $4
     FROM (SELECT product_id, sum(qty_delta)::bigint AS qty FROM written GROUP BY product_id) moved
     WHERE level.product_id = moved.product_id`,
    [shopId, userId, version, now, ...columnsOf(movements, MOVEMENT_FIELDS)],
  );
}

/** One movement for each product in a sale. `type` is 'sale' or 'void'. */
export function movementsOfSale(type, { id, at, lines }) {
  const sign = type === 'sale' ? -1 : 1;
  const deltas = new Map();
  for (const { productId, qty } of lines)
    deltas.set(productId, (deltas.get(productId) ?? 0) + sign * qty);
  return [...deltas].map(([productId, qtyDelta]) => ({
    productId,
    type,
    qtyDelta,
    at,
    saleId: id,
  }));
}
