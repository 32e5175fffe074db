/** Who is signed in, with their shops and roles, and which shop is open. */
import { can } from '@corktally/rules/permissions';
import { ALL_SHOPS } from '@corktally/rules/reports';
import { succeeds } from './localStore.js';

const KEY = 'session';
const NO_SHOPS = [];

export function createAccount({ connect, local, cache, catalogue, drafts, clearFiles }) {
  // { token, user, openShopId }, and once fetched { memberships, shops, needsCode, cursor }.
  let session;
  let signOutReason = '';

  const roleIn = (shopId) =>
    session?.memberships?.find((membership) => membership.shopId === shopId)?.role;
  const shops = () => session?.shops ?? NO_SHOPS;
  const shop = () => shops().find(({ id }) => id === session.openShopId);
  const shopsAllowing = (action) => shops().filter(({ id }) => can(roleIn(id), action));
  const may = (action) => can(roleIn(session?.openShopId), action);

  const saveSession = () => session && succeeds(local.save(KEY, session));

  /** Updates the session in memory only. Resolves once the open shop's cache is loaded. */
  function setSessionFields(fields) {
    session = { ...session, ...fields };
    const allIsOpen = session.openShopId === ALL_SHOPS && shopsAllowing('viewAllShops').length > 0;
    if (!shop() && !allIsOpen) session.openShopId = shops()[0]?.id;
    return catalogue.open(shop()?.id, may('viewCosts'));
  }

  const updateSession = (fields) => Promise.all([setSessionFields(fields), saveSession()]);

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
    openShop: (openShopId) => updateSession({ openShopId }),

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
      await updateSession({ token, user });
    },

    /** `fetchAccount(backend, since)` resolves to the response of GET /me. */
    async refresh(fetchAccount) {
      if (!session) return;
      const { token, cursor } = session;
      const { serverTime, ...fetched } = await call((backend) => fetchAccount(backend, cursor));
      if (token !== session?.token || fetched.cursor === cursor) return;

      const shopIdsWithCosts = shopsAllowing('viewCosts').map(({ id }) => id);
      const cacheLoaded = setSessionFields(fetched);
      const demotedShopIds = shopIdsWithCosts.filter((shopId) => !can(roleIn(shopId), 'viewCosts'));
      // Runs before saveSession, so that the next sync repeats it if the app is killed in between.
      if (demotedShopIds.length > 0)
        await forgetSecrets((shopId) => demotedShopIds.includes(shopId));
      await Promise.all([cacheLoaded, saveSession()]);
    },

    async signOut() {
      // Offline, the server's copy of the session is left to expire.
      succeeds(connect(session.token).signOut());
      await end();
    },
  };
}
