/**
 * The calls that a till needs of the backend interface, in memory and on the shared rules. Set
 * `mode` to 'offline', 'slow' or 'refusing'. contract.test.js holds it to the real server.
 */
import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { checkInput } from '@corktally/rules/fields';
import * as inputs from '@corktally/rules/inputs';
import { can } from '@corktally/rules/permissions';
import { saleTotal, voidTimeLeft } from '@corktally/rules/sales';
import { BackendError } from '../../app/src/services/BackendError.js';
import { createTestClock } from './clock.js';

function refuse(status, code, details) {
  throw new BackendError({ status, code, message: `Refused: ${code}`, ...details });
}

function checked(schema, input) {
  const { value, errors } = checkInput(schema, input);
  return errors ? refuse(400, 'bad_input', { errors }) : value;
}

export function createMemoryBackend() {
  const [users, sessions, shops, products, levels, sales, batches] = Array.from(
    { length: 7 },
    () => new Map(),
  );
  const prices = new Set();
  const clock = createTestClock();
  const backend = { mode: 'online', slowMs: 50, clock, connect };
  let version = 0;

  function startSession({ password, ...user }) {
    const token = randomUUID();
    sessions.set(token, user);
    return { token, user };
  }

  function store(product) {
    prices.add(`${product.id} ${product.salePrice}`);
    products.set(product.id, { product: { ...product, updatedAt: clock.iso() }, version });
    return products.get(product.id).product;
  }

  function move(productId, qtyDelta, at) {
    const level = levels.get(productId);
    if (at > (level.lastCountedAt ?? '')) level.onHand += qtyDelta;
    Object.assign(level, { version, negativeStock: level.negativeStock || level.onHand < 0 });
  }

  const notInFuture = (at) => (at && at < clock.iso() ? at : clock.iso());
  const ofShop = (shopId) =>
    [...products.values()].filter(({ product }) => product.shopId === shopId);

  function takeSale(shopId, userId, sent, isAllowed) {
    const { value, errors } = checkInput(inputs.saleInput, sent);
    const isPriced = value?.lines.every((line) =>
      prices.has(`${line.productId} ${line.unitPrice}`),
    );
    if (!sales.has(sent.id) && isPriced && isAllowed) {
      const at = notInFuture(value.at);
      sales.set(sent.id, {
        ...value,
        shopId,
        userId,
        at,
        total: saleTotal(value.lines),
        status: 'completed',
        version,
        voidVersion: null,
      });
      for (const line of value.lines) move(line.productId, -line.qty, at);
    }
    const sale = sales.get(sent.id);
    if (sale)
      return {
        id: sale.id,
        syncState: 'synced',
        message: null,
        at: sale.at,
        version: sale.version,
      };
    return { id: sent.id, syncState: 'rejected', message: errors?.[0].message ?? 'Not accepted' };
  }

  const openCalls = {
    fetchServerTime: () => ({ serverTime: clock.iso() }),
    signUp(account) {
      const user = {
        ...checked(inputs.signUpInput, account),
        id: randomUUID(),
        createdAt: clock.iso(),
      };
      if (users.has(user.email)) refuse(409, 'email_taken');
      users.set(user.email, user);
      return startSession(user);
    },
    signIn(credentials) {
      const { email, password } = checked(inputs.signInInput, credentials);
      return users.get(email)?.password === password
        ? startSession(users.get(email))
        : refuse(401, 'wrong_password');
    },
  };

  function callsOf(user, token) {
    const roleIn = (shopId) =>
      shops.get(shopId)?.ownerId === user.id && backend.mode !== 'refusing'
        ? 'superAdmin'
        : undefined;
    const permit = (shopId, action) => can(roleIn(shopId), action) || refuse(403, 'not_allowed');
    return {
      signOut: () => sessions.delete(token) && {},
      fetchAccount(since) {
        const mine = [...shops.values()]
          .filter((shop) => roleIn(shop.id))
          .map((shop) => ({ ...shop, today: clock.iso().slice(0, 10) }));
        const memberships = mine.map(({ id }) => ({
          id,
          userId: user.id,
          shopId: id,
          role: roleIn(id),
          status: 'active',
          invitedEmail: user.email,
        }));
        const cursor = String(mine.length);
        return {
          ...(cursor !== since && { user, memberships, shops: mine, needsCode: false }),
          cursor,
          serverTime: clock.iso(),
        };
      },
      addShop(input) {
        const shop = {
          id: randomUUID(),
          ...checked(inputs.shopInput, input),
          currencyDecimals: 2,
          ownerId: user.id,
          createdAt: clock.iso(),
          archived: false,
        };
        return shops.set(shop.id, shop).get(shop.id);
      },
      addProduct(input) {
        permit(input.shopId, 'editProducts');
        const {
          id = randomUUID(),
          openingStock = 0,
          ...fields
        } = checked(inputs.newProductInput, input);
        levels.set(id, {
          productId: id,
          onHand: openingStock,
          negativeStock: false,
          lastCountedAt: null,
          version,
        });
        return store({ id, barcode: null, archived: false, ...fields });
      },
      changeProduct(id, changes) {
        const { product } = products.get(id) ?? refuse(404, 'unknown');
        permit(product.shopId, 'editProducts');
        return store({ ...product, ...checked(inputs.productChangesInput, changes) });
      },
      fetchCatalogue(shopId, since = 0) {
        permit(shopId, 'viewStock');
        return {
          products: ofShop(shopId)
            .filter((row) => row.version > since)
            .map((row) => row.product),
          cursor: String(version),
        };
      },
      fetchLevels(shopId, since = 0) {
        permit(shopId, 'viewStock');
        const all = ofShop(shopId).map(({ product }) => levels.get(product.id));
        return {
          levels: all.filter((level) => level.version > since),
          cursor: String(version),
          serverTime: clock.iso(),
        };
      },
      previewBatch(input) {
        permit(input.shopId, 'moveStock');
        const { id, items } = checked(inputs.batchInput, input);
        const rows = items.map(({ productId, qty, at }) => {
          const { onHand, lastCountedAt } = levels.get(productId);
          // This backend stores no movements, so it reports none since `at`.
          const standing = {
            onHand,
            lastCountedAt,
            expected: onHand,
            soldSince: 0,
            receivedSince: 0,
          };
          return { productId, qty, at: notInFuture(at), ...standing };
        });
        return { rows, recorded: batches.has(id) ? { batch: batches.get(id).batch, items } : null };
      },
      sendBatch(input) {
        permit(input.shopId, 'moveStock');
        const { items, note = null, ...head } = checked(inputs.batchInput, input);
        if (batches.has(head.id)) return batches.get(head.id);
        const isCount = head.mode === 'count';
        const movements = items.map(({ productId, qty }) => {
          const level = levels.get(productId);
          const qtyDelta = isCount ? qty - level.onHand : qty;
          Object.assign(
            level,
            { onHand: level.onHand + qtyDelta, version },
            isCount && { negativeStock: false, lastCountedAt: clock.iso() },
          );
          return {
            productId,
            type: isCount ? 'countAdjust' : 'receive',
            qtyDelta,
            batchId: head.id,
          };
        });
        const batch = { ...head, note, userId: user.id, at: clock.iso(), itemCount: items.length };
        return batches
          .set(head.id, { batch, movements: movements.filter((row) => row.qtyDelta) })
          .get(head.id);
      },
      sendSales(input) {
        const { shopId, sales: sent } = checked(inputs.saleQueueInput, input);
        const isAllowed = can(roleIn(shopId), 'sell');
        const data = { results: sent.map((sale) => takeSale(shopId, user.id, sale, isAllowed)) };
        return isAllowed ? data : refuse(403, 'not_allowed', { data });
      },
      sendVoid(id, tappedAt) {
        const sale = sales.get(id) ?? refuse(404, 'unknown');
        permit(sale.shopId, 'sell');
        if (sale.status === 'voided') return sale;
        const at = notInFuture(tappedAt);
        if (voidTimeLeft(Date.parse(sale.at), Date.parse(at)) < 0) refuse(409, 'void_too_late');
        if ([...sales.values()].findLast((other) => other.shopId === sale.shopId) !== sale)
          refuse(409, 'void_not_last');
        for (const line of sale.lines) move(line.productId, line.qty, at);
        return Object.assign(sale, { status: 'voided', voidVersion: version });
      },
      lookUpSales: (shopId, ids) =>
        permit(shopId, 'sell') && { sales: ids.flatMap((id) => sales.get(id) ?? []) },
    };
  }

  function connect(token) {
    const calls = { ...openCalls, ...callsOf(sessions.get(token), token) };
    const overTheWire =
      (name) =>
      async (...values) => {
        if (backend.mode === 'offline') throw BackendError.offline();
        if (backend.mode === 'slow') await delay(backend.slowMs);
        if (!(name in openCalls) && !sessions.has(token)) refuse(401, 'signed_out');
        if (/^(add|change|send)/.test(name)) version += 1;
        return structuredClone(calls[name](...values));
      };
    return Object.fromEntries(Object.keys(calls).map((name) => [name, overTheWire(name)]));
  }

  return backend;
}
