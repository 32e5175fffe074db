/** Stands for a shop's id where a report covers every shop that the user is super admin of. */
export const ALL_SHOPS = 'all';

/** Equal for two names that differ only in letter case or stray spaces. */
export const toComparisonKey = (name) =>
  name.normalize('NFC').replace(/\s+/g, ' ').trim().toLowerCase();

/** Holds nothing that a user typed, so it is safe in a header and on any disk. */
export const reportFileName = ({ kind, period }) => `corktally-${kind}-${period}.pdf`;
