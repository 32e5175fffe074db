/** JSON values in the phone's storage (AsyncStorage's interface), under the format's version. */
const PREFIX = 'corktally:1:';
// On phones, multiGet's time grows with the square of its keys.
const KEYS_PER_READ = 250;

export class StorageFullError extends Error {
  constructor(cause) {
    super('This phone could not save. Free some space on it and try again', { cause });
    this.name = 'StorageFullError';
  }
}

function parse(text) {
  try {
    return JSON.parse(text) ?? undefined;
  } catch {
    return undefined;
  }
}

/** `freeSpace()` drops something that can be fetched again, and resolves to false if none is left. */
export function createLocalStore(storage, freeSpace) {
  /** A value that is missing or damaged reads as undefined. */
  async function read(key) {
    return parse(await storage.getItem(PREFIX + key).catch(() => null));
  }

  async function readGroup(keys) {
    try {
      const texts = new Map(await storage.multiGet(keys.map((key) => PREFIX + key)));
      return keys.map((key) => parse(texts.get(PREFIX + key)));
    } catch {
      // One unreadable entry fails the whole call, and must not hide the others.
      return Promise.all(keys.map(read));
    }
  }

  async function readMany(keys) {
    const values = [];
    for (let start = 0; start < keys.length; start += KEYS_PER_READ) {
      values.push(...(await readGroup(keys.slice(start, start + KEYS_PER_READ))));
    }
    return values;
  }

  async function saveMany(pairs, makeRoom = freeSpace) {
    const texts = pairs.map(([key, value]) => [PREFIX + key, JSON.stringify(value)]);
    for (let attempt = 1; ; attempt += 1) {
      try {
        return await storage.multiSet(texts);
      } catch (error) {
        // Retry once before evicting a cache: the failure may be transient.
        if (attempt > 1 && !(await makeRoom())) throw new StorageFullError(error);
      }
    }
  }

  return {
    read,
    readMany,
    saveMany,
    save: (key, value, makeRoom) => saveMany([[key, value]], makeRoom),
    async keys(start) {
      const keys = await storage.getAllKeys();
      return keys
        .filter((key) => key.startsWith(PREFIX + start))
        .map((key) => key.slice(PREFIX.length));
    },
    async remove(keys) {
      if (keys.length > 0) await storage.multiRemove(keys.map((key) => PREFIX + key));
    },
  };
}

/** Spreads products over 64 entries, so that none is large and one change rewrites little. */
export const bucketOf = (productId) => parseInt(productId.slice(-2), 16) % 64;

/** Resolves to whether a write worked, for those that the app can carry on without. */
export const succeeds = (writing) =>
  writing.then(
    () => true,
    () => false,
  );
