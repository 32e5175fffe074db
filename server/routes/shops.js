import { Router } from 'express';
import { shopInput } from '@corktally/rules/inputs';
import { answer } from '../middleware/answer.js';
import { refuseLostAccess } from '../middleware/session.js';
import { accept } from '../middleware/validate.js';
import { SHOP_OPTIONS } from '../services/shopOptions.js';
import { addShop } from '../services/shops.js';

export function shopRoutes(deps) {
  return Router()
    .get(
      '/shops/options',
      refuseLostAccess,
      answer(() => SHOP_OPTIONS),
    )
    .post(
      '/shops',
      refuseLostAccess,
      accept(shopInput),
      answer(({ caller, input }) => addShop(deps, caller.userId, input), 201),
    );
}
