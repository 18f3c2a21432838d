import { MIN_SEARCH_LENGTH, normalizeSearchText } from '@poppet/core';

const WORD_BOUNDARY = /[ '._·・-]|\u200C|\u200D|(?<=\p{Ll})(?=\p{Lu})/u;

/** Splits at punctuation, spaces and joiners, and before the capital in "BobMarley". */
export function splitIntoWords(text: string): string[] {
  return text.split(WORD_BOUNDARY).filter(word => word !== '');
}

/** Ignores case, accents and whatever separates words. */
export function getSearchKey(text: string): string {
  return splitIntoWords(normalizeSearchText(text)).join('');
}

/** Returns each search key that finds `displayName`. */
export function getSearchPrefixes(displayName: string): string[] {
  const prefixes = splitIntoWords(displayName).flatMap((_word, wordIndex, words) => {
    const characters = Array.from(getSearchKey(words.slice(wordIndex).join(' ')));
    return characters.map((_character, index) => characters.slice(0, index + 1).join(''));
  });
  return [...new Set(prefixes.filter(prefix => prefix.length >= MIN_SEARCH_LENGTH))];
}
