import { Temporal } from 'temporal-polyfill';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const shifted = (date, milliseconds) => new Date(date.getTime() + milliseconds);

/** A time from a phone. One that is missing or in the future becomes now. */
export const noLaterThan = (now, text) => (text && Date.parse(text) < now ? new Date(text) : now);

export const convertToTimeZone = (date, timezone) =>
  Temporal.Instant.fromEpochMilliseconds(date.getTime()).toZonedDateTimeISO(timezone);

/**
 * The dates of a day or month, and the moment each starts, followed by the period's end.
 * Temporal finds the start of a day where midnight is skipped or comes twice.
 */
export function periodDays(kind, period, timezone) {
  const first = Temporal.PlainDate.from(kind === 'daily' ? period : `${period}-01`);
  const length = kind === 'daily' ? 1 : first.daysInMonth;
  const edges = Array.from({ length: length + 1 }, (_, days) => first.add({ days }));
  return {
    dates: edges.slice(0, -1).map(String),
    bounds: edges.map((date) => new Date(date.toZonedDateTime(timezone).epochMilliseconds)),
  };
}
