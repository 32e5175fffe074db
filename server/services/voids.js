import { voidTimeLeft } from '@corktally/rules/sales';
import { againstRule, notAllowed, unknown } from './Refusal.js';
import { writeToShop } from './shopVersion.js';
import { appendMovements, movementsOfSale } from './stock/ledger.js';
import { noLaterThan } from './time.js';

const SALE_COLUMNS = `id, shop_id, user_id, at, payment_method, total, status,
  'synced' AS sync_state, voided_at, void_received_at, void_version`;

const findSale = (db, id) => db.row(`SELECT ${SALE_COLUMNS} FROM sales WHERE id = $1`, [id]);

/** Voids the seller's last sale on its device. `tappedAt` decides, however late it arrives. */
export function voidSale(deps, actor, saleId, tappedAt) {
  return writeToShop(deps, actor, async (write) => {
    const { tx, shopId, userId, version, now } = write;
    const sale = await findSale(tx, saleId);
    if (!sale) throw unknown('sale');
    if (sale.userId !== userId) throw notAllowed('Only the person who made a sale can void it');
    if (sale.status === 'voided') return sale;

    const at = new Date(Math.max(sale.at, noLaterThan(now, tappedAt)));
    if (voidTimeLeft(sale.at, at) < 0) {
      throw againstRule('void_too_late', 'A sale can only be voided within 10 minutes');
    }
    if (await hasLaterSale(tx, saleId)) {
      throw againstRule('void_not_last', 'Only your last sale can be voided');
    }

    const lines = await tx.rows(
      'SELECT product_id, qty FROM sale_lines WHERE shop_id = $1 AND at = $2 AND sale_id = $3',
      [shopId, sale.at, saleId],
    );
    await appendMovements(write, movementsOfSale('void', { id: saleId, at, lines }));
    return tx.row(
      `UPDATE sales SET status = 'voided', voided_at = $2, void_received_at = $3, void_version = $4
       WHERE id = $1 RETURNING ${SALE_COLUMNS}`,
      [saleId, at, now, version],
    );
  });
}

/** The 403 for someone who may not sell here. Only a repeat of their own void succeeds. */
export async function refuseVoid({ db }, { userId }, saleId) {
  const sale = await findSale(db, saleId);
  if (sale?.userId === userId && sale.status === 'voided') return sale;
  throw notAllowed();
}

function hasLaterSale(tx, saleId) {
  return tx.row(
    `SELECT FROM sales sale CROSS JOIN LATERAL (
       SELECT FROM sales
       WHERE device_id = sale.device_id AND seq > sale.seq
         AND shop_id = sale.shop_id AND user_id = sale.user_id
       ORDER BY seq LIMIT 1
     ) later WHERE sale.id = $1`,
    [saleId],
  );
}
