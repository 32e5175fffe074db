import { createStore } from 'zustand/vanilla';

/** The store that screens subscribe to. Its revision goes up whenever a service changes. */
export function createChangeStore() {
  const store = createStore(() => ({ revision: 0 }));
  let pauseCount = 0;

  function notify() {
    if (pauseCount === 0) store.setState(({ revision }) => ({ revision: revision + 1 }));
  }

  function resume() {
    pauseCount -= 1;
    notify();
  }

  /**
   * Runs `work`, and holds back notifications until a task after it settles. The caller can then
   * paint its result before the other subscribers render.
   */
  async function deferNotifications(work) {
    pauseCount += 1;
    try {
      return await work();
    } finally {
      setTimeout(resume);
    }
  }

  return { store, notify, deferNotifications };
}
