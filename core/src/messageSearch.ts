import type { EventSearchIndex, NewEvent } from './documents/event';
import { normalizeSearchText } from './searchText';

/** The security rules enforce this. Only text that normalization expands can exceed it. */
const MAX_TERM_COUNT = 3000;
const MAX_PREFIX_LENGTH = { word: 8, unspacedWord: 3 };

/** A run of letters and digits, an emoji or a flag. */
const WORD = /[\p{L}\p{N}\p{M}]+|\p{Extended_Pictographic}|[\u{1f1e6}-\u{1f1ff}]{2}/gu;
/**
 * Scripts that put no space before a word, or that attach particles to it: Hebrew, Arabic, Thai,
 * Lao, Tibetan, Burmese, Khmer, Japanese, Chinese and Korean.
 */
const UNSPACED_RUN =
  /([\u0590-\u06ff\u0e00-\u109f\u1780-\u17ff\u3005-\u30ff\u3400-\u9fff\uac00-\ud7af\u{20000}-\u{3ffff}]+)/u;
/** Invisible characters, and the optional vowel marks and the elongation of Hebrew and Arabic. */
const IGNORED_CHARACTERS =
  /\p{Default_Ignorable_Code_Point}|[\u0591-\u05bd\u05bf\u05c1\u05c2\u064b-\u065f\u0670]|\u0640/gu;

/** A change to the result needs a migration that rebuilds the `search` field of every event. */
export function normalizeMessageText(text: string): string {
  return normalizeSearchText(text).replace(IGNORED_CHARACTERS, '').normalize('NFC');
}

export function splitSearchWords(text: string): string[] {
  const words = normalizeMessageText(text).match(WORD) ?? [];
  return words.flatMap(word => word.split(UNSPACED_RUN)).filter(word => word !== '');
}

/** A query matches the start of a word, or any part of it in a script without spaces. */
export function matchesSearchWord(word: string, queryWord: string): boolean {
  return UNSPACED_RUN.test(word) ? word.includes(queryWord) : word.startsWith(queryWord);
}

/** Returns true if `text` has every word of `query`, in any order. */
export function matchesMessageQuery(text: string, query: string): boolean {
  const words = splitSearchWords(text);
  const queryWords = splitSearchWords(query);
  return (
    queryWords.length > 0 &&
    queryWords.every(queryWord => words.some(word => matchesSearchWord(word, queryWord)))
  );
}

/** Returns the longest term at each position of `word` where a match can start. */
function getLongestTerms(word: string): string[] {
  const characters = Array.from(word);
  if (!UNSPACED_RUN.test(word)) return [characters.slice(0, MAX_PREFIX_LENGTH.word).join('')];
  return characters.map((_, index) =>
    characters.slice(index, index + MAX_PREFIX_LENGTH.unspacedWord).join(''),
  );
}

/** Returns terms that the index of every matching event contains, longest first. */
export function getQueryTerms(query: string): string[] {
  const terms = new Set(splitSearchWords(query).flatMap(getLongestTerms));
  return [...terms].sort((first, second) => second.length - first.length);
}

function getPrefixes(term: string): string[] {
  const characters = Array.from(term);
  return characters.map((_, index) => characters.slice(0, index + 1).join(''));
}

/** Returns the `search` field of an event, or null if it has no text. */
export function buildSearchIndex({
  conversationId,
  senderId,
  body,
}: Pick<NewEvent, 'conversationId' | 'senderId' | 'body'>): EventSearchIndex | null {
  const recipientId = conversationId.split('_').find(userId => userId !== senderId);
  if (body === null || recipientId === undefined) return null;

  const terms = new Set(splitSearchWords(body).flatMap(getLongestTerms).flatMap(getPrefixes));
  return { recipientId, terms: [...terms].slice(0, MAX_TERM_COUNT) };
}
