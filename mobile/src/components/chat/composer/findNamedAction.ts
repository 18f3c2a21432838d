import { ITEMS_BY_KIND, normalizeSearchText, type ActionItem } from '@poppet/core';

const WORD_SEPARATORS = /[^\p{L}\p{N}]+/gu;

/** Returns the words of `text` with one space around each, so that `includes` matches whole words. */
function padWords(text: string): string {
  return ` ${normalizeSearchText(text)} `.replace(WORD_SEPARATORS, ' ');
}

// The longest name comes first, so that "bear hug" does not match "hug".
const NAMED_ACTIONS = ITEMS_BY_KIND.action
  .map(action => ({ action, words: padWords(action.name) }))
  .sort((first, second) => second.words.length - first.words.length);

/** Returns the owned action that `text` names, and whether `text` has no other words. */
export function findNamedAction(
  text: string,
  ownedItemIds: ReadonlySet<string>,
): { action: ActionItem; isWholeText: boolean } | undefined {
  const textWords = padWords(text);
  const match = NAMED_ACTIONS.find(
    ({ action, words }) => ownedItemIds.has(action.id) && textWords.includes(words),
  );
  return match && { action: match.action, isWholeText: match.words === textWords };
}
