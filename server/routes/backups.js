import { Router } from 'express';
import { restoreInput } from '@corktally/rules/inputs';
import { answer } from '../middleware/answer.js';
import { permit, shopInBody, shopInQuery, shopOfRecord } from '../middleware/permit.js';
import { accept } from '../middleware/validate.js';
import { backUpShop, listBackups } from '../services/backups/backups.js';
import { restoreBackup } from '../services/backups/restore.js';
import { previewRestore } from '../services/backups/restorePreview.js';

export function backupRoutes(deps) {
  const restore = ({ actor, params, input }) =>
    input.confirmName
      ? restoreBackup(deps, actor, params.id, input)
      : previewRestore(deps, params.id);

  return Router()
    .get(
      '/backups',
      permit('manageBackups', shopInQuery),
      answer(({ actor }) => listBackups(deps, actor.shopId)),
    )
    .post(
      '/backups',
      permit('manageBackups', shopInBody),
      answer(({ actor }) => backUpShop(deps, actor.shopId, 'manual'), 201),
    )
    .post(
      '/backups/:id/restore',
      permit('manageBackups', shopOfRecord(deps, 'backup')),
      accept(restoreInput),
      answer(restore),
    );
}
