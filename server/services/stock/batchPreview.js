import { findBatch, recordedItems } from './batches.js';
import { withStanding } from './levels.js';

/** What Review shows: how each item stands, and what is already on record under the batch's id. */
export async function previewBatch({ db, now }, { shopId }, { id, items }) {
  const rows = await withStanding(db, shopId, items, now());
  const batch = await findBatch(db, shopId, id);
  const recorded = batch ? { batch, items: await recordedItems(db, shopId, id) } : null;
  return { rows, recorded };
}
