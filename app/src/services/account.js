/** Who is signed in, with their shops and roles, and which shop is open. */
import { can } from '@corktally/rules/permissions';
import { ALL_SHOPS } from '@corktally/rules/reports';
import { succeeds } from './localStore.js';

const KEY = 'session';
const NO_SHOPS = [];

export function createAccount({ connect, local, clock, cache, catalogue, drafts, clearFiles }) {
  // { token, user, openShopId }, and once fetched { memberships, shops, needsCode, cursor }.
  let session;
  let signOutReason = '';

  const roleIn = (shopId) =>
    session?.memberships?.find((membership) => membership.shopId === shopId)?.role;
  const shops = () => session?.shops ?? NO_SHOPS;
  const shop = () => shops().find(({ id }) => id === session.openShopId);
  const shopsAllowing = (action) => shops().filter(({ id }) => can(roleIn(id), action));
  const may = (action) => can(roleIn(session?.openShopId), action);

  async function update(fields) {
    session = { ...session, ...fields };
    const allIsOpen = session.openShopId === ALL_SHOPS && shopsAllowing('viewAllShops').length > 0;
    if (!shop() && !allIsOpen) session.openShopId = shops()[0]?.id;
    await Promise.all([
      catalogue.open(shop()?.id, may('viewCosts')),
      succeeds(local.save(KEY, session)),
    ]);
  }

  /** Removes the costs, delivery notes and PDFs that this phone holds of the given shops. */
  async function forgetSecrets(isAffected) {
    const affected = (start) => drafts.keys(start).filter((key) => isAffected(key.split(':')[2]));
    for (const key of affected('form:')) drafts.set(key, undefined);
    for (const key of affected('batch:')) drafts.set(key, { ...drafts.get(key), note: '' });
    await Promise.all([cache.drop(isAffected), drafts.flush(), clearFiles()].map(succeeds));
  }

  async function end(reason = '') {
    session = undefined;
    signOutReason = reason;
    catalogue.open();
    await Promise.all([succeeds(local.remove([KEY])), forgetSecrets(() => true)]);
  }

  /** Runs calls under the present session. A 401, and nothing else, signs the user out. */
  async function call(work) {
    const token = session?.token;
    try {
      return await work(connect(token));
    } catch (error) {
      if (error.status === 401 && token && token === session?.token) await end(error.message);
      throw error;
    }
  }

  return {
    call,
    shops,
    shop,
    shopsAllowing,
    roleIn,
    may,
    user: () => session?.user,
    openShopId: () => session?.openShopId,
    isFetched: () => Boolean(session?.shops),
    needsCode: () => Boolean(session?.needsCode),
    signOutReason: () => signOutReason,
    openShop: (openShopId) => update({ openShopId }),

    /** The part of a draft's key that gives it to one user in one shop. */
    scope: () => `${session?.user.id}:${session?.openShopId}`,

    async load() {
      const saved = await local.read(KEY);
      if (saved?.token && saved.user) session = saved;
      await catalogue.open(shop()?.id, may('viewCosts'));
    },

    /** `obtain(backend)` resolves to `{ token, user }`: a sign-in, a sign-up or a reset. */
    async begin(obtain) {
      const { token, user } = await obtain(connect());
      // Again, in case the app stopped halfway through the last sign-out.
      await end();
      await update({ token, user });
    },

    async refresh() {
      if (!session) return;
      const { token, cursor } = session;
      const { serverTime, ...fetched } = await call((backend) => backend.fetchAccount(cursor));
      await clock.observe(serverTime);
      if (token !== session?.token || fetched.cursor === cursor) return;

      const access = (role) => role && can(role, 'viewCosts');
      const before = new Map(shops().map(({ id }) => [id, access(roleIn(id))]));
      const updating = update(fetched);
      const hasChanged = (shopId) =>
        before.has(shopId) && before.get(shopId) !== access(roleIn(shopId));
      if ([...before.keys()].some(hasChanged)) await forgetSecrets(hasChanged);
      await updating;
    },

    async signOut() {
      // Offline, the server's copy of the session is left to expire.
      succeeds(connect(session.token).signOut());
      await end();
    },
  };
}
