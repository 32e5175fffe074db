import { randomUUID } from 'node:crypto';
import { grouped } from '@corktally/rules/fields';
import { LIMITS } from '@corktally/rules/limits';
import { can } from '@corktally/rules/permissions';
import { selectAsIsoText } from '../config/database.js';
import { noteHistory } from './productHistory.js';
import { againstRule, badInput } from './Refusal.js';
import { changesSince, writeToShop } from './shopVersion.js';
import { applyBatch, recordedItems } from './stock/batches.js';
import { noLaterThan } from './time.js';

const FIELDS = [
  'brand',
  'name',
  'category',
  'sizeMl',
  'salePrice',
  'costPrice',
  'reorderLevel',
  'barcode',
];
const OPEN_COLUMNS = `id, shop_id, brand, name, category, size_ml, sale_price, reorder_level,
  barcode, archived, ${selectAsIsoText('updated_at')}`;
const ALL_COLUMNS = `${OPEN_COLUMNS}, cost_price`;

const valuesOf = (product) => FIELDS.map((field) => product[field] ?? null);
const findProduct = (tx, id) => tx.row(`SELECT ${ALL_COLUMNS} FROM products WHERE id = $1`, [id]);

export async function listCatalogue({ db }, { shopId, role }, since) {
  const columns = can(role, 'viewCosts') ? ALL_COLUMNS : OPEN_COLUMNS;
  const sql = `SELECT ${columns} FROM products WHERE shop_id = $1 AND version > $2`;
  const { rows, cursor } = await changesSince(db, shopId, since, sql);
  return { products: rows, cursor };
}

/** Adds a product with its opening stock. A repeat under the same id adds nothing. */
export function addProduct(deps, actor, { id = randomUUID(), openingStock = 0, ...fields }) {
  return writeToShop(deps, actor, async (write) => {
    const { tx, shopId, version, now } = write;
    const stored = await findProduct(tx, id);
    if (stored) return requireRepeat(write, stored, fields, openingStock);

    const { count } = await tx.row('SELECT count(*) FROM products WHERE shop_id = $1', [shopId]);
    if (count >= LIMITS.productsPerShop) {
      throw badInput(
        'shopId',
        `A shop can have at most ${grouped(LIMITS.productsPerShop)} products`,
      );
    }
    const product = await tx.row(
      `WITH level AS (
         INSERT INTO stock_levels (product_id, shop_id, updated_at, version) VALUES ($1, $2, $3, $4)
       )
       INSERT INTO products (id, shop_id, updated_at, version, brand, name, category, size_ml,
                             sale_price, cost_price, reorder_level, barcode)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12) RETURNING ${ALL_COLUMNS}`,
      [id, shopId, now, version, ...valuesOf(fields)],
    );
    await noteHistory(write);
    if (openingStock > 0) {
      const items = [{ productId: id, qty: openingStock }];
      await applyBatch(write, { id, mode: 'receive', note: 'Opening stock', items });
    }
    return product;
  });
}

async function requireRepeat({ tx, shopId }, stored, fields, openingStock) {
  const [opening] = await recordedItems(tx, shopId, stored.id);
  const same =
    stored.shopId === shopId &&
    (opening?.qty ?? 0) === openingStock &&
    FIELDS.every((field) => stored[field] === (fields[field] ?? null));
  if (same) return stored;
  throw againstRule(
    'already_saved',
    'This product was already saved, as you first typed it. To change it, find it under Products',
  );
}

/** Applies the changed fields, unless the product was edited after them. */
export function changeProduct(deps, actor, id, { updatedAt, ...changes }) {
  return writeToShop(deps, actor, async (write) => {
    const stored = await findProduct(write.tx, id);
    if (updatedAt && Date.parse(updatedAt) < Date.parse(stored.updatedAt)) return stored;

    const changed = { ...stored, ...changes };
    const product = await write.tx.row(
      `UPDATE products
       SET (updated_at, version, archived, brand, name, category, size_ml, sale_price, cost_price,
            reorder_level, barcode) = ($2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
       WHERE id = $1 RETURNING ${ALL_COLUMNS}`,
      [
        id,
        noLaterThan(write.now, updatedAt),
        write.version,
        changed.archived,
        ...valuesOf(changed),
      ],
    );
    await noteHistory(write);
    return product;
  });
}
