/** The queue as the signed-in user sees it. */
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { SALE_PAYMENT_METHODS, saleTotal, sumOf, voidTimeLeft } from '@corktally/rules/sales';
import { hasUnseenRefusal, isPending, isVoided, isUnresolved, refusalOf } from './saleStatus.js';

/** What should be in the drawer, by payment method. Voided and rejected sales are left out. */
export function takingsOf(sales) {
  const counted = sales.filter((sale) => !isVoided(sale) && sale.syncState !== 'rejected');
  return SALE_PAYMENT_METHODS.map((method) => ({
    method,
    total: sumOf(counted, (sale) => (sale.paymentMethod === method ? saleTotal(sale.lines) : 0)),
  }));
}

export function createMySales({ queue, account, clock, cache, drafts }, sync) {
  const isMine = (sale) => sale.userId === account.user()?.id;
  const isHere = (sale) => sale.shopId === account.shop()?.id;
  const startOfYesterday = () => subDays(startOfDay(clock.now()), 1).getTime();
  const last = () => queue.all().findLast((sale) => isMine(sale) && isHere(sale));

  /** Milliseconds in which the sale can still be voided; below zero if it cannot. */
  const timeToVoid = (sale) =>
    sale === last() && !sale.void ? voidTimeLeft(sale.at, clock.now()) : -1;

  return {
    last,
    timeToVoid,
    pendingCount: () => sumOf(queue.all(), (sale) => Number(isPending(sale) && isMine(sale))),
    othersPending: () => queue.all().filter((sale) => isPending(sale) && !isMine(sale)),

    /** With nobody signed in these are anyone's, since a rejection can sign its seller out. */
    unseenRefusals: () =>
      queue.all().filter((sale) => hasUnseenRefusal(sale) && (isMine(sale) || !account.user())),

    /** Newest first: this shop's of today and yesterday, and any that still need attention. */
    recent() {
      const since = startOfYesterday();
      const isRecent = (sale) => sale.at >= since && (isHere(sale) || refusalOf(sale));
      return queue
        .all()
        .filter((sale) => isMine(sale) && (isRecent(sale) || isUnresolved(sale)))
        .reverse();
    },

    async voidSale(id, tappedAt = clock.createTimestamp()) {
      const sale = queue.get(id);
      if (sale.void) return;
      if (sale !== last() || voidTimeLeft(sale.at, tappedAt) < 0) {
        throw new Error('Only your last sale can be voided, within 10 minutes');
      }
      await queue.updateVoid(id, { afterMs: Math.max(0, tappedAt - sale.at) });
      sync.request();
    },

    async markSeen(sales) {
      const ownRefusal = (sale) => refusalOf(sale) === sale;
      await queue.updateSales(sales.filter(ownRefusal).map(({ id }) => ({ id, seen: true })));
      for (const sale of sales) {
        if (!ownRefusal(sale)) await queue.updateVoid(sale.id, { seen: true });
      }
    },

    hasUnseenDamage: () => queue.damagedCount() > (drafts.get('damageSeen') ?? 0),
    markDamageSeen: () => drafts.set('damageSeen', queue.damagedCount()),

    /** Drops old settled sales, once the stock saved on this phone includes them. */
    async tidy() {
      const since = startOfYesterday();
      const old = queue.all().filter((sale) => sale.at < since && !isUnresolved(sale));
      for (const shopId of new Set(old.map((sale) => sale.shopId))) {
        const saved = (await cache.savedVersion(shopId)) ?? Infinity;
        const included = (sale) => Math.max(sale.version, sale.void?.version ?? 0) <= saved;
        await queue.forget(old.filter((sale) => sale.shopId === shopId && included(sale)));
      }
    },
  };
}
