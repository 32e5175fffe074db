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
import { refuseVoid, voidSale } from '../services/voids.js';

const voidInput = z.object({ at: timeField.nullish() });
const lookupInput = z.object({ ids: listField(idField('sale'), 'sales', LIMITS.salesPerRequest) });

export function saleRoutes(deps) {
  const shopOfSale = shopOfRecord(deps, 'sale');

  // Someone who may no longer sell must still learn which of their sales and voids got through.
  function takeSales({ caller: { roles, userId }, input }) {
    const service = can(roles[input.shopId], 'sell') ? recordSales : refuseSales;
    return service(deps, { shopId: input.shopId, userId }, input);
  }

  async function takeVoid(req) {
    const { roles, userId } = req.caller;
    const shopId = await shopOfSale(req);
    const service = can(roles[shopId], 'sell') ? voidSale : refuseVoid;
    return service(deps, { shopId, userId }, req.params.id, req.input.at);
  }

  return Router()
    .post('/sales', accept(saleQueueInput), answer(takeSales))
    .post(
      '/sales/lookup',
      permit('sell', shopInBody),
      accept(lookupInput),
      answer(({ actor, input }) => lookUpSales(deps, actor, input.ids)),
    )
    .post('/sales/:id/void', accept(voidInput), answer(takeVoid));
}
