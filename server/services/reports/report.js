import { findShops } from '../shops.js';
import { periodDays } from '../time.js';
import { figuresOf } from './figures.js';

/** The figures of each shop between its own midnights, and their totals for each currency. */
export function buildReport({ db }, shopIds, { kind, period }) {
  // One snapshot, so that the brands add up to the revenue while tills are selling.
  return db.transaction(async (tx) => {
    const trades = [];
    for (const shop of await findShops(tx, shopIds)) {
      trades.push(await readTrade(tx, shop, kind, period));
    }

    const moneyOf = ({ currency, currencyDecimals }) => ({ currency, currencyDecimals });
    const shops = trades.map((trade) => ({
      shopId: trade.shop.id,
      name: trade.shop.name,
      timezone: trade.shop.timezone,
      ...moneyOf(trade.shop),
      from: trade.bounds[0],
      to: trade.bounds.at(-1),
      ...figuresOf(kind, [trade]),
    }));
    const totals = [...new Set(shops.map((shop) => shop.currency))].map((currency) => {
      const alike = trades.filter((trade) => trade.shop.currency === currency);
      return { ...moneyOf(alike[0].shop), ...figuresOf(kind, alike, { byShop: true }) };
    });
    return { kind, period, shops, totals };
  }, 'REPEATABLE READ');
}

const SOLD_LINES = `
  sum(qty) AS units, sum(qty * unit_price) AS revenue, sum(qty * unit_cost) AS cost
  FROM sale_lines WHERE shop_id = $1 AND at >= $2 AND at < $3 AND sale_id NOT IN (
    SELECT id FROM sales WHERE shop_id = $1 AND at >= $2 AND at < $3 AND status = 'voided'
  )`;

const SOLD = {
  daily: `SELECT brand, ${SOLD_LINES} GROUP BY brand ORDER BY units DESC, brand`,
  monthly: `SELECT sold.*, p.shop_id, p.brand, p.name, p.size_ml
            FROM (SELECT product_id, ${SOLD_LINES} GROUP BY product_id) sold
            JOIN products p ON p.id = sold.product_id`,
};

async function readTrade(tx, shop, kind, period) {
  const { dates, bounds } = periodDays(kind, period, shop.timezone);
  const range = [shop.id, bounds[0], bounds.at(-1)];
  const takings = await tx.rows(
    `SELECT width_bucket(at, $4::timestamptz[]) - 1 AS day, payment_method,
            count(*) AS sales, sum(total) AS revenue
     FROM sales WHERE shop_id = $1 AND at >= $2 AND at < $3 AND status = 'completed'
     GROUP BY 1, 2`,
    [...range, bounds],
  );
  return { shop, dates, bounds, takings, sold: await tx.rows(SOLD[kind], range) };
}
