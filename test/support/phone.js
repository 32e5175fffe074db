/** The app's real services on a stand-in phone: its storage, clock and connection. */
import { randomUUID } from 'node:crypto';
import { createHttpBackend } from '../../app/src/services/httpBackend.js';
import { openTill } from '../../app/src/services/till.js';
import { createMemoryStorage } from './memoryStorage.js';
import { PASSWORD } from './shop.js';

export const noSignal = () => Promise.reject(new TypeError('Network request failed'));

/** A connection on which calls to `path` arrive, but their replies do not. */
export const losesReplies = (path) => async (url, init) => {
  const response = await fetch(url, init);
  return url.endsWith(path) ? noSignal() : response;
};

export async function newPhone(server, user, disk = createMemoryStorage()) {
  let run = 0;
  const phone = {
    disk,
    till: undefined,
    /** Replace it to change how requests travel. */
    network: fetch,
    clockError: 0,
    filesCleared: 0,

    kill: () => void (run += 1),

    async restart() {
      phone.kill();
      const thisRun = run;
      phone.isAlive = () => run === thisRun;
      const { isAlive } = phone;
      phone.till = await openTill({
        connect:
          server.connect ??
          createHttpBackend(server.apiUrl, (...call) =>
            isAlive() ? phone.network(...call) : noSignal(),
          ),
        storage: disk.open(isAlive),
        deviceNow: () => server.clock.now() + phone.clockError,
        newId: randomUUID,
        clearFiles: async () => void (phone.filesCleared += 1),
      });
    },

    signIn: ({ email }) =>
      phone.till.signIn((backend) => backend.signIn({ email, password: PASSWORD })),
    onHand: (product) => phone.till.stock.onHand(product.id),
    sync: () => phone.till.sync.run(),

    reconnect() {
      phone.network = fetch;
      return phone.sync();
    },

    fillCart(product, qty) {
      const problem = phone.till.cart.addOne(product.id);
      if (problem) throw new Error(problem);
      phone.till.cart.setQty(product.id, String(qty));
    },

    sell(product, qty) {
      phone.fillCart(product, qty);
      return phone.till.cart.complete();
    },

    /** Types one row into the Receive or Count draft, and returns the draft. */
    type(mode, product, qty) {
      const draft = phone.till.batchDraft(mode);
      draft.type(product.id, String(qty));
      return draft;
    },
  };

  await phone.restart();
  if (user) await phone.signIn(user);
  return phone;
}
