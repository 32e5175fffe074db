import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { LIMITS } from '@corktally/rules/limits';
import { formatMinorUnits, moneyAsText, parseMinorUnits } from '@corktally/rules/money';

const shop = (currency, currencyDecimals) => ({ currency, currencyDecimals });
const [EUR, USD, INR] = ['EUR', 'USD', 'INR'].map((code) => shop(code, 2));
const JPY = shop('JPY', 0);
const KWD = shop('KWD', 3);

for (const [money, text, value] of [
  [EUR, '58,99', 5899],
  [EUR, '58.99', 5899],
  [EUR, '€ 58.99', 5899],
  [EUR, ' 58,99 eur ', 5899],
  [EUR, '1.299,00', 129900],
  [EUR, '1 299', 129900],
  [EUR, '12,-', 1200],
  [EUR, '58,9', 5890],
  [USD, '1,299.00', 129900],
  [USD, '$.99', 99],
  [USD, '12.', 1200],
  [USD, '0', 0],
  [USD, '1,299,000', 129900000],
  [INR, 'Rs. 1,29,900', 12990000],
  [INR, 'Rs.50', 5000],
  [INR, '₹450/-', 45000],
  [INR, '४५०', 45000],
  [JPY, '1500', 1500],
  [JPY, '1,500円', 1500],
  [JPY, '1,000', 1000],
  [JPY, '1500.00', 1500],
  [KWD, '1.250', 1250],
  [KWD, '0,250', 250],
]) {
  test(`Typed prices: ${money.currency} "${text}" is ${value}`, () => {
    assert.deepEqual(parseMinorUnits(text, money), { value });
  });
}

for (const [money, text, message] of [
  [USD, '1.299', /two ways. Type 1299 or 1.29/],
  [EUR, '1,299', /two ways/],
  [KWD, '1,250', /two ways/],
  [USD, '1.2999', /2 decimal places/],
  [USD, '0.125', /2 decimal places/],
  [JPY, '15.5', /no decimal places/],
  [USD, '', /Enter a price/],
  [USD, '-5', /Enter a price/],
  [USD, '−5', /Enter a price/],
  [USD, '1O', /Enter a price/],
  [USD, '1.2.3', /Enter a price/],
  [USD, '12 99', /Enter a price/],
  [USD, '1e3', /Enter a price/],
  [USD, '100000001', /at most/],
]) {
  test(`Typed prices: ${money.currency} "${text}" gets a message`, () => {
    assert.match(parseMinorUnits(text, money).error, message);
  });
}

test('a price reads back as shown, in any locale', () => {
  const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN');
  const amounts = fc.integer({ min: 0, max: LIMITS.price });
  fc.assert(
    fc.property(amounts, fc.constantFrom(EUR, INR, JPY), locales, (value, money, locale) => {
      assert.deepEqual(parseMinorUnits(formatMinorUnits(value, money, locale), money), { value });
      assert.deepEqual(parseMinorUnits(moneyAsText(value, KWD), KWD), { value });
    }),
    { seed: 7, numRuns: 500 },
  );
});
