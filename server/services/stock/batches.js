import { againstRule } from '../Refusal.js';
import { digest } from '../secrets.js';
import { writeToShop } from '../shopVersion.js';
import { shifted } from '../time.js';
import { applyCount } from './counts.js';
import { appendMovements, MOVEMENT_COLUMNS } from './ledger.js';
import { withStanding } from './levels.js';

/** Applies a delivery or a count once. A repeat succeeds again; an edited repeat is refused. */
export function confirmBatch(deps, actor, input) {
  return writeToShop(deps, actor, async (write) => {
    const { tx, shopId } = write;
    const stored = await tx.row('SELECT fingerprint FROM stock_batches WHERE id = $1', [input.id]);
    if (!stored) {
      await applyBatch(write, input);
    } else if (!stored.fingerprint.equals(fingerprintOf(shopId, input))) {
      throw againstRule('already_saved', 'This was already saved, before your latest changes');
    }
    const movements = await tx.rows(
      `SELECT ${MOVEMENT_COLUMNS} FROM stock_movements m
       WHERE batch_id = $1 AND NOT offsets_late ORDER BY seq`,
      [input.id],
    );
    return { batch: await findBatch(tx, shopId, input.id), movements };
  });
}

export async function applyBatch(write, batch) {
  const { tx, shopId, userId, now, version } = write;
  const { id, mode, items, note } = batch;
  await tx.rows(
    `INSERT INTO stock_batches (id, shop_id, mode, user_id, at, item_count, note, fingerprint, version)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)`,
    [id, shopId, mode, userId, now, items.length, note, fingerprintOf(shopId, batch), version],
  );
  await (mode === 'count' ? applyCount : applyDelivery)(write, batch);
}

async function applyDelivery(write, { id, note, items }) {
  const rows = await withStanding(write.tx, write.shopId, items, write.now);
  const movements = rows.map(({ productId, qty, at, lastCountedAt }, i) => {
    // A delivery dated "now" follows every recorded count, even one of the same millisecond.
    const tied = !items[i].at && lastCountedAt >= at;
    return {
      productId,
      type: 'receive',
      qtyDelta: qty,
      at: tied ? shifted(lastCountedAt, 1) : at,
      batchId: id,
      note,
    };
  });
  await appendMovements(write, movements);
}

function fingerprintOf(shopId, { mode, note, items }) {
  const rows = items.map(({ productId, qty, at }) => [productId, qty, at].join()).sort();
  return digest(JSON.stringify([shopId, mode, note, rows]));
}

export function findBatch(db, shopId, id) {
  return db.row(
    `SELECT id, shop_id, mode, user_id, at, item_count, note
     FROM stock_batches WHERE id = $2 AND shop_id = $1`,
    [shopId, id],
  );
}

/** What a batch recorded, as `{ productId, qty, at }`. */
export function recordedItems(db, shopId, id) {
  return db.rows(
    `SELECT item.* FROM stock_batches batch CROSS JOIN LATERAL (
       SELECT product_id, counted AS qty, at FROM stock_counts WHERE batch_id = batch.id
       UNION ALL
       SELECT product_id, qty_delta, at FROM stock_movements
       WHERE batch_id = batch.id AND type = 'receive'
     ) item WHERE batch.id = $2 AND batch.shop_id = $1`,
    [shopId, id],
  );
}
