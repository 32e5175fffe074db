import { Router } from 'express';
import { z } from 'zod';
import { idField, listField, timeField } from '@corktally/rules/fields';
import { saleQueueInput } from '@corktally/rules/inputs';
import { LIMITS } from '@corktally/rules/limits';
import { can } from '@corktally/rules/permissions';
import { answer } from '../middleware/answer.js';
import { permit, shopInBody, shopOfRecord } from '../middleware/permit.js';
import { accept } from '../middleware/validate.js';
import { lookUpSales, recordSales, refuseSales } from '../services/sales.js';
import { voidSale } from '../services/voids.js';

const voidInput = z.object({ at: timeField.nullish() });
const lookupInput = z.object({ ids: listField(idField('sale'), 'sales', LIMITS.salesPerRequest) });

export function saleRoutes(deps) {
  // The role is checked after the input here, because the 403 carries a result for each sale.
  function takeSales({ caller, input }) {
    const service = can(caller.roles[input.shopId], 'sell') ? recordSales : refuseSales;
    return service(deps, { shopId: input.shopId, userId: caller.userId }, input);
  }

  return Router()
    .post('/sales', accept(saleQueueInput), answer(takeSales))
    .post(
      '/sales/lookup',
      permit('sell', shopInBody),
      accept(lookupInput),
      answer(({ actor, input }) => lookUpSales(deps, actor, input.ids)),
    )
    .post(
      '/sales/:id/void',
      permit('sell', shopOfRecord(deps, 'sale')),
      accept(voidInput),
      answer(({ actor, params, input }) => voidSale(deps, actor, params.id, input.at)),
    );
}
