import { columnsOf, selectAsIsoText } from '../../config/database.js';
import { badInput } from '../Refusal.js';
import { changesSince } from '../shopVersion.js';
import { noLaterThan } from '../time.js';

export async function listLevels({ db, now }, { shopId }, since) {
  const sql = `SELECT product_id, on_hand, negative_stock, ${selectAsIsoText('last_counted_at')}, version
               FROM stock_levels WHERE shop_id = $1 AND version > $2`;
  const { rows, cursor } = await changesSince(db, shopId, since, sql);
  return { levels: rows, cursor, serverTime: now() };
}

/**
 * Dates each batch item and adds how its product stands: `onHand` now, `expected` at the item's
 * moment, and what was sold and received since. Refuses a product of another shop.
 */
export async function withStanding(db, shopId, items, now) {
  const dated = items.map(({ productId, qty, at }) => ({
    productId,
    qty,
    at: noLaterThan(now, at),
  }));
  const standings = await db.rows(
    `SELECT level.shop_id = $1 AS in_shop, level.on_hand, level.last_counted_at,
            level.on_hand - since.moved AS expected, since.sold_since, since.received_since
     FROM unnest($2::uuid[], $3::timestamptz[]) WITH ORDINALITY AS item (product_id, at, position)
     LEFT JOIN stock_levels level USING (product_id)
     CROSS JOIN LATERAL (
       SELECT coalesce(sum(qty_delta), 0) AS moved,
              coalesce(-sum(qty_delta) FILTER (WHERE sale_id IS NOT NULL), 0) AS sold_since,
              coalesce(sum(qty_delta) FILTER (WHERE type = 'receive'), 0) AS received_since
       FROM stock_movements m
       WHERE m.shop_id = $1 AND m.product_id = item.product_id AND m.at > item.at
     ) since
     ORDER BY item.position`,
    [shopId, ...columnsOf(dated, ['productId', 'at'])],
  );
  return standings.map(({ inShop, ...standing }, i) => {
    if (!inShop) throw badInput(`items[${i}].productId`, 'That product is not in this shop');
    return Object.assign(dated[i], standing);
  });
}
