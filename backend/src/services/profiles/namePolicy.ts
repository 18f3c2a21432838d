import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';
import { getSearchKey, splitIntoWords } from './nameSearch';
import { getCaselessSkeleton, getVisualSkeleton } from './nameSkeletons';

const ROLES =
  'support|admin|administrator|moderator|staff|official|security|safety|team|help|system';
/** Matched against a name without separators. */
const RESERVED_NAME = new RegExp(
  `^(the)?(poppet|deleted(user|account)|${ROLES})+\\d*$|poppet.*(${ROLES})|(${ROLES}).*poppet`,
);

/** Obscene as a word, and also part of real names such as Anusha, Fukuda, Harshit and Cumming. */
const NAME_FRAGMENT =
  /^(abo|an+al|anus|arse|ass|b[o0]{2}b|chink|cock|cum|dick|fag|fuk|negro|piss|porn|rape|scat|semen|sex|shit|tit|turd|wank)$/i;
const COMPOUND_START = /^(big|bull|dumb|jack|suck)?$/i;
const COMPOUND_END = /^(s|y|ty|er|got|hole|head|face|sucker|star|hub)?\d*$/i;
const REAL_NAME = /^(abo|dicky?|semen|kike)$/i;
const REAL_SURNAME = /\bvan dyke\b/i;

const matcher = new RegExpMatcher({ ...englishDataset.build(), ...englishRecommendedTransformers });

function isObsceneWord(word: string): boolean {
  // The matcher reads digits as letters, but a number alone is only a number.
  if (/^\d+$/.test(word)) return false;
  return matcher.getAllMatches(word).some(({ startIndex, endIndex }) => {
    if (!NAME_FRAGMENT.test(word.slice(startIndex, endIndex + 1))) return true;
    return (
      COMPOUND_START.test(word.slice(0, startIndex)) && COMPOUND_END.test(word.slice(endIndex + 1))
    );
  });
}

function isObscene(displayName: string): boolean {
  const words = splitIntoWords(displayName.replace(REAL_SURNAME, ''));
  const isSpelledOut = words.every(word => word.length === 1);
  if (isSpelledOut) return isObsceneWord(words.join(''));
  return words.some((word, index) => isObsceneWord(word) && !(index === 0 && REAL_NAME.test(word)));
}

function isReserved(displayName: string): boolean {
  const spellings = [displayName, getCaselessSkeleton(displayName), getVisualSkeleton(displayName)];
  return spellings.some(spelling => RESERVED_NAME.test(getSearchKey(spelling)));
}

/** Refuses English obscenities, and names that pose as the app, its staff or a deleted account. */
export function isNameAllowed(displayName: string): boolean {
  return !isReserved(displayName) && !isObscene(displayName);
}
