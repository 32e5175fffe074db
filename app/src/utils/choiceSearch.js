import { fold } from '../services/catalogue/search.js';

/** Returns a function that filters `choices` by a query, listing whole-word label matches first. */
export function createChoiceSearch(choices) {
  const entries = choices.map((choice) => ({
    choice,
    searchText: fold(Object.values(choice).join(' ')),
    labelWords: fold(choice.label).split(' '),
  }));

  return function searchChoices(query) {
    const queryWords = fold(query).split(' ');
    const exactMatches = [];
    const partialMatches = [];
    for (const { choice, searchText, labelWords } of entries) {
      if (queryWords.every((word) => labelWords.includes(word))) exactMatches.push(choice);
      else if (queryWords.every((word) => searchText.includes(word))) partialMatches.push(choice);
    }
    return [...exactMatches, ...partialMatches];
  };
}
