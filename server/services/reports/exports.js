/** PDFs wait in the database for 15 minutes, so that any server process can hand them out. */
import { ALL_SHOPS, reportFileName } from '@corktally/rules/reports';
import { Refusal } from '../Refusal.js';
import { digest, newToken } from '../secrets.js';
import { MINUTE_MS, shifted } from '../time.js';
import { drawReport } from './pdf.js';

const oldestLive = (now) => shifted(now(), -15 * MINUTE_MS);

export async function exportReport({ db, now, settings }, report, shopId) {
  const { kind, period } = report;
  const createdAt = now();
  const sideBySide = shopId === ALL_SHOPS;
  const pdf = await drawReport(report, { sideBySide, madeAt: createdAt });
  const token = newToken();
  const { id } = await db.row(
    `INSERT INTO report_exports (token_hash, shop_id, kind, period, pdf, created_at)
     VALUES ($1, $2, $3, $4, $5, $6) RETURNING id`,
    [digest(token), sideBySide ? null : shopId, kind, period, pdf, createdAt],
  );
  const fileUri = `${settings.publicUrl}/api/reports/files/${token}/${reportFileName(report)}`;
  return { id, shopId, kind, period, fileUri, createdAt };
}

export async function findExport({ db, now }, token) {
  const found = await db.row(
    'SELECT kind, period, pdf FROM report_exports WHERE token_hash = $1 AND created_at > $2',
    [digest(token), oldestLive(now)],
  );
  if (!found) throw new Refusal(404, 'unknown', 'This link has expired. Export the PDF again');
  return { pdf: found.pdf, fileName: reportFileName(found) };
}

export function deleteOldExports({ db, now }) {
  return db.rows('DELETE FROM report_exports WHERE created_at <= $1', [oldestLive(now)]);
}
