/** Lookup tables for a product array, built on first use and released with the array. */
const MAX_PREFIX_LENGTH = 3;

const prefixIndexes = new WeakMap();
const barcodeIndexes = new WeakMap();

/** Returns, in order, a superset of the products that have a word starting with `word`. */
export function findPrefixCandidates(products, word) {
  const prefix = word.slice(0, MAX_PREFIX_LENGTH);
  if (prefix === '') return products;

  if (!prefixIndexes.has(products)) prefixIndexes.set(products, new Map());
  const index = prefixIndexes.get(products);
  if (!index.has(prefix)) {
    const wordStart = ` ${prefix}`;
    const candidates = findPrefixCandidates(products, prefix.slice(0, -1));
    const matches = candidates.filter((product) => product.words.includes(wordStart));
    index.set(prefix, matches);
  }
  return index.get(prefix);
}

export function findByBarcodeKey(products, barcodeKey) {
  if (!barcodeIndexes.has(products)) barcodeIndexes.set(products, buildBarcodeIndex(products));
  return barcodeIndexes.get(products).get(barcodeKey) ?? [];
}

function buildBarcodeIndex(products) {
  const index = new Map();
  for (const product of products) {
    if (!product.barcodeKey) continue;
    if (index.has(product.barcodeKey)) index.get(product.barcodeKey).push(product);
    else index.set(product.barcodeKey, [product]);
  }
  return index;
}
