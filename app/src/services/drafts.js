/** What is being typed: carts, batches and forms. It shows at once and is saved just behind. */
import { succeeds } from './localStore.js';

const PREFIX = 'draft:';

export function createDrafts(local, changed) {
  const values = new Map();
  const unsaved = new Set();
  let writing = Promise.resolve();
  let failing = false;

  // In the order of the changes, so that a restart finds a state that the draft really had.
  async function writeUnsaved() {
    for (const key of unsaved) {
      const value = values.get(key);
      await (value === undefined ? local.remove([PREFIX + key]) : local.save(PREFIX + key, value));
      if (values.get(key) === value) unsaved.delete(key);
    }
  }

  /** Resolves once everything typed so far is in storage, or rejects. */
  function flush() {
    const attempt = writing.then(writeUnsaved);
    writing = succeeds(attempt).then((saved) => {
      if (failing === !saved) return;
      failing = !saved;
      changed();
    });
    return attempt;
  }

  return {
    flush,
    get: (key) => values.get(key),
    keys: (start) => [...values.keys()].filter((key) => key.startsWith(start)),
    isFailing: () => failing,

    /** Undefined removes the draft. */
    set(key, value) {
      if (value === undefined) values.delete(key);
      else values.set(key, value);
      unsaved.add(key);
      flush();
      changed();
    },

    async load() {
      const keys = await local.keys(PREFIX);
      (await local.readMany(keys)).forEach((value, i) => {
        if (value !== undefined) values.set(keys[i].slice(PREFIX.length), value);
      });
    },
  };
}
