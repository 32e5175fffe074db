import { can } from '@corktally/rules/permissions';
import { MOVEMENT_COLUMNS } from './ledger.js';

const PAGE_SIZE = 50;

/** The last movement of the page before: its time in epoch milliseconds, and its `seq`. */
export const HISTORY_CURSOR = /^(-?\d{1,13})_(\d{1,15})$/;

/** One page of a product's movements, newest first, each with the balance after it. */
export async function listMovements({ db }, { shopId, role }, productId, after) {
  const [, time, afterSeq = 0] = HISTORY_CURSOR.exec(after) ?? [];
  const rows = await db.rows(
    `WITH start AS MATERIALIZED (
       SELECT version, on_hand - (
         SELECT coalesce(sum(qty_delta), 0) FROM stock_movements
         WHERE shop_id = $1 AND product_id = $2 AND (at, seq) >= ($3, $4) AND at >= $3
       ) AS balance
       FROM stock_levels WHERE product_id = $2
     ), page AS (
       SELECT * FROM stock_movements
       WHERE shop_id = $1 AND product_id = $2 AND (at, seq) < ($3, $4)
       ORDER BY at DESC, seq DESC LIMIT ${PAGE_SIZE + 1}
     )
     SELECT ${MOVEMENT_COLUMNS}, m.seq, start.version,
            (SELECT display_name FROM users WHERE id = m.user_id) AS user_name,
            (SELECT counted FROM stock_counts c
             WHERE c.batch_id = m.batch_id AND c.product_id = m.product_id) AS counted,
            start.balance + m.qty_delta
              - sum(m.qty_delta) OVER (ORDER BY m.at DESC, m.seq DESC) AS balance
     FROM page m CROSS JOIN start ORDER BY m.at DESC, m.seq DESC`,
    [shopId, productId, time ? new Date(Number(time)) : 'infinity', afterSeq],
  );

  const page = rows.slice(0, PAGE_SIZE);
  const last = page.at(-1);
  // A delivery's note often quotes the invoice.
  const hidesNote = (movement) => movement.type === 'receive' && !can(role, 'viewCosts');
  return {
    movements: page.map(({ seq, version, ...movement }) =>
      hidesNote(movement) ? { ...movement, note: null } : movement,
    ),
    next: rows.length > PAGE_SIZE ? `${last.at.getTime()}_${last.seq}` : null,
    version: last?.version ?? 0,
  };
}
