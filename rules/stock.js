import { LIMITS } from './limits.js';

export const CATEGORIES = ['beer', 'wine', 'spirits', 'other'];

/** What one row of a stock batch may hold, by mode. */
export const BATCH_QTY = {
  receive: { min: 1, max: LIMITS.receiveQty },
  count: { min: 0, max: LIMITS.countQty },
};

/** Returns 'out', 'low' or 'ok'. */
export function stockStatus(onHand, reorderLevel) {
  if (onHand <= 0) return 'out';
  return onHand < reorderLevel ? 'low' : 'ok';
}
