import { noteRecordedSales, sendQueue } from './sales/sendQueue.js';

/** Sends the queue, then fetches what changed. The queue goes first: asking can sign a user out. */
export async function syncRound(parts) {
  const { account, queue, catalogue } = parts;
  await queue.load();
  const user = account.user();
  if (!user) return;

  await account.call((backend) => sendQueue(parts, backend, user.id));
  await account.refresh();
  await catalogue.refresh((shopId, since) =>
    account.call((backend) => fetchChanges(queue, backend, shopId, since)),
  );
}

async function fetchChanges(queue, backend, shopId, since) {
  // Stock first, so that every level fetched has its product in the reply that follows.
  const { levels, cursor } = await backend.fetchLevels(shopId, since);
  const version = Number(cursor);
  if (version === since) return undefined;

  const { products } = await backend.fetchCatalogue(shopId, version < since ? undefined : since);
  await noteRecordedSales(queue, backend, shopId);
  return { products, levels, version };
}
