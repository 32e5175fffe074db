import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createChoiceSearch } from '../../app/src/utils/choiceSearch.js';
import { SHOP_OPTIONS } from '../../server/services/shopOptions.js';

const searchTimezones = createChoiceSearch(SHOP_OPTIONS.timezones);

test('a whole-word match ranks above partial matches such as Indiana', () => {
  assert.equal(searchTimezones('India')[0].value, 'Asia/Kolkata');
});

test('an empty query lists every choice in its original order', () => {
  assert.deepEqual(searchTimezones(''), SHOP_OPTIONS.timezones);
});
