import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { setImmediate as otherWork } from 'node:timers/promises';
import PDFDocument from 'pdfkit';
import { productLabel } from '@corktally/rules/products';
import { reportTables } from '@corktally/rules/reportTables';

const { resolve } = createRequire(import.meta.url);
const REGULAR = resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
const BOLD = resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');

const LOCALE = 'en-US';
const INK = {
  brand: '#0F5C4A',
  tint: '#E3F1EC',
  line: '#E2E6E3',
  text: '#16201D',
  quiet: '#56625E',
};
const FIGURE_WIDTH = 96;
// What fits across a landscape page. A longer chain's table is printed in parts.
const FIGURES_ACROSS = 6;
const ROOM_FOR_A_START = 90;

const dateText = (date, options) =>
  new Date(date).toLocaleString('en-GB', { timeZone: 'UTC', ...options });
const dayLabel = (date) => dateText(date, { weekday: 'short', day: 'numeric', month: 'short' });

export async function drawReport(report, { sideBySide, madeAt }) {
  const daily = report.kind === 'daily';
  const name = sideBySide ? 'All shops' : report.shops[0].name;
  const period = dateText(
    report.period,
    daily ? { dateStyle: 'full' } : { month: 'long', year: 'numeric' },
  );
  const subject = `${daily ? 'Daily' : 'Monthly'} sales report: ${period} (${report.period})`;
  const { timezone } = report.shops[0];
  const made = dateText(madeAt, { dateStyle: 'long', timeStyle: 'short', timeZone: timezone });

  const doc = new PDFDocument({
    size: 'A4',
    layout: sideBySide && report.shops.length > 2 ? 'landscape' : 'portrait',
    margin: 44,
    font: REGULAR,
    bufferPages: true,
    info: { Title: `${name}: ${period}`, Creator: 'Corktally', CreationDate: madeAt },
  });
  doc.font(BOLD).fontSize(22).fillColor(INK.brand).text(name);
  doc.font(REGULAR).fontSize(13).fillColor(INK.text).text(subject);
  doc.fontSize(9).fillColor(INK.quiet).text(`Made ${made} (${timezone})`);

  const tables = reportTables(report, { sideBySide, locale: LOCALE, dayLabel, productLabel });
  for (const table of tables) {
    for (let start = 1; start < table.head.length; start += FIGURES_ACROSS) {
      await drawTable(doc, table, (cells) => [
        cells[0],
        ...cells.slice(start, start + FIGURES_ACROSS),
      ]);
    }
  }
  numberPages(doc);
  doc.end();
  return buffer(doc);
}

async function drawTable(doc, { title, head, rows, foot }, partOf) {
  if (doc.y + ROOM_FOR_A_START > doc.page.maxY()) doc.addPage();
  else doc.y += 18;
  doc.font(BOLD).fontSize(12).fillColor(INK.text).text(title).moveDown(0.4);
  doc.font(REGULAR).fontSize(9);
  if (rows.length === 0) return void doc.text('No sales recorded');

  const table = doc.table({
    headerRows: 1,
    defaultStyle: {
      border: [0, 0, 0.5, 0],
      borderColor: INK.line,
      padding: [2.5, 6],
      textColor: INK.text,
    },
    columnStyles: (column) =>
      column === 0 ? { width: '*' } : { width: FIGURE_WIDTH, align: { x: 'right' } },
  });
  const bold = (cells, style) =>
    partOf(cells).map((text) => ({ text, font: { src: BOLD }, ...style }));
  table.row(bold(head, { backgroundColor: INK.tint }));
  for (const row of rows) {
    table.row(partOf(row));
    // Layout is slow work on the thread that also answers the tills.
    await otherWork();
  }
  if (foot) table.row(bold(foot));
  table.end();
}

function numberPages(doc) {
  const { count } = doc.bufferedPageRange();
  for (let page = 0; page < count; page += 1) {
    doc.switchToPage(page);
    doc.font(REGULAR).fontSize(8).fillColor(INK.quiet);
    doc.text(
      `Corktally · page ${page + 1} of ${count}`,
      doc.page.margins.left,
      doc.page.height - 32,
      { lineBreak: false },
    );
  }
}
