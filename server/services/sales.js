import { checkInput } from '@corktally/rules/fields';
import { saleInput } from '@corktally/rules/inputs';
import { saleTotal } from '@corktally/rules/sales';
import { columnsOf } from '../config/database.js';
import { termsAtSale } from './productHistory.js';
import { notAllowed } from './Refusal.js';
import { writeToShop } from './shopVersion.js';
import { appendMovements, movementsOfSale } from './stock/ledger.js';
import { noLaterThan } from './time.js';

const LOST_PERMISSION = 'You can no longer sell in this shop';

const synced = ({ id, at, version }) => ({ id, syncState: 'synced', message: null, at, version });
const rejected = (id, message) => ({ id, syncState: 'rejected', message });

/** Records each sale once, and gives each its own result, in order. */
export function recordSales(deps, actor, { deviceId, sales }) {
  const checked = sales.map((sale) => checkInput(saleInput, sale));
  const validSales = checked.flatMap(({ value }) => value ?? []);
  const ids = sales.map(idOf);

  return writeToShop(deps, actor, async (write) => {
    const [recordedSales, pricedSales] = await Promise.all([
      findSales(write.tx, ids),
      withTerms(write, validSales),
    ]);

    const results = new Map();
    for (const sale of recordedSales) {
      const isInShop = sale.shopId === write.shopId;
      results.set(
        sale.id,
        isInShop ? synced(sale) : rejected(sale.id, 'This sale belongs to another shop'),
      );
    }

    const accepted = [];
    const newSales = pricedSales.filter((sale) => !results.has(sale.id));
    for (const sale of newSales) {
      // One request may hold the same sale twice.
      if (results.get(sale.id)?.syncState === 'synced') continue;
      const problem = problemWith(sale.lines);
      results.set(sale.id, problem ? rejected(sale.id, problem) : synced(sale));
      if (!problem) accepted.push(sale);
    }
    if (accepted.length > 0) await insertSales(write, deviceId, accepted);

    return { results: inOrder(sales, results, (i) => checked[i].errors[0].message) };
  });
}

/** The 403 for someone who may not sell here. Their sales already on record still count. */
export async function refuseSales({ db }, { shopId, userId }, { sales }) {
  const recorded = await findSales(db, sales.map(idOf));
  const theirs = recorded.filter((sale) => sale.shopId === shopId && sale.userId === userId);
  const results = new Map(theirs.map((sale) => [sale.id, synced(sale)]));
  throw notAllowed(LOST_PERMISSION, { results: inOrder(sales, results, () => LOST_PERMISSION) });
}

/** Tells a phone which of the sales in its queue, whoever made them, stock already includes. */
export async function lookUpSales({ db }, { shopId }, ids) {
  const recorded = (await findSales(db, ids)).filter((sale) => sale.shopId === shopId);
  return {
    sales: recorded.map(({ id, at, version, voidVersion }) => ({ id, at, version, voidVersion })),
  };
}

const idOf = (sale) => saleInput.shape.id.safeParse(sale?.id).data ?? null;

function inOrder(sales, results, reasonAt) {
  return sales.map((sale, i) => {
    const id = typeof sale?.id === 'string' ? sale.id : null;
    const result = results.get(id?.toLowerCase());
    return result ? { ...result, id } : rejected(id, reasonAt(i));
  });
}

function findSales(db, ids) {
  return db.rows(
    'SELECT id, shop_id, user_id, at, version, void_version FROM sales WHERE id = ANY($1)',
    [ids],
  );
}

async function withTerms(write, sales) {
  const dated = sales.map(({ id, at: phoneTime, paymentMethod, lines }) => {
    const at = noLaterThan(write.now, phoneTime).toISOString();
    return {
      id,
      at,
      paymentMethod,
      total: saleTotal(lines),
      version: write.version,
      lines: lines.map((line, i) => ({ saleId: id, at, lineNo: i + 1, ...line })),
    };
  });
  const lines = dated.flatMap((sale) => sale.lines);
  const terms = await termsAtSale(write, lines);
  lines.forEach((line, i) => Object.assign(line, terms[i]));
  return dated;
}

function problemWith(lines) {
  if (lines.some((line) => line.brand === null))
    return 'A product in this sale is not in this shop';
  if (lines.some((line) => !line.knownPrice))
    return 'A price in this sale is not one the product has had';
  return null;
}

async function insertSales(write, deviceId, sales) {
  const lines = sales.flatMap((sale) => sale.lines);
  const movements = sales.flatMap((sale) => movementsOfSale('sale', sale));
  const salesInserted = write.tx.rows(
    `WITH heads AS (
       INSERT INTO sales (shop_id, user_id, device_id, received_at, version,
                          id, at, payment_method, total)
       SELECT $1, $2, $3, $4, $5, *
       FROM unnest($6::uuid[], $7::timestamptz[], $8::text[], $9::bigint[])
     )
     INSERT INTO sale_lines (shop_id, sale_id, at, line_no, product_id,
                             brand, qty, unit_price, unit_cost)
     SELECT $1, * FROM unnest($10::uuid[], $11::timestamptz[], $12::int[], $13::uuid[],
                              $14::text[], $15::int[], $16::bigint[], $17::bigint[])`,
    [
      write.shopId,
      write.userId,
      deviceId,
      write.now,
      write.version,
      ...columnsOf(sales, ['id', 'at', 'paymentMethod', 'total']),
      ...columnsOf(lines, ['saleId', 'at', 'lineNo', 'productId']),
      ...columnsOf(lines, ['brand', 'qty', 'unitPrice', 'unitCost']),
    ],
  );
  await Promise.all([salesInserted, appendMovements(write, movements)]);
}
