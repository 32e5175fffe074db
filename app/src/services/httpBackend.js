/** The backend interface over HTTP: one method for each call, resolving to the reply's `data`. */
import { BackendError } from './BackendError.js';

const DEFAULT_TIMEOUT_MS = 15_000;
// For full catalogues and large batches on a slow connection.
const BULK_TIMEOUT_MS = 120_000;
const BACKUP_TIMEOUT_MS = 900_000;

export function createHttpBackend(apiUrl, sendRequest = fetch) {
  async function request(token, method, path, body, timeoutMs) {
    const abort = new AbortController();
    const timer = setTimeout(() => abort.abort(), timeoutMs);
    let response;
    let reply;
    try {
      response = await sendRequest(apiUrl + path, {
        method,
        headers: {
          ...(body && { 'Content-Type': 'application/json' }),
          ...(token && { Authorization: `Bearer ${token}` }),
        },
        body: body && JSON.stringify(body),
        signal: abort.signal,
      });
      reply = await response.json();
    } catch (cause) {
      throw BackendError.offline(cause);
    } finally {
      clearTimeout(timer);
    }
    if (reply?.success === true && 'data' in reply) return reply.data;
    if (reply?.success === false && reply.code && reply.message) {
      throw new BackendError({ ...reply, status: response.status });
    }
    // Some Wi-Fi sign-in pages answer in JSON of their own.
    throw BackendError.offline();
  }

  /** Returns the calls bound to one session, so that none can go under another person's token. */
  return function connect(token) {
    const send =
      (method) =>
      (path, body = {}, timeoutMs = DEFAULT_TIMEOUT_MS) =>
        request(token, method, path, body, timeoutMs);
    const post = send('POST');
    const patch = send('PATCH');
    const get = (path, query = {}, timeoutMs = DEFAULT_TIMEOUT_MS) => {
      const pairs = Object.entries(query).filter(([, value]) => value != null);
      const search = pairs.length ? `?${new URLSearchParams(pairs)}` : '';
      return request(token, 'GET', path + search, undefined, timeoutMs);
    };
    const changes = (path) => (shop, since) => get(path, { shop, since }, BULK_TIMEOUT_MS);

    return {
      fetchServerTime: () => get('/health'),

      signUp: (account) => post('/auth/sign-up', account),
      signIn: (credentials) => post('/auth/sign-in', credentials),
      signOut: () => post('/auth/sign-out'),
      requestCode: () => post('/auth/code'),
      verifyCode: (code) => post('/auth/verify', { code }),
      requestReset: (email) => post('/auth/reset', { email }),
      confirmReset: (reset) => post('/auth/reset/confirm', reset),
      fetchAccount: (since) => get('/me', { since }),

      fetchShopOptions: () => get('/shops/options'),
      addShop: (shop) => post('/shops', shop),

      fetchCatalogue: changes('/products'),
      addProduct: (product) => post('/products', product),
      changeProduct: (id, fields) => patch(`/products/${id}`, fields),

      fetchLevels: changes('/stock'),
      fetchMovements: (productId, after) => get(`/stock/${productId}/movements`, { after }),
      previewBatch: (batch) => post('/stock/batches/preview', batch, BULK_TIMEOUT_MS),
      sendBatch: (batch) => post('/stock/batches', batch, BULK_TIMEOUT_MS),

      sendSales: (sales) => post('/sales', sales),
      sendVoid: (saleId, at) => post(`/sales/${saleId}/void`, { at }),
      lookUpSales: (shopId, ids) => post('/sales/lookup', { shopId, ids }),

      fetchFigures: (query) => get('/reports', query),
      exportPdf: (query) => post('/reports/pdf', query, BULK_TIMEOUT_MS),

      fetchMemberships: (shop) => get('/staff', { shop }),
      invite: (invite) => post('/staff/invites', invite, BULK_TIMEOUT_MS),
      setRole: (membershipId, role) => patch(`/staff/${membershipId}`, { role }),
      revoke: (membershipId) => post(`/staff/${membershipId}/revoke`),

      fetchBackups: (shop) => get('/backups', { shop }),
      backUp: (shopId) => post('/backups', { shopId }, BACKUP_TIMEOUT_MS),
      restore: (id, confirmName, previewedSaleCount) =>
        post(`/backups/${id}/restore`, { confirmName, previewedSaleCount }, BACKUP_TIMEOUT_MS),
    };
  };
}
