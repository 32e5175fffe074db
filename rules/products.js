/** Brand and name as one label, without repeating a brand that the name starts with. */
export function productTitle({ brand, name }) {
  return `${name} `.toLowerCase().startsWith(`${brand} `.toLowerCase()) ? name : `${brand} ${name}`;
}

/** '750 ml' or '1.75 L'; empty for goods with no size. */
export function sizeLabel(sizeMl) {
  if (!sizeMl) return '';
  return sizeMl < 1000 ? `${sizeMl} ml` : `${sizeMl / 1000} L`;
}

/** Title and size, for where a product is named on one line. */
export function productLabel(product) {
  return [productTitle(product), sizeLabel(product.sizeMl)].filter(Boolean).join(', ');
}
