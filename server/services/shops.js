import { randomUUID } from 'node:crypto';
import { againstRule, unknown } from './Refusal.js';
import { decimalsOf, knownTimezone } from './shopOptions.js';

const TABLES = { product: 'products', sale: 'sales', person: 'memberships', backup: 'backups' };

export async function findShopOf({ db }, kind, id) {
  const record = await db.row(`SELECT shop_id FROM ${TABLES[kind]} WHERE id = $1`, [id]);
  if (!record) throw unknown(kind);
  return record.shopId;
}

export function findShops(db, shopIds) {
  return db.rows(
    `SELECT id, name, currency, currency_decimals, timezone, owner_id, created_at, archived
     FROM shops WHERE id = ANY($1) ORDER BY lower(name), id`,
    [shopIds],
  );
}

/** Creates a shop with the caller as super admin. A repeat under the same id adds nothing. */
export function addShop({ db, now }, userId, { id = randomUUID(), name, currency, timezone }) {
  const wanted = { name, currency, timezone: knownTimezone(timezone), ownerId: userId };
  const decimals = decimalsOf(currency);
  return db.transaction(async (tx) => {
    await tx.rows(
      `WITH shop AS (
         INSERT INTO shops (id, name, currency, currency_decimals, timezone, owner_id, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT DO NOTHING RETURNING id, owner_id
       )
       INSERT INTO memberships (user_id, shop_id, role, status, invited_email)
       SELECT users.id, shop.id, 'superAdmin', 'active', users.email
       FROM shop JOIN users ON users.id = shop.owner_id`,
      [id, name, currency, decimals, wanted.timezone, userId, now()],
    );
    const [shop] = await findShops(tx, [id]);
    if (Object.entries(wanted).some(([field, value]) => shop[field] !== value)) {
      throw againstRule(
        'already_saved',
        'This shop was already created, with the details you first typed',
      );
    }
    return shop;
  });
}
