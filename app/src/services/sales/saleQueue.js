/**
 * Every sale made on this phone, by anyone, until it is settled and old. A change reaches storage
 * before it reaches memory, so nothing is shown that a restart could take back.
 */
import { StorageFullError } from '../localStore.js';
import {
  packSale,
  packVoid,
  QUEUE_PREFIX,
  saleIdIn,
  saleKey,
  UNSENT,
  unpackSale,
  unpackVoid,
  voidKey,
} from './queueFormat.js';

export function createSaleQueue(local, changed) {
  const sales = new Map();
  const idsByProduct = new Map();
  const knownKeys = new Set();
  const damagedIds = new Set();
  let lastSeq = 0;
  let ordered;

  function hold(sale) {
    sales.set(sale.id, sale);
    knownKeys.add(saleKey(sale.id));
    if (sale.void) knownKeys.add(voidKey(sale.id));
    lastSeq = Math.max(lastSeq, sale.seq);
    for (const { productId } of sale.lines) {
      idsByProduct.set(productId, (idsByProduct.get(productId) ?? new Set()).add(sale.id));
    }
  }

  function announce() {
    ordered = undefined;
    changed();
  }

  /** Reads the entries not yet in memory: all at the start, and later another browser tab's. */
  async function load() {
    const keys = new Set(await local.keys(QUEUE_PREFIX));
    const newKeys = [...keys].filter((key) => !knownKeys.has(key));
    if (newKeys.length === 0) return;

    const ids = [...new Set(newKeys.map(saleIdIn))];
    const saleRows = await local.readMany(ids.map(saleKey));
    for (const [i, id] of ids.entries()) {
      const voiding = keys.has(voidKey(id)) ? unpackVoid(await local.read(voidKey(id))) : null;
      const sale = sales.get(id) ?? unpackSale(saleRows[i]);
      if (sale) hold({ ...sale, id, void: sale.void ?? voiding ?? null });
      if (!sale || voiding === undefined) damagedIds.add(id);
    }
    newKeys.forEach((key) => knownKeys.add(key));
    announce();
  }

  async function add(details) {
    lastSeq += 1;
    const sale = { ...details, ...UNSENT, seq: lastSeq, void: null };
    await local.save(saleKey(sale.id), packSale(sale));
    hold(sale);
    announce();
    return sale;
  }

  /** Applies `[{ id, ...fields }]`. */
  async function updateSales(changes) {
    if (changes.length === 0) return;
    const merged = () => changes.map((change) => ({ ...sales.get(change.id), ...change }));
    try {
      await local.saveMany(merged().map((sale) => [saleKey(sale.id), packSale(sale)]));
    } catch (error) {
      if (error instanceof StorageFullError) await keepOnlyInMemory(merged().slice(0, -1));
      throw error;
    }
    merged().forEach(hold);
    announce();
  }

  /** Storage that is full of sales could never drain if marking them as sent needed room. */
  async function keepOnlyInMemory(candidates) {
    const sent = candidates.filter((sale) => sale.syncState === 'synced' && !sale.void);
    await local.remove(sent.map((sale) => saleKey(sale.id)));
    sent.forEach(hold);
    announce();
  }

  async function updateVoid(id, fields) {
    const voiding = { ...UNSENT, ...sales.get(id).void, ...fields };
    await local.save(voidKey(id), packVoid(voiding));
    hold({ ...sales.get(id), void: voiding });
    announce();
  }

  async function forget(old) {
    if (old.length === 0) return;
    // Voids first: one left without its sale would read as damage.
    const keys = old.flatMap((sale) => [voidKey(sale.id), saleKey(sale.id)]);
    await local.remove(keys.filter((key) => knownKeys.has(key)));
    keys.forEach((key) => knownKeys.delete(key));
    for (const { id, lines } of old) {
      sales.delete(id);
      for (const { productId } of lines) idsByProduct.get(productId).delete(id);
    }
    announce();
  }

  return {
    load,
    add,
    updateSales,
    updateVoid,
    forget,
    get: (id) => sales.get(id),
    /** In the order they were made. */
    all: () => (ordered ??= [...sales.values()].sort((a, b) => a.seq - b.seq || a.at - b.at)),
    hasProduct: (productId) => idsByProduct.has(productId),
    withProduct: (productId) => [...(idsByProduct.get(productId) ?? [])].map((id) => sales.get(id)),
    damagedCount: () => damagedIds.size,
  };
}
