/** A product and its stock level as one plain row, which is less than half their size as objects. */

export function packRow(product, level) {
  const {
    id,
    brand,
    name,
    category,
    sizeMl,
    salePrice,
    costPrice,
    reorderLevel,
    barcode,
    archived,
  } = product;
  return [
    id,
    brand,
    name,
    category,
    barcode ?? '',
    sizeMl,
    salePrice,
    costPrice ?? -1,
    reorderLevel,
    Number(archived),
    level.onHand,
    Number(level.negativeStock),
    level.countedAt,
    level.version,
  ];
}

const TEXT_CELLS = 5;
const CELLS = 14;

export const isRow = (row) =>
  Array.isArray(row) &&
  row.length === CELLS &&
  row.every((cell, i) => typeof cell === (i < TEXT_CELLS ? 'string' : 'number'));

export function unpackRow(row) {
  const [
    id,
    brand,
    name,
    category,
    barcode,
    sizeMl,
    salePrice,
    cost,
    reorderLevel,
    archived,
    onHand,
    negative,
    countedAt,
    version,
  ] = row;
  const costPrice = cost < 0 ? undefined : cost;
  return {
    product: {
      id,
      brand,
      name,
      category,
      sizeMl,
      salePrice,
      costPrice,
      reorderLevel,
      barcode: barcode || null,
      archived: archived === 1,
    },
    level: { onHand, negativeStock: negative === 1, countedAt, version },
  };
}
