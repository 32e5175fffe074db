/**
 * A delivery or count being typed. Its head holds the batch's id and note; its rows are filed in
 * buckets under that id, so that replacing the head ends the draft in one write.
 */
import { BATCH_QTY } from '@corktally/rules/stock';
import { parseQuantity, parseWholeNumber } from '@corktally/rules/typedNumbers';
import { bucketOf } from '../localStore.js';
import { addTallies, tallyRows } from './batchTally.js';

const rowsKey = (batchId, productId) => `rows:${batchId}:${bucketOf(productId)}`;
const caseSizesKey = (productId) => `caseSizes:${bucketOf(productId)}`;

// Buckets are immutable, so a keystroke parses only the one that it replaced.
const parsedBuckets = new WeakMap();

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

/** Returns cases × perCase + loose as `{ text }`, or `{ text: '', error, invalidPart }`. */
function calculateCaseTotal(parts) {
  if (!parts.cases.trim() && !parts.loose.trim()) return { text: '' };

  const numbers = {};
  for (const [name, text] of Object.entries(parts)) {
    numbers[name] = parseWholeNumber(text.trim() || '0');
    if (numbers[name] === null) return { text: '', error: 'Use whole numbers', invalidPart: name };
  }
  const { cases, perCase, loose } = numbers;
  if (cases > 0 && perCase === 0)
    return { text: '', error: 'Enter how many are in a case', invalidPart: 'perCase' };
  return { text: String(cases * perCase + loose) };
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

  /** Returns a row's `{ value }` or `{ error, invalidPart }`, or `{}` if it is blank. */
  function read(entry) {
    const { error, invalidPart } = entry?.parts ? calculateCaseTotal(entry.parts) : {};
    if (error) return { error, invalidPart };
    return entry?.text.trim() ? parseQuantity(entry.text, BATCH_QTY[mode]) : {};
  }

  function parseBucket(bucket) {
    const rows = Object.entries(bucket)
      .filter(([productId]) => catalogue.product(productId))
      .map(([productId, entry]) => parseRow(productId, entry))
      .filter(({ qty, error }) => qty !== undefined || error);
    return { rows, tally: tallyRows(rows), products: catalogue.all() };
  }

  function parseRow(productId, entry) {
    const { value, error } = read(entry);
    const qty = entry.includedDeliveryQty ? value - entry.includedDeliveryQty : value;
    return { ...entry, productId, qty, error };
  }

  function getParsedBuckets() {
    return drafts.keys(`rows:${head()?.id}:`).map((bucketKey) => {
      const bucket = drafts.get(bucketKey);
      if (parsedBuckets.get(bucket)?.products !== catalogue.all())
        parsedBuckets.set(bucket, parseBucket(bucket));
      return parsedBuckets.get(bucket);
    });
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
    rows: () => getParsedBuckets().flatMap(({ rows }) => rows),
    getParsedRow: (productId) => parseRow(productId, row(productId)),
    getTally: () => addTallies(getParsedBuckets().map(({ tally }) => tally)),

    typeCases(productId, parts) {
      const sizes = drafts.get(caseSizesKey(productId));
      if (parseWholeNumber(parts.perCase) > 0 && sizes?.[productId] !== parts.perCase) {
        drafts.set(caseSizesKey(productId), { ...sizes, [productId]: parts.perCase });
      }
      const wasBlank = !row(productId)?.text;
      if (wasBlank) enter(productId, undefined);
      enter(productId, { text: calculateCaseTotal(parts).text, parts });
    },

    /** Answers whether the count made at `countedAt` included this delivery row. */
    answer(productId, countedAt, included) {
      putRow(head().id, productId, { ...row(productId), answer: { countedAt, included } });
    },

    /**
     * Records that a counted row includes `qty` units of a delivery confirmed after it. They are
     * subtracted from the row, since the server adds later deliveries on top of a count.
     */
    setIncludedDeliveryQty(productId, qty) {
      putRow(head().id, productId, { ...row(productId), includedDeliveryQty: qty });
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
