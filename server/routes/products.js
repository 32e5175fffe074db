import { Router } from 'express';
import { newProductInput, productChangesInput } from '@corktally/rules/inputs';
import { answer } from '../middleware/answer.js';
import { permit, shopInBody, shopInQuery, shopOfRecord } from '../middleware/permit.js';
import { accept, sinceQuery } from '../middleware/validate.js';
import { addProduct, changeProduct, listCatalogue } from '../services/products.js';

export function productRoutes(deps) {
  return Router()
    .get(
      '/products',
      permit('viewStock', shopInQuery),
      accept(sinceQuery, 'query'),
      answer(({ actor, input }) => listCatalogue(deps, actor, input.since)),
    )
    .post(
      '/products',
      permit('editProducts', shopInBody),
      accept(newProductInput),
      answer(({ actor, input }) => addProduct(deps, actor, input), 201),
    )
    .patch(
      '/products/:id',
      permit('editProducts', shopOfRecord(deps, 'product')),
      accept(productChangesInput),
      answer(({ actor, params, input }) => changeProduct(deps, actor, params.id, input)),
    );
}
