import { normalizeSearchText } from '@poppet/core';
import keywordsByEmoji from 'emojilib';
import { EMOJI_CATEGORIES } from './emojiCategories';

const WORD_SEPARATOR = /[\s_-]+/;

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

/** Returns the emojis with a keyword that starts with each word, those that are named so first. */
export function searchEmojis(searchText: string): string[] {
  const prefixes = splitWords(searchText);
  const isMatch = (words: string[]) =>
    prefixes.every(prefix => words.some(word => word.startsWith(prefix)));
  const isNamed = (nameWords: string[]) => prefixes.every(prefix => nameWords.includes(prefix));

  searchIndex ??= buildSearchIndex();
  return searchIndex
    .filter(({ words }) => isMatch(words))
    .sort((first, second) => Number(isNamed(second.nameWords)) - Number(isNamed(first.nameWords)))
    .map(({ emoji }) => emoji);
}
