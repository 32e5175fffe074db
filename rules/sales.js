export const SALE_PAYMENT_METHODS = ['cash', 'card', 'other'];

export const PAYMENT_NAMES = { cash: 'Cash', card: 'Card', other: 'Other' };

const VOID_WINDOW_MS = 10 * 60_000;

export const sumOf = (rows, valueOf) => rows.reduce((total, row) => total + valueOf(row), 0);

export const lineTotal = (line) => line.qty * line.unitPrice;

export const saleTotal = (lines) => sumOf(lines, lineTotal);

export const unitCount = (lines) => sumOf(lines, (line) => line.qty);

/** Milliseconds left in which to tap Void; below zero it is too late. Takes epoch milliseconds. */
export function voidTimeLeft(soldAt, tappedAt) {
  return VOID_WINDOW_MS - Math.max(0, tappedAt - soldAt);
}
