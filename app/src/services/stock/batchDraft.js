/**
 * A delivery or count being typed. Its head holds the batch's id and note; its rows are filed in
 * buckets under that id, so that replacing the head ends the draft in one write.
 */
import { BATCH_QTY } from '@corktally/rules/stock';
import { parseQuantity, parseWholeNumber } from '@corktally/rules/typedNumbers';
import { bucketOf } from '../localStore.js';

const rowsKey = (batchId, productId) => `rows:${batchId}:${bucketOf(productId)}`;
const caseSizesKey = (productId) => `caseSizes:${bucketOf(productId)}`;

export function dropOrphanRows(drafts) {
  const live = new Set(drafts.keys('batch:').map((key) => drafts.get(key).id));
  for (const key of drafts.keys('rows:')) {
    if (!live.has(key.split(':')[1])) drafts.set(key, undefined);
  }
}

export const listDraftRows = (drafts) =>
  drafts.keys('rows:').flatMap((key) => Object.values(drafts.get(key)));

export function correctRowTimestamps(drafts, correctTimestamp) {
  for (const key of drafts.keys('rows:')) {
    const bucket = drafts.get(key);
    const correctedRows = {};
    for (const [productId, row] of Object.entries(bucket)) {
      const at = correctTimestamp(row.at);
      if (at !== row.at) correctedRows[productId] = { ...row, at };
    }
    if (Object.keys(correctedRows).length > 0) drafts.set(key, { ...bucket, ...correctedRows });
  }
}

/** Cases × per case + loose, as `{ text }` for the row's field, or `{ text: '', error }`. */
export function caseTotal({ cases, perCase, loose }) {
  if (!cases.trim() && !loose.trim()) return { text: '' };
  const [boxes, each, extra] = [cases, perCase, loose].map((text) =>
    parseWholeNumber(text.trim() || '0'),
  );
  if ([boxes, each, extra].includes(null)) return { text: '', error: 'Use whole numbers' };
  if (boxes > 0 && each === 0) return { text: '', error: 'Enter how many are in a case' };
  return { text: String(boxes * each + extra) };
}

/** With `onlyProductId`, this is that product's own "Count this" draft. */
export function openBatchDraft(
  { drafts, account, catalogue, stock, clock, newId },
  mode,
  onlyProductId = '',
) {
  const key = `batch:${account.scope()}:${mode}:${onlyProductId}`;
  const head = () => drafts.get(key);
  const row = (productId) => head() && drafts.get(rowsKey(head().id, productId))?.[productId];

  function startedHead() {
    if (!head()) drafts.set(key, { id: newId(), note: '' });
    return head();
  }

  function putRow(batchId, productId, value) {
    const { [productId]: replaced, ...others } = drafts.get(rowsKey(batchId, productId)) ?? {};
    drafts.set(rowsKey(batchId, productId), value ? { ...others, [productId]: value } : others);
  }

  function enter(productId, entry) {
    // A count is of the moment it was last typed. A delivery was there when it was first typed.
    const moment =
      mode === 'count'
        ? { at: clock.createTimestamp(), expected: stock.onHand(productId) }
        : { at: row(productId)?.at ?? clock.createTimestamp() };
    putRow(startedHead().id, productId, entry && { ...entry, ...moment });
  }

  /** A row's `{ value }` or `{ error }`; empty if it is blank. */
  function read(entry) {
    const error = entry?.parts && caseTotal(entry.parts).error;
    if (error) return { error };
    return entry?.text.trim() ? parseQuantity(entry.text, BATCH_QTY[mode]) : {};
  }

  // Reading every row again on each keystroke would slow a long count down.
  const readBuckets = new WeakMap();
  function rowsIn(bucket) {
    if (!readBuckets.has(bucket)) {
      const rows = Object.entries(bucket).map(([productId, entry]) => {
        const { value, error } = read(entry);
        return { ...entry, productId, qty: value, error };
      });
      readBuckets.set(
        bucket,
        rows.filter(({ qty, error }) => qty !== undefined || error),
      );
    }
    return readBuckets.get(bucket);
  }

  return {
    mode,
    shopId: account.shop().id,
    row,
    read,
    id: () => startedHead().id,
    note: () => head()?.note ?? '',
    setNote: (note) => drafts.set(key, { ...startedHead(), note }),
    caseSize: (productId) => drafts.get(caseSizesKey(productId))?.[productId] ?? '',
    type: (productId, text) => enter(productId, text ? { text } : undefined),

    /** Every row that is not blank, with its `qty` or `error`. */
    rows: () =>
      drafts
        .keys(`rows:${head()?.id}:`)
        .flatMap((bucketKey) => rowsIn(drafts.get(bucketKey)))
        .filter(({ productId }) => catalogue.product(productId)),

    typeCases(productId, parts) {
      const sizes = drafts.get(caseSizesKey(productId));
      if (parseWholeNumber(parts.perCase) > 0 && sizes?.[productId] !== parts.perCase) {
        drafts.set(caseSizesKey(productId), { ...sizes, [productId]: parts.perCase });
      }
      const wasBlank = !row(productId)?.text;
      if (wasBlank) enter(productId, undefined);
      enter(productId, { text: caseTotal(parts).text, parts });
    },

    /** Answers whether the count made at `countedAt` included this delivery row. */
    answer(productId, countedAt, included) {
      putRow(head().id, productId, { ...row(productId), answer: { countedAt, included } });
    },

    /** Ends this draft. Any `rows` given start the next one. */
    restart(rows = []) {
      const id = newId();
      for (const { productId, qty, error, ...entry } of rows) putRow(id, productId, entry);
      drafts.set(key, rows.length > 0 ? { ...head(), id } : undefined);
      dropOrphanRows(drafts);
    },
  };
}
