/** Lays a report out as tables of text, for the PDF and for the screen. */
import { formatMinorUnits } from './money.js';
import { toComparisonKey } from './reports.js';
import { SALE_PAYMENT_METHODS, PAYMENT_NAMES } from './sales.js';

const SUMMARY = [
  ['Total revenue', 'money', (figures) => figures.revenue],
  ['Gross margin', 'money', (figures) => figures.grossMargin],
  ['Sales', 'count', (figures) => figures.transactionCount],
  ['Average sale', 'money', (figures) => figures.averageSale],
  ['Units sold', 'count', (figures) => figures.units],
];

const PAYMENTS = SALE_PAYMENT_METHODS.map((method) => [
  PAYMENT_NAMES[method],
  'money',
  (figures) => figures.payments[method],
]);

const MEASURES = { units: 'count', revenue: 'money' };

/**
 * Returns `[{ title, head, rows, foot }]`, where `head`, `foot` and each row are arrays of text.
 * With `sideBySide`, each shop has a column and each currency a total column.
 */
export function reportTables(report, { sideBySide, locale, dayLabel, productLabel }) {
  const totalName = (total) => (report.totals.length > 1 ? `Total ${total.currency}` : 'Total');
  const totals = report.totals.map((total) => ({ ...total, name: totalName(total) }));
  const columns = sideBySide ? [...report.shops, ...totals] : report.shops;
  const counts = new Intl.NumberFormat(locale);
  const show = (kind, value, column) =>
    kind === 'money' ? formatMinorUnits(value, column, locale) : counts.format(value);

  const cells = ([label, kind, valueOf]) => [
    label,
    ...columns.map((column) => show(kind, valueOf(column) ?? 0, column)),
  ];
  const perColumn = (title, heading, lines, foot) => ({
    title,
    head: [heading, ...columns.map((column) => (sideBySide ? column.name : 'Amount'))],
    rows: lines.map(cells),
    foot: foot && cells(foot),
  });
  const totalOf = (measure) => ['Total', MEASURES[measure], (column) => column[measure]];

  function unitsAndRevenue(title, heading, entries, labelOf, withTotal) {
    const [shop] = columns;
    const row = (label, { units, revenue }) => [
      label,
      show('count', units),
      show('money', revenue, shop),
    ];
    return {
      title,
      head: [heading, 'Units', 'Revenue'],
      rows: entries.map((entry) => row(labelOf(entry), entry)),
      foot: withTotal && row('Total', shop),
    };
  }

  function brandTables() {
    if (!sideBySide)
      return [
        unitsAndRevenue('By brand', 'Brand', columns[0].brands, (entry) => entry.brand, true),
      ];
    const byKey = (brands) => new Map(brands.map((entry) => [toComparisonKey(entry.brand), entry]));
    const sold = new Map(columns.map((column) => [column, byKey(column.brands)]));
    const brands = [...byKey(totals.flatMap((total) => total.brands))];
    const table = (title, measure) => {
      const lines = brands.map(([key, { brand }]) => [
        brand,
        MEASURES[measure],
        (column) => sold.get(column).get(key)?.[measure],
      ]);
      return perColumn(title, 'Brand', lines, totalOf(measure));
    };
    return [table('Revenue by brand', 'revenue'), table('Units by brand', 'units')];
  }

  function topTable(list, measure) {
    const title = `Top products by ${measure}`;
    if (!sideBySide) return unitsAndRevenue(title, 'Product', columns[0][list], productLabel);
    const lines = totals.flatMap((total) =>
      total[list].map((entry) => [
        productLabel(entry),
        MEASURES[measure],
        (column) => (column === total ? entry : entry.byShop[column.shopId])?.[measure],
      ]),
    );
    return perColumn(title, 'Product', lines);
  }

  function dayTable() {
    const lines = columns[0].days.map(({ date }, i) => [
      dayLabel(date),
      'money',
      (column) => column.days[i].revenue,
    ]);
    return perColumn('Revenue per day', 'Day', lines, totalOf('revenue'));
  }

  const details =
    report.kind === 'daily'
      ? brandTables()
      : [topTable('topByUnits', 'units'), topTable('topByRevenue', 'revenue'), dayTable()];
  return [
    perColumn('Summary', 'Figure', SUMMARY),
    perColumn('By payment', 'Paid by', PAYMENTS),
    ...details,
  ];
}
