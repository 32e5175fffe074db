/** Puts the phone's services together. Screens reach all of them through the till. */
import { createAccount } from './account.js';
import { createCatalogue } from './catalogue/catalogue.js';
import { createShopCache } from './catalogue/shopCache.js';
import { createChangeStore } from './changeStore.js';
import { createClock } from './clock.js';
import { createDrafts } from './drafts.js';
import { createLocalStore, succeeds } from './localStore.js';
import { createCart } from './sales/cart.js';
import { createMySales } from './sales/mySales.js';
import { createSaleQueue } from './sales/saleQueue.js';
import { dropOrphanRows, listDraftRows, openBatchDraft } from './stock/batchDraft.js';
import { confirmDraft, previewDraft, reviewRows } from './stock/batchReview.js';
import { createShownStock } from './stock/shownStock.js';
import { createSync } from './sync.js';
import { runSyncRound } from './syncRound.js';

/**
 * Resolves once everything saved on the phone is loaded, with no call to the server.
 * `connect(token)` returns the backend interface, and `storage` has AsyncStorage's.
 */
export async function openTill({ connect, storage, deviceNow, newId, clearFiles }) {
  const { store, notify: changed, deferNotifications } = createChangeStore();

  // When storage is short, other shops' caches give way first, and then the open one's.
  const freeSpace = async () =>
    (await cache.drop((shopId) => shopId !== account.openShopId())) || cache.drop(() => true);
  const local = createLocalStore(storage, freeSpace);
  const cache = createShopCache(local);
  const clock = createClock(local, deviceNow);
  const queue = createSaleQueue(local, changed);
  const drafts = createDrafts(local, changed);
  const catalogue = createCatalogue(cache, changed);
  const stock = createShownStock({ catalogue, queue });
  const account = createAccount({
    connect,
    local,
    cache,
    catalogue,
    drafts,
    clearFiles,
  });

  await Promise.all([queue.load(), drafts.load(), account.load()]);
  await clock.loadState([...queue.all(), ...listDraftRows(drafts)].map(({ at }) => at));
  const deviceId = await deviceIdIn(local, newId);
  const parts = { cache, clock, queue, drafts, catalogue, stock, account, newId, deviceId };

  const sync = createSync((options) => runSyncRound(parts, options).finally(sales.tidy), changed);
  const sales = createMySales(parts, sync);
  const cart = createCart(parts, sync);
  cart.dropSoldCarts();
  dropOrphanRows(drafts);

  function batchDraft(mode, onlyProductId) {
    const draft = openBatchDraft(parts, mode, onlyProductId);
    let confirming;
    return {
      ...draft,
      preview: () => previewDraft(parts, sync, draft),
      reviewRows: (standings) => reviewRows(parts, draft, standings),
      confirm: () =>
        (confirming ??= confirmDraft(parts, sync, draft).finally(() => (confirming = undefined))),
    };
  }

  return {
    ...parts,
    store,
    deferNotifications,
    sync,
    sales,
    cart,
    batchDraft,

    async signIn(obtain) {
      await account.begin(obtain);
      await sync.run();
    },

    /** Makes a change on the server, and syncs so that the screens show it. */
    async change(work) {
      const result = await account.call(work);
      await sync.run();
      return result;
    },
  };
}

async function deviceIdIn(local, newId) {
  const saved = await local.read('device');
  if (typeof saved === 'string') return saved;
  const deviceId = newId();
  await succeeds(local.save('device', deviceId));
  return deviceId;
}
