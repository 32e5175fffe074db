/** The open shop's products and the server's stock figures, in memory. */
import { bucketOf, succeeds } from '../localStore.js';
import { packRow, unpackRow } from './cacheFormat.js';
import { indexProduct, shelfOrder } from './search.js';

const NO_LEVEL = { onHand: 0, negativeStock: false, countedAt: 0, version: 0 };

const emptyShop = (shopId, withCosts) => ({
  shopId,
  withCosts,
  loaded: false,
  // Undefined asks the server for everything.
  version: undefined,
  products: new Map(),
  levels: new Map(),
  bucketIds: new Map(),
  bucketVersions: {},
  all: [],
  active: [],
});

export function createCatalogue(cache, changed) {
  let shop = emptyShop();
  let opening = Promise.resolve();

  function takeProducts(products) {
    if (products.length === 0) return;
    const added = products.filter((product) => !shop.products.has(product.id));
    for (const product of products) shop.products.set(product.id, indexProduct(product));
    for (const { id } of added) {
      shop.bucketIds.set(bucketOf(id), (shop.bucketIds.get(bucketOf(id)) ?? new Set()).add(id));
    }
    shop.all = [...shop.all, ...added].map(({ id }) => shop.products.get(id)).sort(shelfOrder);
    shop.active = shop.all.filter((product) => !product.archived);
  }

  async function readCache(target) {
    const saved = await cache.read(target.shopId);
    if (shop !== target || !saved) return;
    if (saved.withCosts && !target.withCosts) {
      await succeeds(cache.drop((shopId) => shopId === target.shopId));
      return;
    }
    const rows = saved.rows.map(unpackRow);
    takeProducts(rows.map((row) => row.product));
    for (const { product, level } of rows) shop.levels.set(product.id, level);
    // After a promotion the cache lacks costs. It stays usable, and the next sync fetches in full.
    const version = saved.withCosts === target.withCosts ? saved.version : undefined;
    Object.assign(shop, { loaded: true, version, bucketVersions: saved.buckets });
    changed();
  }

  /** Opens a shop from its cache, or with no `shopId` closes the open one. */
  function open(shopId, withCosts) {
    if (shop.shopId !== shopId) {
      shop = emptyShop(shopId, withCosts);
      opening = shopId ? readCache(shop) : Promise.resolve();
    } else if (shop.withCosts !== withCosts) {
      // A new role: keep selling from what is here while everything is fetched again.
      shop = { ...shop, withCosts, version: undefined };
      takeProducts(shop.all.map((product) => ({ ...product, costPrice: undefined })));
    }
    changed();
    return opening;
  }

  function apply({ products, levels, version }) {
    takeProducts(products);
    const bucketVersions = { ...shop.bucketVersions };
    for (const { id } of products) bucketVersions[bucketOf(id)] = version;
    for (const { productId, lastCountedAt, ...level } of levels) {
      shop.levels.set(productId, {
        ...level,
        countedAt: lastCountedAt ? Date.parse(lastCountedAt) : 0,
      });
      bucketVersions[bucketOf(productId)] = version;
    }
    Object.assign(shop, { loaded: true, version, bucketVersions });
    changed();
  }

  /** `fetchChanges(shopId, since)` resolves to `{ products, levels, version }`, or to nothing. */
  async function refresh(fetchChanges) {
    const target = shop;
    await opening;
    if (!target.shopId || shop !== target) return;
    const changes = await fetchChanges(target.shopId, target.version);
    if (shop !== target) return;
    if (changes) {
      if (changes.version < target.version)
        Object.assign(shop, emptyShop(shop.shopId, shop.withCosts));
      apply(changes);
    }

    const { shopId, version, withCosts, bucketVersions, bucketIds, products, levels } = target;
    const rowsOf = (number) =>
      [...bucketIds.get(Number(number))].map((id) =>
        packRow(products.get(id), levels.get(id) ?? NO_LEVEL),
      );
    // With no room for a cache the app still works, from memory.
    await succeeds(cache.write(shopId, { version, withCosts, buckets: bucketVersions }, rowsOf));
  }

  return {
    open,
    refresh,
    isLoaded: () => shop.loaded,
    all: () => shop.all,
    active: () => shop.active,
    product: (id) => shop.products.get(id),
    level: (id) => shop.levels.get(id) ?? NO_LEVEL,
    version: () => shop.version,
  };
}
