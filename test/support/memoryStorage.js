/** AsyncStorage's interface over a Map. As on iOS, `multiSet` is not atomic. */
const ANDROID_ENTRY_LIMIT = 2_000_000;

const sizeOf = (key, value) => (value === undefined ? 0 : Buffer.byteLength(key + value));

export function createMemoryStorage() {
  const entries = new Map();
  const disk = {
    entries,
    bytes: 0,
    capacity: Infinity,
    /** Runs before each write or removal, and may throw to fail it. */
    beforeWrite: (_key, _value) => {},
    text: () => [...entries].flat().join('\n'),
    keysWith: (part) => [...entries.keys()].filter((key) => key.includes(part)),
    open,
  };

  /** One run of the app's access to the disk. It does nothing once `isAlive()` is false. */
  function open(isAlive) {
    async function write(key, value) {
      if (isAlive()) disk.beforeWrite(key, value);
      if (!isAlive()) throw new Error('The app was killed');
      const growth = sizeOf(key, value) - sizeOf(key, entries.get(key));
      if (growth > 0 && disk.bytes + growth > disk.capacity)
        throw new Error('database or disk is full');
      disk.bytes += growth;
      if (value === undefined) entries.delete(key);
      else entries.set(key, value);
    }

    async function getItem(key) {
      if (sizeOf(key, entries.get(key)) > ANDROID_ENTRY_LIMIT) throw new Error('Row too big');
      return entries.get(key) ?? null;
    }

    return {
      getItem,
      getAllKeys: async () => [...entries.keys()],
      multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await getItem(key)])),
      async multiSet(pairs) {
        for (const [key, value] of pairs) await write(key, value);
      },
      async multiRemove(keys) {
        for (const key of keys) await write(key, undefined);
      },
    };
  }

  return disk;
}
