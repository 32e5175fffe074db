export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Runs like real time, from wherever it is set, unless it is frozen. */
export function createTestClock() {
  let offset = 0;
  let frozenAt;
  const now = () => (frozenAt ?? Date.now()) + offset;
  return {
    now,
    iso: (laterMs = 0) => new Date(now() + laterMs).toISOString(),
    advance: (milliseconds) => void (offset += milliseconds),
    set: (text) => void (offset += Date.parse(text) - now()),
    freeze: () => void (frozenAt = Date.now()),
    release() {
      offset = 0;
      frozenAt = undefined;
    },
  };
}
