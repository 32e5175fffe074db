/** A sound request for every route, and the least role that may make it. */
import { randomUUID } from 'node:crypto';
import { JAMESON, newEmail, PASSWORD } from './shop.js';

/** `status` is set where an allowed call is still refused. The sale must be the caller’s own. */
export function everyCall({ shop, product, sale, membershipId, backupId }) {
  const shopId = shop.id;
  const report = { kind: 'daily', period: sale.at.slice(0, 10), shop: shopId };
  const batch = (mode) => shop.batchOf(mode, product, 5, { at: sale.at, note: 'A note' });
  const account = { email: newEmail(), password: PASSWORD };
  const changes = { shop: shopId, since: '1' };

  const rows = [
    ['GET /health', 'anyone'],
    ['POST /auth/sign-up', 'anyone', { ...account, displayName: 'Ana' }],
    ['POST /auth/sign-in', 'anyone', account],
    ['POST /auth/reset', 'anyone', { email: account.email }],
    ['POST /auth/reset/confirm', 'anyone', { ...account, code: '00000000' }, { status: 400 }],
    ['GET /reports/files/:token/:fileName', 'anyone', undefined, { id: 'unknown', status: 404 }],
    ['GET /me', 'signedIn', { since: 'abc' }],
    ['POST /auth/code', 'signedIn', {}],
    ['POST /auth/verify', 'signedIn', { code: '00000000' }, { status: 400 }],
    ['GET /shops/options', 'signedIn'],
    [
      'POST /shops',
      'signedIn',
      { id: randomUUID(), name: 'Own', currency: 'EUR', timezone: 'UTC' },
    ],
    ['GET /products', 'salesman', changes],
    ['GET /stock', 'salesman', changes],
    ['GET /stock/:id/movements', 'salesman', { after: '1_1' }, product],
    ['POST /sales/:id/void', 'salesman', { at: sale.at }, sale],
    ['POST /sales', 'salesman', { shopId, deviceId: 'a till', sales: [shop.saleOf(product, 1)] }],
    ['POST /sales/lookup', 'salesman', { shopId, ids: [sale.id] }],
    [
      'POST /products',
      'manager',
      { id: randomUUID(), shopId, ...JAMESON, barcode: '1', openingStock: 1 },
    ],
    [
      'PATCH /products/:id',
      'manager',
      { ...JAMESON, archived: false, updatedAt: new Date().toISOString() },
      product,
    ],
    ['POST /stock/batches', 'manager', batch('count')],
    ['POST /stock/batches/preview', 'manager', batch('receive')],
    ['GET /reports', 'manager', report],
    ['POST /reports/pdf', 'manager', report],
    ['GET /staff', 'superAdmin', { shop: shopId }],
    [
      'POST /staff/invites',
      'superAdmin',
      { email: newEmail(), role: 'manager', shopIds: [shopId] },
    ],
    ['PATCH /staff/:id', 'superAdmin', { role: 'manager' }, { id: membershipId }],
    ['POST /staff/:id/revoke', 'superAdmin', {}, { id: membershipId }],
    ['GET /backups', 'superAdmin', { shop: shopId }],
    ['POST /backups', 'superAdmin', { shopId }],
    [
      'POST /backups/:id/restore',
      'superAdmin',
      { confirmName: shop.name, previewedSaleCount: 1000 },
      { id: backupId },
    ],
    ['POST /auth/sign-out', 'anySession', {}],
  ];

  return rows.map(([route, who, input, { id, status } = {}]) => {
    const [method, pattern] = route.split(' ');
    return { route, who, method, pattern, id, input, status };
  });
}

/** The arguments of `request` that follow the server. */
export function asRequest({ method, pattern, id, input }, token) {
  const path = pattern.replace(/:\w+/g, () => id);
  return method === 'GET'
    ? [method, `${path}?${new URLSearchParams(input)}`, { token }]
    : [method, path, { token, body: input }];
}
