import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { memo } from 'react';
import { formatMinorUnits } from '@corktally/rules/money';
import { productTitle, sizeLabel } from '@corktally/rules/products';
import { reportTables } from '@corktally/rules/reportTables';
import Figures from '../../components/Figures.js';
import ReportTable from './ReportTable.js';
import RevenueChart from './RevenueChart.js';

const productLabel = (product) => `${productTitle(product)}\n${sizeLabel(product.sizeMl)}`;
const dayLabel = (date) => format(parseISO(date), 'EEE d MMM');

export default memo(function ReportFigures({ report, sideBySide }) {
  const tables = reportTables(report, { sideBySide, dayLabel, productLabel });
  const named = (label, { currency }) =>
    report.totals.length > 1 ? `${label}, ${currency}` : label;
  // One shop's summary reads best as tiles; several need its columns.
  const tiles = sideBySide
    ? report.totals.map((total) => [
        named('Revenue of all shops', total),
        formatMinorUnits(total.revenue, total),
      ])
    : tables.shift().rows;

  return (
    <>
      <Figures figures={tiles} />
      {report.kind === 'monthly' &&
        report.totals.map((total) => (
          <RevenueChart
            key={total.currency}
            title={named('The month at a glance', total)}
            total={total}
            dayLabel={dayLabel}
          />
        ))}
      {tables.map((table) => (
        <ReportTable key={table.title} table={table} sideBySide={sideBySide} />
      ))}
    </>
  );
});
