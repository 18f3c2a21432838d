import { ITEMS_BY_KIND, normalizeSearchText, type ActionItem } from '@poppet/core';

const WORD_SEPARATORS = /[^\p{L}\p{N}]+/gu;

const WORD = /\p{L}[\p{L}\p{M}'’-]*/gu;
const LEADING_PUNCTUATION = /^[\s.,!?]+/;

/** Returns the words of `text` with one space around each, so that `includes` matches whole words. */
function padWords(text: string): string {
  return ` ${normalizeSearchText(text)} `.replace(WORD_SEPARATORS, ' ');
}

// The longest name comes first, so that "bear hug" does not match "hug".
const NAMED_ACTIONS = ITEMS_BY_KIND.action
  .map(action => ({ action, words: padWords(action.name) }))
  .sort((first, second) => second.words.length - first.words.length);

/**
 * Returns the owned action that `text` names, and the draft that remains after it is sent. The
 * name is removed only if `text` has no other words.
 */
export function findNamedAction(
  text: string,
  ownedItemIds: ReadonlySet<string>,
): { action: ActionItem; remainingText: string } | undefined {
  const textWords = padWords(text);
  const match = NAMED_ACTIONS.find(
    ({ action, words }) => ownedItemIds.has(action.id) && textWords.includes(words),
  );
  if (!match) return undefined;

  const hasOtherWords = match.words !== textWords;
  const remainingText = hasOtherWords
    ? text
    : text.replace(WORD, '').replace(LEADING_PUNCTUATION, '');
  return { action: match.action, remainingText };
}
