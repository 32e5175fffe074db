/** What a queued sale, with its `void` if it has one, means to the seller and to stock. */
import { sumOf } from '@corktally/rules/sales';

export const isVoided = (sale) => Boolean(sale.void) && sale.void.syncState !== 'rejected';

export const hasUnsentVoid = (sale) =>
  sale.void?.syncState === 'pending' && sale.syncState !== 'rejected';

export const isPending = (sale) => sale.syncState === 'pending' || hasUnsentVoid(sale);

/** The refusal that the seller should know of: the sale's own or its void's. */
export function refusalOf(sale) {
  if (isVoided(sale)) return undefined;
  return [sale, sale.void].find((entry) => entry?.syncState === 'rejected');
}

export const hasUnseenRefusal = (sale) => refusalOf(sale)?.seen === false;

export const isUnresolved = (sale) => isPending(sale) || hasUnseenRefusal(sale);

/** 'pending', 'synced', 'rejected' or 'voided'. */
export const statusOf = (sale) => (isVoided(sale) ? 'voided' : sale.syncState);

/** The sale's movements of one product that the server had not recorded at `version`. */
export function movementsAfter(sale, productId, version) {
  if (sale.syncState === 'rejected') return [];
  const qty = sumOf(sale.lines, (line) => (line.productId === productId ? line.qty : 0));
  const unrecorded = (entry) => entry.version === null || entry.version > version;
  const movements = [];
  if (unrecorded(sale)) movements.push({ sale, type: 'sale', qtyDelta: -qty, at: sale.at });
  if (isVoided(sale) && unrecorded(sale.void)) {
    movements.push({ sale, type: 'void', qtyDelta: qty, at: sale.at + sale.void.afterMs });
  }
  return movements;
}
