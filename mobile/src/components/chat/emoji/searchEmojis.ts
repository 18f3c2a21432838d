import { normalizeSearchText } from '@poppet/core';
import keywordsByEmoji from 'emojilib';
import { EMOJI_CATEGORIES } from './emojiCategories';

const WORD_SEPARATOR = /[\s_-]+/;
/** The rank of an emoji that matches by a keyword outside its name. */
const MAX_RANK = 1000;

let searchIndex: { emoji: string; nameWords: string[]; words: string[] }[] | undefined;

function splitWords(text: string): string[] {
  return normalizeSearchText(text).split(WORD_SEPARATOR).filter(Boolean);
}

/** The first keyword of an emoji is its name. */
function buildSearchIndex() {
  return EMOJI_CATEGORIES.flatMap(({ emojis }) => emojis).map(emoji => {
    const keywords = keywordsByEmoji[emoji] ?? [];
    const words = splitWords([emoji, ...keywords].join(' '));
    return { emoji, nameWords: splitWords(keywords[0] ?? ''), words };
  });
}

/**
 * Returns the emojis that have, for each word of `searchText`, a keyword with that prefix. Matches
 * in the name come first, shortest name first.
 */
export function searchEmojis(searchText: string): string[] {
  const prefixes = splitWords(searchText);
  const isMatch = (words: string[]) =>
    prefixes.every(prefix => words.some(word => word.startsWith(prefix)));
  const getRank = (nameWords: string[]) =>
    isMatch(nameWords) ? nameWords.join('').length : MAX_RANK;

  searchIndex ??= buildSearchIndex();
  return searchIndex
    .filter(({ words }) => isMatch(words))
    .sort((first, second) => getRank(first.nameWords) - getRank(second.nameWords))
    .map(({ emoji }) => emoji);
}
