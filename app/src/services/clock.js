import { BackendError } from './BackendError.js';
import { succeeds } from './localStore.js';

const STORAGE_KEY = 'clock';
// createTimestamp can run a few milliseconds ahead of the device clock. That is not a rollback.
const ROLLBACK_TOLERANCE_MS = 1000;

/** The device clock, corrected by its offset from the server's. Times are epoch milliseconds. */
export function createClock(local, deviceNow) {
  let offsetMs = 0;
  // The last serverTime, or the latest time returned since.
  let lowerBound = 0;

  function saveState() {
    // The next sync saves the state again, so a failed write must not evict a cache.
    const skipEviction = () => false;
    return succeeds(local.save(STORAGE_KEY, { offsetMs, lowerBound }, skipEviction));
  }

  function now() {
    const wasRolledBack = deviceNow() + offsetMs < lowerBound - ROLLBACK_TOLERANCE_MS;
    if (wasRolledBack) {
      // Resume from lowerBound. Otherwise time would stop until the device clock caught up.
      offsetMs = lowerBound - deviceNow();
      saveState();
    }
    lowerBound = Math.max(lowerBound, deviceNow() + offsetMs);
    return lowerBound;
  }

  return {
    now,

    /** Returns a strictly increasing time, so that events in one millisecond keep their order. */
    createTimestamp() {
      const minTimestamp = lowerBound + 1;
      lowerBound = Math.max(now(), minTimestamp);
      return lowerBound;
    },

    /** `storedTimestamps` are those of the queued sales and draft rows. */
    async loadState(storedTimestamps) {
      const state = await local.read(STORAGE_KEY);
      if (Number.isFinite(state?.offsetMs) && Number.isFinite(state.lowerBound)) {
        offsetMs = state.offsetMs;
        lowerBound = state.lowerBound;
      }
      for (const timestamp of storedTimestamps) lowerBound = Math.max(lowerBound, timestamp);
    },

    /** Updates the offset from the `serverTime` in the response of `sendRequest()`. */
    async calibrateOffset(sendRequest) {
      const sentAt = deviceNow();
      const response = await sendRequest();
      const serverTime = Date.parse(response.serverTime);
      if (Number.isNaN(serverTime)) throw BackendError.offline();

      // The server read its clock at an unknown point of the round trip, which only bounds the
      // offset. Clamping keeps a slow response from shifting an offset that is already correct.
      const minOffsetMs = serverTime - deviceNow();
      const maxOffsetMs = serverTime - sentAt;
      const previousOffsetMs = offsetMs;
      offsetMs = Math.max(minOffsetMs, Math.min(offsetMs, maxOffsetMs));
      lowerBound = serverTime;
      await saveState();
      return { response, correctionMs: offsetMs - previousOffsetMs };
    },
  };
}

export const isoTime = (milliseconds) => new Date(milliseconds).toISOString();
