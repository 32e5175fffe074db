/** Each product's brand, price and cost over time, which is what late sales are checked against. */
import { columnsOf } from '../config/database.js';

/** Adds a row for each product that this write left with a new brand, price or cost. */
export function noteHistory({ tx, shopId, version, now }) {
  return tx.rows(
    `INSERT INTO product_history (product_id, since, version, brand, sale_price, cost_price)
     SELECT p.id, CASE WHEN latest.brand IS NULL THEN '-infinity' ELSE $3::timestamptz END,
            p.version, p.brand, p.sale_price, p.cost_price
     FROM products p
     LEFT JOIN LATERAL (
       SELECT * FROM product_history WHERE product_id = p.id ORDER BY version DESC LIMIT 1
     ) latest ON true
     WHERE p.shop_id = $1 AND p.version = $2
       AND (p.brand, p.sale_price, p.cost_price)
         IS DISTINCT FROM (latest.brand, latest.sale_price, latest.cost_price)`,
    [shopId, version, now],
  );
}

/**
 * For each `{ productId, at, unitPrice }`, in order: the brand and cost at that time, and whether
 * the product has ever had that price. The brand is null if the shop has no such product.
 */
export function termsAtSale({ tx, shopId }, lines) {
  return tx.rows(
    `SELECT terms.brand, terms.cost_price AS unit_cost, terms.known_price
     FROM unnest($2::uuid[], $3::timestamptz[], $4::bigint[])
       WITH ORDINALITY AS line (product_id, at, unit_price, position)
     LEFT JOIN LATERAL (
       SELECT h.brand, h.cost_price, bool_or(h.sale_price = line.unit_price) OVER () AS known_price
       FROM product_history h JOIN products p ON p.id = h.product_id
       WHERE h.product_id = line.product_id AND p.shop_id = $1
       ORDER BY h.since <= line.at DESC, h.version DESC LIMIT 1
     ) terms ON true
     ORDER BY line.position`,
    [shopId, ...columnsOf(lines, ['productId', 'at', 'unitPrice'])],
  );
}
