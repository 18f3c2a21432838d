import { normalizeSearchText } from '@poppet/core';

const WORD = /[\p{L}\p{N}]+/gu;

function listWords(text: string): string[] {
  return normalizeSearchText(text).match(WORD) ?? [];
}

/** Returns what `word` can be the plural of: "puppies", "kisses", "hats". */
function listSingulars(word: string): string[] {
  return [word.replace(/ies$/, 'y'), word.replace(/es$/, ''), word.replace(/s$/, '')];
}

/** Matches each word of `searchText` in any order, ignoring plurals, hyphens and spacing. */
export function matchesItemSearch(itemText: string, searchText: string): boolean {
  const itemWords = listWords(itemText);
  const searchWords = listWords(searchText);
  if (searchWords.length === 0) return searchText.trim() === '';

  const matchesWord = (word: string) =>
    itemWords.some(itemWord => itemWord.includes(word) || listSingulars(word).includes(itemWord));
  return searchWords.every(matchesWord) || itemWords.join('').startsWith(searchWords.join(''));
}
