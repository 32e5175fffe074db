import { isDifferent } from '../../services/stock/batchTally.js';
import { countText } from '../../utils/words.js';

/** Returns a test of whether a product passes one of the filters of Receive or Count. */
export function batchFilter(filter, draft, stock) {
  const entry = (id) => draft.read(draft.row(id));
  const isEntered = (id) => entry(id).value !== undefined;
  return {
    all: () => true,
    short: (id) => stock.standing(id).status !== 'ok',
    negative: (id) => stock.standing(id).flagged,
    entered: isEntered,
    blank: (id) => !isEntered(id),
    different: (id) => isEntered(id) && isDifferent(draft.getParsedRow(id)),
    wrong: (id) => Boolean(entry(id).error),
  }[filter];
}

export function filterChoices(mode, { validCount, differentCount, invalidCount }, current) {
  const labels = {
    all: 'All',
    wrong: (invalidCount > 0 || current === 'wrong') && `To fix ${countText(invalidCount)}`,
    ...(mode === 'receive'
      ? { short: 'Low or out', entered: `Entered ${countText(validCount)}` }
      : {
          negative: current === 'negative' && 'Negative stock',
          blank: 'Not counted',
          different: `Different ${countText(differentCount)}`,
        }),
  };
  return Object.entries(labels)
    .filter(([, label]) => label)
    .map(([value, label]) => ({ value, label }));
}
