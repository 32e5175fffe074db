import { isOffline } from '../services/BackendError.js';

const counts = new Intl.NumberFormat();

export const countText = (count) => counts.format(count).replace('-', '−');

export const signedText = (count) => (count > 0 ? `+${countText(count)}` : countText(count));

export const plural = (count, one, many = `${one}s`) =>
  `${countText(count)} ${count === 1 ? one : many}`;

export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

/** The message for a product or stock change that could not be saved. */
export const stockFailure = (error) =>
  isOffline(error) ? 'Connect to save stock changes' : error.message;

/** Whether `title` is likely to be truncated in a two-line list row on a phone. */
export const isLongTitle = (title) => title.length > 32;
