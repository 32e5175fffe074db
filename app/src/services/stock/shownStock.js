/** Stock as this phone shows it: the server's figure, moved by what the figure does not include. */
import { shallow } from 'zustand/vanilla/shallow';
import { sumOf } from '@corktally/rules/sales';
import { stockStatus } from '@corktally/rules/stock';
import { isoTime } from '../clock.js';
import { movementsAfter } from '../sales/saleStatus.js';

export function createShownStock({ catalogue, queue }) {
  let summaryCache;

  const unrecorded = (productId, version) =>
    queue.withProduct(productId).flatMap((sale) => movementsAfter(sale, productId, version));

  function onHand(productId) {
    const level = catalogue.level(productId);
    if (!queue.hasProduct(productId)) return level.onHand;
    const uncounted = ({ at, qtyDelta }) => (at > level.countedAt ? qtyDelta : 0);
    return level.onHand + sumOf(unrecorded(productId, level.version), uncounted);
  }

  /** `flagged` is the negative-stock flag, which outlasts a delivery. */
  function standing(id) {
    const count = onHand(id);
    return {
      onHand: count,
      status: stockStatus(count, catalogue.product(id)?.reorderLevel),
      flagged: count < 0 || catalogue.level(id).negativeStock,
    };
  }

  function countByStatus() {
    const summary = { all: catalogue.active().length, ok: 0, low: 0, out: 0, flagged: 0 };
    for (const product of catalogue.active()) {
      const { status, flagged } = standing(product.id);
      summary[status] += 1;
      if (flagged) {
        summary.flagged += 1;
        summary.flaggedId = product.id;
      }
    }
    return summary;
  }

  return {
    onHand,
    standing,

    /** Counts the active products that are low, out or flagged as negative. Memoized. */
    getSummary() {
      const inputs = [catalogue.active(), catalogue.version(), queue.all()];
      if (!shallow(inputs, summaryCache?.inputs))
        summaryCache = { inputs, summary: countByStatus() };
      return summaryCache.summary;
    },

    /** The queue's rows for the top of a history, above `recorded` (its first page, if loaded). */
    pendingHistory(productId, recorded) {
      const level = catalogue.level(productId);
      let balance = recorded ? (recorded.movements[0]?.balance ?? 0) : level.onHand;
      const version = recorded?.movements.length ? recorded.version : level.version;
      return unrecorded(productId, version)
        .sort((a, b) => a.at - b.at)
        .map(({ sale, type, qtyDelta, at }) => ({
          id: `${sale.id}:${type}`,
          type,
          qtyDelta,
          at: isoTime(at),
          userName: sale.sellerName,
          pending: (type === 'void' ? sale.void : sale).syncState === 'pending',
          note: at > level.countedAt ? null : 'Already included in a later count',
          balance: at > level.countedAt ? (balance += qtyDelta) : balance,
        }))
        .reverse();
    },
  };
}
