import { matchesSearchWord, normalizeMessageText, splitSearchWords } from '@poppet/core';

/** How many characters before the first match stay visible. */
const CONTEXT_LENGTH = 24;
const CHARACTER_WITH_MARKS = /\P{M}\p{M}*/gu;
const WORD_END = /[\p{L}\p{N}\p{M}]*$/u;

interface SnippetPart {
  text: string;
  isMatch: boolean;
}

/** Returns the indexes of the `characters` that belong to a match of a word of `query`. */
function findMatchedIndexes(characters: string[], query: string): Set<number> {
  // Normalization changes lengths, so `sourceIndexes` maps each code unit to its index in
  // `characters`.
  const normalizedCharacters = characters.map(
    character => normalizeMessageText(character) || character.replace(/\S/gu, ''),
  );
  const sourceIndexes = normalizedCharacters.flatMap((character, index) =>
    Array<number>(character.length).fill(index),
  );
  const text = normalizedCharacters.join('');

  const matchedIndexes = splitSearchWords(query).flatMap(queryWord => {
    const indexes: number[] = [];
    for (
      let start = text.indexOf(queryWord);
      start >= 0;
      start = text.indexOf(queryWord, start + 1)
    ) {
      const precedingLetters = text.slice(Math.max(0, start - 1), start).match(WORD_END)?.[0] ?? '';
      const word = splitSearchWords(precedingLetters + queryWord).at(-1) ?? '';
      if (!matchesSearchWord(word, queryWord)) continue;
      indexes.push(...sourceIndexes.slice(start, start + queryWord.length));
    }
    return indexes;
  });
  return new Set(matchedIndexes);
}

/** Splits `text` into matched and other parts, and drops what is far before the first match. */
export function splitSnippet(text: string, query: string): SnippetPart[] {
  const characters: string[] = text.replace(/\s+/g, ' ').match(CHARACTER_WITH_MARKS) ?? [];
  const matchedIndexes = findMatchedIndexes(characters, query);
  const firstMatchIndex = matchedIndexes.size > 0 ? Math.min(...matchedIndexes) : 0;
  const contextIndex = Math.max(0, firstMatchIndex - CONTEXT_LENGTH);
  // A shortened text starts with a whole word, if one starts before the match.
  const spaceOffset = characters.slice(contextIndex, firstMatchIndex).indexOf(' ');
  const startIndex = contextIndex === 0 ? 0 : contextIndex + spaceOffset + 1;

  const parts: SnippetPart[] = startIndex > 0 ? [{ text: '…', isMatch: false }] : [];
  characters.slice(startIndex).forEach((character, offset) => {
    const isMatch = matchedIndexes.has(startIndex + offset);
    const lastPart = parts.at(-1);
    if (lastPart?.isMatch === isMatch) lastPart.text += character;
    else parts.push({ text: character, isMatch });
  });
  return parts;
}
