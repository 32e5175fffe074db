import { productTitle } from '@corktally/rules/products';
import { plainDigits } from '@corktally/rules/typedNumbers';
import { findByBarcodeKey, findByWordPrefix } from './searchIndex.js';

const MIN_BARCODE_PART_LENGTH = 4;

const lastPartSearches = new WeakMap();

// Letters that NFD does not take apart.
const PLAIN_LETTERS = { ø: 'o', ł: 'l', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe' };

function withoutAccents(text) {
  return plainDigits(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f‘´]/g, '')
    .replace(/[øłđıßæœ]/g, (letter) => PLAIN_LETTERS[letter]);
}

/** Lower-case words with no accents or punctuation. A decimal mark stays, as a point. */
export function fold(text) {
  const lower = text.toLowerCase();
  return (/[^ -~]/.test(lower) ? withoutAccents(lower) : lower)
    .replace(/(\d),(?=\d)/g, '$1.')
    .replace(/['`]|\.(?!\d)/g, '')
    .replace(/[^\w.\u00c0-\u1fff\u3040-\uffff]+/g, ' ')
    .trim();
}

/** Scanners and spreadsheets add and drop leading zeros. */
const barcodeKey = (text) =>
  text
    .replace(/[\s-]/g, '')
    .replace(/^0+(?=.)/, '')
    .toLowerCase();

const sizeWords = (ml) =>
  ml ? ` ${ml}ml ml ${ml / 10}cl cl${ml < 1000 ? '' : ` ${ml / 1000}l l`}` : '';

/** Adds what lists need to a product: its `title`, and the keys it is sorted and found by. */
export function indexProduct(product) {
  const title = productTitle(product);
  const sortKey = fold(title);
  return Object.assign(product, {
    title,
    sortKey,
    words: ` ${sortKey}${sizeWords(product.sizeMl)}`,
    barcodeKey: product.barcode ? barcodeKey(product.barcode) : '',
  });
}

export function shelfOrder(a, b) {
  if (a.sortKey !== b.sortKey) return a.sortKey < b.sortKey ? -1 : 1;
  return a.sizeMl - b.sizeMl || (a.id < b.id ? -1 : 1);
}

export function withBarcode(products, text) {
  return findByBarcodeKey(products, barcodeKey(plainDigits(text)));
}

/**
 * Keeps the products, in their order, that match best: by the whole barcode, else by the starts
 * of words in any order, else by any part of a word or barcode.
 */
export function search(products, text) {
  const words = fold(text).split(' ').filter(Boolean);
  if (words.length === 0) return products;

  const scanned = withBarcode(products, text);
  // A short shop code, such as 750, must not hide the products that it also describes.
  if (scanned[0]?.barcodeKey.length > 5) return scanned;

  const byStart = findByWordStarts(products, words);
  if (scanned.length > 0) {
    const matches = new Set([...byStart, ...scanned]);
    return products.filter((product) => matches.has(product));
  }
  return byStart.length > 0 ? byStart : findByParts(products, words);
}

function findByWordStarts(products, [firstWord, ...otherWords]) {
  const candidates = findByWordPrefix(products, firstWord);
  if (otherWords.length === 0) return candidates;
  const starts = otherWords.map((word) => ` ${word}`);
  return candidates.filter((product) => starts.every((start) => product.words.includes(start)));
}

function findByParts(products, words) {
  let matches = products;
  for (const word of words) matches = findByPart(matches, word);
  return matches;
}

function findByPart(products, word) {
  // Numbers still match from their start: 750 is not 1750.
  const part = /^\d/.test(word) ? ` ${word}` : word;
  const code = barcodeKey(word);
  if (code.length < MIN_BARCODE_PART_LENGTH)
    return products.filter((product) => product.words.includes(part));

  // A scanner types a barcode digit by digit, and each digit can only narrow the last result.
  const last = lastPartSearches.get(products);
  const candidates = last && word.startsWith(last.word) ? last.matches : products;
  const matches = candidates.filter(
    (product) => product.barcodeKey.includes(code) || product.words.includes(part),
  );
  lastPartSearches.set(products, { word, matches });
  return matches;
}

const BRANDS_OFFERED = 6;

/** The shop's brands that start with what was typed; none once it spells one of them. */
export function brandsLike(products, text) {
  const start = fold(text);
  const brands = new Set();
  for (const { brand, sortKey } of start ? products : []) {
    if (brand === text) return [];
    if (brands.size < BRANDS_OFFERED && sortKey.startsWith(start) && fold(brand).startsWith(start))
      brands.add(brand);
  }
  return [...brands];
}
