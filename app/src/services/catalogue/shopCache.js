/**
 * Shops' catalogues in storage: rows in buckets, and a manifest that is written last. The manifest
 * gives the version that each bucket must have reached, which shows up a missing or stale one.
 */
import { isRow } from './cacheFormat.js';

const PREFIX = 'cache:';
const keyOf = (shopId, part) => `${PREFIX}${shopId}:${part}`;
const shopIn = (key) => key.split(':')[1];

export function createShopCache(local) {
  const manifests = new Map();
  // Counts drops, so that a write under way can tell that its earlier buckets may be gone.
  const drops = new Map();

  /** Resolves to whether there was anything to drop. */
  async function drop(isUnwanted) {
    for (const shopId of [...drops.keys()].filter(isUnwanted)) {
      manifests.delete(shopId);
      drops.set(shopId, drops.get(shopId) + 1);
    }
    const keys = (await local.keys(PREFIX)).filter((key) => isUnwanted(shopIn(key)));
    await local.remove(keys);
    return keys.length > 0;
  }

  /** Resolves to `{ version, withCosts, buckets }`, or to nothing if any part is damaged. */
  async function read(shopId) {
    drops.set(shopId, drops.get(shopId) ?? 0);
    manifests.delete(shopId);
    const manifest = await local.read(keyOf(shopId, 'manifest'));
    if (!Number.isInteger(manifest?.version) || !manifest.buckets) return undefined;

    const numbers = Object.keys(manifest.buckets);
    const buckets = await local.readMany(numbers.map((number) => keyOf(shopId, number)));
    const isWhole = (bucket, i) =>
      bucket?.version >= manifest.buckets[numbers[i]] &&
      Array.isArray(bucket.rows) &&
      bucket.rows.every(isRow);
    if (!buckets.every(isWhole)) return undefined;
    manifests.set(shopId, manifest);
    return { ...manifest, rows: buckets.flatMap((bucket) => bucket.rows) };
  }

  /** Brings storage up to `manifest`, writing only the buckets that are behind it. */
  async function write(shopId, manifest, rowsOf) {
    const previous = manifests.get(shopId);
    const saved = previous?.withCosts === manifest.withCosts ? previous : undefined;
    if (saved?.version === manifest.version) return;
    const dropsBefore = drops.get(shopId);
    const makeRoom = () => drop((other) => other !== shopId);
    const save = (part, value) =>
      drops.get(shopId) === dropsBefore && local.save(keyOf(shopId, part), value, makeRoom);

    for (const [number, version] of Object.entries(manifest.buckets)) {
      if (saved?.buckets[number] !== version) await save(number, { version, rows: rowsOf(number) });
    }
    await save('manifest', manifest);
    if (drops.get(shopId) === dropsBefore) manifests.set(shopId, manifest);
  }

  return {
    read,
    write,
    drop,
    savedVersion: async (shopId) => (await local.read(keyOf(shopId, 'manifest')))?.version,
  };
}
