/** Money is a whole number of minor units. A `shop` here needs `currency` and `currencyDecimals`. */
import { LIMITS } from './limits.js';
import { parseWholeNumber, plainDigits } from './typedNumbers.js';

const formats = new Map();

export function formatMinorUnits(amount, { currency, currencyDecimals }, locale) {
  const key = `${currency}/${locale}`;
  if (!formats.has(key)) {
    const format = new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: currencyDecimals,
      maximumFractionDigits: currencyDecimals,
    });
    formats.set(key, format);
  }
  return formats.get(key).format(amount / 10 ** currencyDecimals);
}

/** An amount as it stands in a price field: '58.99'. */
export function moneyAsText(amount, { currencyDecimals }) {
  return (amount / 10 ** currencyDecimals).toFixed(currencyDecimals);
}

// A currency's sign, code or abbreviation. A lone letter after the number is a slip ('1O', '5k').
const SIGN = '[a-z]{0,3}(?:\\$|[^ -~]{1,3})|[a-z]{2,3}\\.?';
const TYPED_PRICE = new RegExp(`^(?:${SIGN}|[a-z])? ?([\\d.,' ]+?) ?(?:${SIGN}|[/,.]-)?$`, 'i');

/** Reads a price as people type it. Returns `{ value }`, or `{ error }` in place of a guess. */
export function parseMinorUnits(text, shop) {
  const decimals = shop.currencyDecimals;
  const unreadable = { error: `Enter a price, such as ${moneyAsText(1250, shop)}` };
  const number = TYPED_PRICE.exec(plainDigits(text))?.[1];
  if (!number || !/\d/.test(number)) return unreadable;

  const asWhole = parseWholeNumber(number);
  const asDecimal = readDecimal(number, decimals);
  const digits = number.replace(/\D/g, '');
  // One mark before three digits may be a thousands mark or a decimal one.
  const couldBeEither = decimals === 3 ? /^[1-9]\d{0,2},\d{3}$/ : /^[1-9]\d{0,2}[.,]\d{3}$/;
  if (decimals > 0 && couldBeEither.test(number)) {
    const short = `${digits.slice(0, -3)}.${digits.slice(-3).slice(0, decimals)}`;
    return { error: `${number} can be read two ways. Type ${digits} or ${short}` };
  }

  const value = asDecimal ?? (asWhole === null ? null : asWhole * 10 ** decimals);
  if (value === null) {
    const tooPrecise = /^\d*[.,]\d+$/.test(number);
    return tooPrecise
      ? { error: `${shop.currency} prices have ${decimals || 'no'} decimal places` }
      : unreadable;
  }
  return value > LIMITS.price
    ? { error: `A price can be at most ${formatMinorUnits(LIMITS.price, shop)}` }
    : { value };
}

function readDecimal(number, decimals) {
  const [, wholeText, mark, fraction] = /^(.*)([.,])(\d*)$/.exec(number) ?? [];
  if (!mark || wholeText.includes(mark)) return null;
  const whole = parseWholeNumber(wholeText || '0');
  const fits = fraction.length <= decimals || /^0{1,2}$/.test(fraction);
  return whole !== null && fits
    ? whole * 10 ** decimals + Number(fraction.padEnd(decimals, '0'))
    : null;
}
