import { sumOf } from '@corktally/rules/sales';

/** Whether a parsed count row differs from the stock that was expected. */
export const isDifferent = (row) => !row.error && row.qty !== row.expected;

/** Counts parsed draft rows. `startedAt` is the earliest row's time, or Infinity. */
export function tallyRows(rows) {
  const invalidCount = rows.filter((row) => row.error).length;
  return {
    rowCount: rows.length,
    validCount: rows.length - invalidCount,
    invalidCount,
    differentCount: rows.filter(isDifferent).length,
    startedAt: Math.min(...rows.map((row) => row.at)),
  };
}

export function addTallies(tallies) {
  return {
    rowCount: sumOf(tallies, (tally) => tally.rowCount),
    validCount: sumOf(tallies, (tally) => tally.validCount),
    invalidCount: sumOf(tallies, (tally) => tally.invalidCount),
    differentCount: sumOf(tallies, (tally) => tally.differentCount),
    startedAt: Math.min(...tallies.map((tally) => tally.startedAt)),
  };
}
