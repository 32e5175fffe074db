import { Router } from 'express';
import { z } from 'zod';
import { idField } from '@corktally/rules/fields';
import { ALL_SHOPS } from '@corktally/rules/reports';
import { answer } from '../middleware/answer.js';
import { requireRole, shopsAllowing } from '../middleware/permit.js';
import { accept } from '../middleware/validate.js';
import { notAllowed } from '../services/Refusal.js';
import { exportReport, findExport } from '../services/reports/exports.js';
import { buildReport } from '../services/reports/report.js';

const BAD_DAY = 'The day must be a real date, such as 2027-01-31';
const BAD_MONTH = 'The month must look like 2027-01';
const shop = z.union([z.literal(ALL_SHOPS), idField('shop')], 'The shop must be an id or "all"');
const day = z.iso.date(BAD_DAY).regex(/^[12]/, BAD_DAY);
const month = z.string(BAD_MONTH).regex(/^[12]\d{3}-(0[1-9]|1[0-2])$/, BAD_MONTH);
const reportInput = z.discriminatedUnion(
  'kind',
  [
    z.object({ kind: z.literal('daily'), period: day, shop }),
    z.object({ kind: z.literal('monthly'), period: month, shop }),
  ],
  'The kind must be daily or monthly',
);

function reportedShops(caller, { shop: shopId }) {
  if (shopId !== ALL_SHOPS) {
    requireRole(caller, shopId, 'viewReports');
    return [shopId];
  }
  const shopIds = shopsAllowing(caller, 'viewAllShops');
  if (shopIds.length === 0) throw notAllowed('Only a super admin can see all shops');
  return shopIds;
}

export function reportRoutes(deps) {
  const reportFor = ({ caller, input }) => buildReport(deps, reportedShops(caller, input), input);
  return Router()
    .get('/reports', accept(reportInput, 'query'), answer(reportFor))
    .post(
      '/reports/pdf',
      accept(reportInput),
      answer(async (req) => exportReport(deps, await reportFor(req), req.input.shop), 201),
    );
}

/** PDF viewers send no session, so the link itself is the secret. */
export function reportFileRoutes(deps) {
  return Router().get('/reports/files/:token/:fileName', async (req, res) => {
    const { pdf, fileName } = await findExport(deps, req.params.token);
    res.type('pdf').set('Content-Disposition', `inline; filename="${fileName}"`).send(pdf);
  });
}
