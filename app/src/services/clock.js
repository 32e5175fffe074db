import { succeeds } from './localStore.js';

const KEY = 'clock';

/** The phone's clock, corrected by the server's. Times are epoch milliseconds. */
export function createClock(local, deviceNow) {
  let known = { offset: 0, serverTime: 0 };
  let lastStamp = 0;

  const now = () => Math.max(deviceNow() + known.offset, known.serverTime);

  return {
    now,

    /** A time for a sale or a counted row: after all before it, even if the clock stands still. */
    stamp() {
      lastStamp = Math.max(now(), lastStamp + 1, known.serverTime + 1);
      return lastStamp;
    },

    async load() {
      const saved = await local.read(KEY);
      if (Number.isFinite(saved?.offset + saved?.serverTime)) known = saved;
    },

    observe(serverTimeText) {
      const serverTime = Date.parse(serverTimeText);
      known = { offset: serverTime - deviceNow(), serverTime };
      lastStamp = 0;
      // The next sync saves it again, so it is not worth a cache.
      return succeeds(local.save(KEY, known, () => false));
    },
  };
}

export const isoTime = (milliseconds) => new Date(milliseconds).toISOString();
