import { LIMITS } from '@corktally/rules/limits';
import { BackendError } from '../BackendError.js';
import { isoTime } from '../clock.js';
import { hasUnsentVoid, isPending } from './saleStatus.js';

const VOID_REFUSALS = [403, 404, 409];

const distinct = (sales, field) => new Set(sales.map((sale) => sale[field]));

/** Sends one seller's sales and voids in the order they were made. Stops at the first failure. */
export async function sendQueue({ queue, deviceId }, backend, userId) {
  const waiting = queue.all().filter((sale) => sale.userId === userId && isPending(sale));
  for (const shopId of distinct(waiting, 'shopId')) {
    const ofShop = waiting.filter((sale) => sale.shopId === shopId);
    let batch = [];
    for (const sale of ofShop) {
      if (sale.syncState === 'pending') batch.push(sale);
      // A void must arrive while its sale is still the last one on record.
      if (sale.void || batch.length === LIMITS.salesPerRequest || sale === ofShop.at(-1)) {
        if (batch.length > 0) await sendSales(queue, backend, { shopId, deviceId }, batch);
        batch = [];
        if (sale.void) await sendVoid(queue, backend, queue.get(sale.id));
      }
    }
  }
}

async function sendSales(queue, backend, till, batch) {
  const sales = batch.map(({ id, at, paymentMethod, lines }) => ({
    id,
    at: isoTime(at),
    paymentMethod,
    lines: lines.map(({ productId, qty, unitPrice }) => ({ productId, qty, unitPrice })),
  }));
  const { results } = await backend.sendSales({ ...till, sales }).catch((error) => {
    if (error.status === 403 && error.data?.results) return error.data;
    throw error;
  });
  if (batch.some((sale, i) => results?.[i]?.id !== sale.id)) throw BackendError.offline();

  await queue.updateSales(
    results.map(({ id, syncState, message, at, version }) =>
      syncState === 'synced'
        ? { id, syncState, version, at: Date.parse(at) }
        : { id, syncState, message },
    ),
  );
}

async function sendVoid(queue, backend, sale) {
  if (!hasUnsentVoid(sale)) return;
  const outcome = await backend.sendVoid(sale.id, isoTime(sale.at + sale.void.afterMs)).then(
    ({ voidVersion }) => ({ syncState: 'synced', version: voidVersion }),
    (error) => {
      if (!VOID_REFUSALS.includes(error.status)) throw error;
      return { syncState: 'rejected', message: error.message };
    },
  );
  await queue.updateVoid(sale.id, outcome);
}

/**
 * Learns which pending sales the server already holds, because their reply was lost before their
 * seller signed out. Only each seller's first request can have gone that way.
 */
export async function noteRecordedSales(queue, backend, shopId) {
  const waiting = queue.all().filter((sale) => sale.shopId === shopId && isPending(sale));
  for (const userId of distinct(waiting, 'userId')) {
    const ids = waiting.filter((sale) => sale.userId === userId).map((sale) => sale.id);
    const { sales } = await backend.lookUpSales(shopId, ids.slice(0, LIMITS.salesPerRequest));
    await queue.updateSales(
      sales
        .filter(({ id, version }) => queue.get(id).version !== version)
        .map(({ id, version, at }) => ({ id, version, at: Date.parse(at) })),
    );
    for (const { id, voidVersion } of sales) {
      if (voidVersion && queue.get(id).void?.version === null)
        await queue.updateVoid(id, { version: voidVersion });
    }
  }
}
