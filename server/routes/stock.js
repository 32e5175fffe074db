import { Router } from 'express';
import { z } from 'zod';
import { batchInput } from '@corktally/rules/inputs';
import { answer } from '../middleware/answer.js';
import { permit, shopInBody, shopInQuery, shopOfRecord } from '../middleware/permit.js';
import { accept, cursorField, sinceQuery } from '../middleware/validate.js';
import { confirmBatch } from '../services/stock/batches.js';
import { previewBatch } from '../services/stock/batchPreview.js';
import { HISTORY_CURSOR, listMovements } from '../services/stock/history.js';
import { listLevels } from '../services/stock/levels.js';

const historyQuery = z.object({ after: cursorField(HISTORY_CURSOR) });

export function stockLedgerRoutes(deps) {
  const batchChecks = [permit('moveStock', shopInBody), accept(batchInput)];
  return Router()
    .get(
      '/stock',
      permit('viewStock', shopInQuery),
      accept(sinceQuery, 'query'),
      answer(({ actor, input }) => listLevels(deps, actor, input.since)),
    )
    .get(
      '/stock/:id/movements',
      permit('viewStock', shopOfRecord(deps, 'product')),
      accept(historyQuery, 'query'),
      answer(({ actor, params, input }) => listMovements(deps, actor, params.id, input.after)),
    )
    .post(
      '/stock/batches',
      batchChecks,
      answer(({ actor, input }) => confirmBatch(deps, actor, input), 201),
    )
    .post(
      '/stock/batches/preview',
      batchChecks,
      answer(({ actor, input }) => previewBatch(deps, actor, input)),
    );
}
