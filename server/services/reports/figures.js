import { productLabel } from '@corktally/rules/products';
import { toComparisonKey } from '@corktally/rules/reports';
import { SALE_PAYMENT_METHODS, sumOf } from '@corktally/rules/sales';

const TOP_COUNT = 10;
const alphabetical = new Intl.Collator('en').compare;

const total = (rows, field) => sumOf(rows, (row) => row[field]);

/** Adds up the trade of one or more shops that share a currency. */
export function figuresOf(kind, trades, { byShop = false } = {}) {
  const takings = trades.flatMap((trade) => trade.takings);
  const sold = trades.flatMap((trade) => trade.sold);
  const revenueWhere = (field, value) =>
    total(
      takings.filter((row) => row[field] === value),
      'revenue',
    );
  const revenue = total(takings, 'revenue');
  const transactionCount = total(takings, 'sales');

  const figures = {
    revenue,
    units: total(sold, 'units'),
    transactionCount,
    averageSale: transactionCount && Math.round(revenue / transactionCount),
    grossMargin: revenue - total(sold, 'cost'),
    payments: Object.fromEntries(
      SALE_PAYMENT_METHODS.map((method) => [method, revenueWhere('paymentMethod', method)]),
    ),
  };
  if (kind === 'daily') return { ...figures, brands: brandsOf(sold) };

  // Each shop has its own products, so across shops a bottle is known by its name and size.
  const products = grouped(sold, (row) =>
    trades.length > 1 ? toComparisonKey(productLabel(row)) : row.productId,
  );
  const top = (first, second) =>
    ranked(products, first, second)
      .slice(0, TOP_COUNT)
      .map((group) => topEntry(group, byShop));
  return {
    ...figures,
    topByUnits: top('units', 'revenue'),
    topByRevenue: top('revenue', 'units'),
    days: trades[0].dates.map((date, day) => ({ date, revenue: revenueWhere('day', day) })),
  };
}

function grouped(rows, keyOf) {
  const groups = new Map();
  for (const row of rows) {
    const key = keyOf(row);
    if (!groups.has(key)) groups.set(key, { key, rows: [], units: 0, revenue: 0 });
    const group = groups.get(key);
    group.rows.push(row);
    group.units += row.units;
    group.revenue += row.revenue;
  }
  return [...groups.values()];
}

const ranked = (groups, first, second) =>
  groups.toSorted(
    (a, b) => b[first] - a[first] || b[second] - a[second] || alphabetical(a.key, b.key),
  );

function brandsOf(sold) {
  const brands = ranked(
    grouped(sold, (row) => toComparisonKey(row.brand)),
    'revenue',
    'units',
  );
  return brands.map(({ rows, units, revenue }) => ({ brand: rows[0].brand, units, revenue }));
}

function topEntry({ rows, units, revenue }, byShop) {
  const [{ productId, brand, name, sizeMl }] = rows;
  const entry = { productId, brand, name, sizeMl, units, revenue };
  if (!byShop) return entry;
  const shares = grouped(rows, (row) => row.shopId).map((shop) => [
    shop.key,
    { units: shop.units, revenue: shop.revenue },
  ]);
  return { ...entry, byShop: Object.fromEntries(shares) };
}
