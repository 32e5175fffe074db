import { isPending } from './sales/saleStatus.js';
import { reconcilePendingSales, sendQueue } from './sales/sendQueue.js';
import { correctRowTimestamps } from './stock/batchDraft.js';

/** Sends the queue, then fetches changes. The queue goes first, since GET /me can end the session. */
export async function runSyncRound(services, { wasOnline }) {
  const { account, queue, catalogue } = services;
  await queue.load();
  const user = account.user();
  if (!user) return;

  await account.call(async (backend) => {
    // The device clock may have changed while offline, and a synced sale's time is final.
    if (!wasOnline && queue.all().some(isPending))
      await fetchAndCalibrateClock(services, backend.fetchServerTime);
    await sendQueue(services, backend, user.id);
  });
  await account.refresh((backend, since) =>
    fetchAndCalibrateClock(services, () => backend.fetchAccount(since)),
  );
  await catalogue.refresh((shopId, since) =>
    account.call((backend) => fetchChanges(services, backend, shopId, since)),
  );
}

async function fetchChanges(services, backend, shopId, since) {
  // Levels first, so that each level's product is in the response that follows.
  const { levels, cursor } = await fetchAndCalibrateClock(services, () =>
    backend.fetchLevels(shopId, since),
  );
  const version = Number(cursor);
  if (version === since) return undefined;

  const { products } = await backend.fetchCatalogue(shopId, version < since ? undefined : since);
  await reconcilePendingSales(services.queue, backend, shopId);
  return { products, levels, version };
}

/** Also corrects the unsent timestamps that a fast device clock put in the future. */
async function fetchAndCalibrateClock({ clock, queue, drafts }, sendRequest) {
  const { response, correctionMs } = await clock.calibrateOffset(sendRequest);
  const now = clock.now();
  const correctTimestamp = (at) => (at > now ? Math.min(at + correctionMs, now) : at);

  correctRowTimestamps(drafts, correctTimestamp);
  const futureSales = queue.all().filter((sale) => sale.version === null && sale.at > now);
  await queue.updateSales(futureSales.map(({ id, at }) => ({ id, at: correctTimestamp(at) })));
  return response;
}
