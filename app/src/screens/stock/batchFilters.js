import { countText } from '../../utils/words.js';

const differs = (row) => !row.error && row.qty !== row.expected;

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
    different: (id) => isEntered(id) && entry(id).value !== draft.row(id).expected,
    wrong: (id) => Boolean(entry(id).error),
  }[filter];
}

export function tallyOf(draft) {
  const rows = draft.rows();
  const wrong = rows.filter((row) => row.error).length;
  return { entered: rows.length - wrong, different: rows.filter(differs).length, wrong };
}

export function filterChoices(mode, { entered, different, wrong }, current) {
  const labels = {
    all: 'All',
    wrong: (wrong > 0 || current === 'wrong') && `To fix ${countText(wrong)}`,
    ...(mode === 'receive'
      ? { short: 'Low or out', entered: `Entered ${countText(entered)}` }
      : {
          negative: current === 'negative' && 'Negative stock',
          blank: 'Not counted',
          different: `Different ${countText(different)}`,
        }),
  };
  return Object.entries(labels)
    .filter(([, label]) => label)
    .map(([value, label]) => ({ value, label }));
}
