// The zero of each script whose keypads type their own digits: Arabic, Persian, Devanagari,
// Bengali and full-width.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xff10];
const MARKS = { '٫': '.', '٬': ',', '．': '.', '，': ',', '’': "'", '−': '-' };

/** Rewrites typed digits and separators as ASCII, with single spaces. */
export function plainDigits(text) {
  return text
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/[^ -~]/g, (character) => {
      const code = character.charCodeAt(0);
      const zero = ZEROS.find((start) => code >= start && code < start + 10);
      return zero ? String(code - zero) : (MARKS[character] ?? character);
    });
}

// Groups of two allow the Indian 1,29,900.
const WHOLE_NUMBER = /^(\d+|[1-9]\d{0,2}([.,' ])(\d{2,3}\2)*\d{3})$/;

/** Reads '24', ' 1,200 ' or '1 200'. Anything else, a blank included, is null. */
export function parseWholeNumber(text) {
  const plain = plainDigits(text);
  return WHOLE_NUMBER.test(plain) ? Number(plain.replace(/\D/g, '')) : null;
}

/** Reads a typed quantity within a range. Returns `{ value }` or `{ error }`. */
export function parseQuantity(text, { min, max }) {
  const value = parseWholeNumber(text);
  return value !== null && value >= min && value <= max
    ? { value }
    : { error: `Enter a whole number from ${min} to ${max.toLocaleString('en-US')}` };
}

const ML_PER_UNIT = { ml: 1, cl: 10, l: 1000 };

/** Reads '750', '70 cl' or '1,5 L' as millilitres. A blank is 0, for goods with no size. */
export function parseSize(text) {
  const [, amount, unit = 'ml'] = /^(.*?) ?(ml|cl|l)?$/.exec(plainDigits(text).toLowerCase());
  const value =
    unit === 'ml'
      ? parseWholeNumber(amount || '0')
      : /^\d*[.,]?\d+$/.test(amount) &&
        Math.round(Number(amount.replace(',', '.')) * ML_PER_UNIT[unit]);
  return Number.isInteger(value) ? { value } : { error: 'Enter the size in ml, such as 750' };
}
