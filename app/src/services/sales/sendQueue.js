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
 * Updates the server versions of pending sales, so that shown stock does not subtract one twice.
 * A pending sale is on the server if its response was lost before its seller signed out, which
 * can only be true of each seller's first request.
 */
export async function reconcilePendingSales(queue, backend, shopId) {
  const pendingSales = queue.all().filter((sale) => sale.shopId === shopId && isPending(sale));
  for (const userId of distinct(pendingSales, 'userId')) {
    const sellerSales = pendingSales.filter((sale) => sale.userId === userId);
    await updateServerVersions(
      queue,
      backend,
      shopId,
      sellerSales.slice(0, LIMITS.salesPerRequest),
    );
  }
}

async function updateServerVersions(queue, backend, shopId, sales) {
  const saleIds = sales.map((sale) => sale.id);
  const { sales: records } = await backend.lookUpSales(shopId, saleIds);
  const recordsById = new Map(records.map((record) => [record.id, record]));

  const saleUpdates = [];
  for (const sale of sales) {
    const record = recordsById.get(sale.id);
    // A restore can delete a recorded sale, so a missing record resets the versions to null.
    const version = record?.version ?? null;
    const voidVersion = record?.voidVersion ?? null;
    if (sale.syncState === 'pending' && sale.version !== version)
      saleUpdates.push({ id: sale.id, version, at: record ? Date.parse(record.at) : sale.at });
    if (sale.void && sale.void.version !== voidVersion)
      await queue.updateVoid(sale.id, { version: voidVersion });
  }
  await queue.updateSales(saleUpdates);
}
