/** Decides when to sync, and runs one round at a time. */
import { isOffline } from './BackendError.js';

const INTERVAL_MS = 15_000;
const REQUEST_DELAY_MS = 100;
const FIRST_RETRY_MS = 5_000;
const LONGEST_RETRY_MS = 60_000;

export function createSync(round, changed) {
  // `link` is 'connecting' until the first round ends, then 'online', 'offline' or 'failing'.
  let status = { link: 'connecting', message: '' };
  let failures = 0;
  let awake = false;
  let timer;
  let running;
  let queued;

  function report(link, message = '') {
    if (status.link === link && status.message === message) return;
    status = { link, message };
    changed();
  }

  function runIn(delayMs) {
    clearTimeout(timer);
    if (awake) timer = setTimeout(run, delayMs);
  }

  async function runOnce() {
    clearTimeout(timer);
    try {
      await round({ wasOnline: status.link === 'online' });
      failures = 0;
      report('online');
    } catch (error) {
      failures += 1;
      if (error.status === 401) report('connecting');
      else report(isOffline(error) ? 'offline' : 'failing', error.message);
    }
    running = undefined;
    runIn(
      failures ? Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS) : INTERVAL_MS,
    );
  }

  /** Resolves after a round that began no earlier than this call. It never rejects. */
  function run() {
    if (!running) return (running = runOnce());
    return (queued ??= running.then(() => {
      queued = undefined;
      return run();
    }));
  }

  return {
    run,
    status: () => status,

    /** Schedules a round after REQUEST_DELAY_MS, so that it does not delay the next paint. */
    request() {
      if (awake) setTimeout(run, REQUEST_DELAY_MS);
    },

    /**
     * Syncs by itself until the returned function is called. `watch` reports the phone's state
     * to `onConnection(isConnected)` and `onForeground(isInFront)`, and returns its own stopper.
     */
    start(watch) {
      const setAwake = (isAwake) => {
        awake = isAwake;
        runIn(0);
      };
      const unwatch = watch({
        onConnection: (isConnected) => (isConnected ? run() : report('offline')),
        onForeground: setAwake,
      });
      setAwake(true);
      return () => {
        unwatch();
        setAwake(false);
      };
    },
  };
}
