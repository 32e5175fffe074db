/** Lookup tables for a product array, built on first use and released with the array. */
const indexes = new WeakMap();

export function getSearchIndex(products) {
  if (!indexes.has(products)) indexes.set(products, buildSearchIndex(products));
  return indexes.get(products);
}

/** `byPrefix` starts with each word's first letter. findByWordPrefix adds the longer prefixes. */
function buildSearchIndex(products) {
  const byBarcode = new Map();
  const byPrefix = new Map();
  for (const product of products) {
    const { barcodeKey, words } = product;
    if (barcodeKey) addProduct(byBarcode, barcodeKey, product);
    for (let space = 0; space >= 0; space = words.indexOf(' ', space + 1))
      addProduct(byPrefix, words[space + 1], product);
  }
  return { byBarcode, byPrefix };
}

function addProduct(index, key, product) {
  const products = index.get(key);
  if (!products) index.set(key, [product]);
  else if (products[products.length - 1] !== product) products.push(product);
}

/** Returns, in order, the products that have a word starting with the non-empty `prefix`. */
export function findByWordPrefix(products, prefix) {
  const { byPrefix } = getSearchIndex(products);
  let matches = byPrefix.get(prefix[0]) ?? [];
  for (let length = 2; length <= prefix.length && matches.length > 0; length += 1) {
    const key = prefix.slice(0, length);
    const wordStart = ` ${key}`;
    if (!byPrefix.has(key))
      byPrefix.set(
        key,
        matches.filter((product) => product.words.includes(wordStart)),
      );
    matches = byPrefix.get(key);
  }
  return matches;
}

export function findByBarcodeKey(products, barcodeKey) {
  return getSearchIndex(products).byBarcode.get(barcodeKey) ?? [];
}
