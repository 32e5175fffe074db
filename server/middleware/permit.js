import { can } from '@corktally/rules/permissions';
import { notAllowed } from '../services/Refusal.js';
import { findShopOf } from '../services/shops.js';
import { idIn } from './validate.js';

export function requireRole(caller, shopId, action) {
  if (!can(caller.roles[shopId], action)) throw notAllowed();
}

export const shopsAllowing = (caller, action) =>
  Object.keys(caller.roles).filter((shopId) => can(caller.roles[shopId], action));

/** Checks the caller's role in the request's shop, and sets `req.actor`. */
export function permit(action, shopOf) {
  return async (req, _res, next) => {
    const shopId = await shopOf(req);
    requireRole(req.caller, shopId, action);
    req.actor = { shopId, userId: req.caller.userId, role: req.caller.roles[shopId] };
    next();
  };
}

export const shopInBody = idIn('body', 'shopId', 'shop');

export const shopInQuery = idIn('query', 'shop', 'shop');

/** The shop that owns the record named by `:id`. */
export function shopOfRecord(deps, kind) {
  const recordId = idIn('params', 'id', kind);
  return (req) => findShopOf(deps, kind, recordId(req));
}
