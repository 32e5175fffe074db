import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { createChangeStore } from '../../app/src/services/changeStore.js';

test('deferNotifications resolves before subscribers are notified', async () => {
  const { store, notify, deferNotifications } = createChangeStore();

  await deferNotifications(async () => notify());

  assert.equal(store.getState().revision, 0);
});

test('deferred notifications are delivered as one', async () => {
  const { store, notify, deferNotifications } = createChangeStore();

  await deferNotifications(async () => {
    notify();
    notify();
  });
  await setTimeout();

  assert.equal(store.getState().revision, 1);
});

test('notifications resume after the work rejects', async () => {
  const { store, notify, deferNotifications } = createChangeStore();
  await assert.rejects(deferNotifications(() => Promise.reject(new Error('Storage is full'))));
  await setTimeout();
  const { revision } = store.getState();

  notify();

  assert.equal(store.getState().revision, revision + 1);
});
