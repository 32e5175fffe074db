/** Takes a batch draft through Review and Confirm. */
import { checkInput } from '@corktally/rules/fields';
import { batchInput } from '@corktally/rules/inputs';
import { toComparisonKey } from '@corktally/rules/reports';
import { isoTime } from '../clock.js';

// The server may adjust a row's `at` slightly. A row later by more than this was entered again.
const RECOUNT_THRESHOLD_MS = 1000;

function batchOf(draft, rows) {
  const isDated = (row) => draft.mode === 'count' || row.answer?.included;
  const { value, errors } = checkInput(batchInput, {
    id: draft.id(),
    shopId: draft.shopId,
    mode: draft.mode,
    note: draft.note(),
    items: rows.map((row) => ({
      productId: row.productId,
      qty: row.qty,
      at: isDated(row) ? isoTime(row.at) : undefined,
    })),
  });
  if (errors) throw new Error(errors[0].message);
  return value;
}

/** Resolves to the server's `standings` by product, and to what it has `recorded` of this draft. */
export async function previewDraft({ account }, sync, draft) {
  await sync.run();
  const { rows, recorded } = await account.call((backend) =>
    backend.previewBatch(batchOf(draft, draft.rows())),
  );
  return { standings: new Map(rows.map((row) => [row.productId, row])), recorded };
}

/** The draft's rows as Review shows them: by the server's `standings`, or offline by the phone's. */
export function reviewRows({ catalogue, stock }, draft, standings) {
  return draft.rows().map((row) => {
    const standing = standings?.get(row.productId);
    const onHand = stock.onHand(row.productId);
    const countedAt = Math.max(
      catalogue.level(row.productId).countedAt,
      Date.parse(standing?.lastCountedAt) || 0,
    );
    const countedSince = countedAt >= row.at;
    const shared = {
      ...row,
      product: catalogue.product(row.productId),
      onHand,
      countedAt,
      countedSince,
    };

    if (draft.mode === 'receive') {
      const included =
        row.answer?.included || row.answer?.countedAt === countedAt
          ? row.answer.included
          : undefined;
      return {
        ...shared,
        included,
        unanswered: countedSince && included === undefined,
        after: onHand + (included ? 0 : row.qty),
      };
    }
    const { expected = row.expected, soldSince = 0, receivedSince = 0 } = standing ?? {};
    const movedSince = standing ? standing.onHand - expected : 0;
    return {
      ...shared,
      expected,
      soldSince,
      receivedSince,
      after: countedSince ? onHand : row.qty + movedSince,
    };
  });
}

/**
 * Resolves to `{ outcome }`: 'saved'; 'unanswered', if a count has landed that Review must ask
 * about; or 'edited', if the batch is saved but the draft has changed since it was sent.
 */
export async function confirmDraft(parts, sync, draft) {
  const { standings, recorded } = await previewDraft(parts, sync, draft);
  if (recorded) return reconcileDraft(parts, draft, recorded);

  const rows = reviewRows(parts, draft, standings);
  if (rows.some((row) => row.unanswered)) return { outcome: 'unanswered' };

  const batch = batchOf(draft, rows);
  // If the reply is lost, only this id in storage stops the batch being applied again.
  await parts.drafts.flush();
  await parts.account.call((backend) => backend.sendBatch(batch));
  await sync.run();
  // The draft may have changed while the request was in flight.
  return reconcileDraft(parts, draft, { batch, items: batch.items });
}

/** Keeps what the recorded batch lacks as a new draft. `overSaved` lists what it has in excess. */
function reconcileDraft({ catalogue }, draft, { batch, items }) {
  const typed = new Map(draft.rows().map((row) => [row.productId, row]));
  const overSaved = [];
  for (const { productId, qty, at } of items) {
    const row = typed.get(productId);
    const more = (row?.qty ?? 0) - qty;
    if (!row || (draft.mode === 'receive' && more < 0))
      overSaved.push({ product: catalogue.product(productId), qty });

    const recounted =
      draft.mode === 'count' &&
      row &&
      (more !== 0 || row.at > Date.parse(at) + RECOUNT_THRESHOLD_MS);
    if (draft.mode === 'receive' && more > 0)
      typed.set(productId, { ...row, text: String(more), parts: undefined });
    else if (!recounted) typed.delete(productId);
  }

  const note = toComparisonKey(draft.note());
  const noteLost = note !== '' && note !== toComparisonKey(batch.note ?? '') && typed.size === 0;
  draft.restart([...typed.values()]);
  const edited = typed.size > 0 || overSaved.length > 0 || noteLost;
  return edited
    ? { outcome: 'edited', remaining: typed.size, overSaved, noteLost }
    : { outcome: 'saved' };
}
