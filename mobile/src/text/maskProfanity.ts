// Metro cannot evaluate the package's ES module wrapper, so this loads its CommonJS entry.
const obscenity: typeof import('obscenity') = require('obscenity');

/** Ordinary phrases whose words are profane on their own. */
const ALLOWED_TERMS = [
  'annals',
  'booby',
  'cum laude',
  'moby dick',
  'pussy willow',
  'van dyke',
  'blue tit',
  'great tit',
];
/**
 * Matches that are profane inside any word: these five stems, and any of seven or more characters.
 */
const UNAMBIGUOUS_MATCH = /^(fuck|nigg|cunt|bitch|whore|.{7})/i;
const PREFIX =
  /^(bull|horse|dog|bat|ape|dip|dumb|jack|smart|fat|big|little|holy|mother|my|your?|ur|eat|suck)?$/i;
const SUFFIX =
  /^([bgkmpstz]?(ed|er|ing|ie|ier|iest|ot|y)|d|r|es|hole|head|face|bag|show|sucker|wipe|hat|off|ist)?s?$/i;
const LETTERS_BEFORE = /[a-z]{0,20}$/i;
const LETTERS_AFTER = /^[a-z]*/i;

const dataset = obscenity.englishDataset.build();
const matcher = new obscenity.RegExpMatcher({
  ...dataset,
  ...obscenity.englishRecommendedTransformers,
  whitelistedTerms: [...(dataset.whitelistedTerms ?? []), ...ALLOWED_TERMS],
});
const censor = new obscenity.TextCensor().setStrategy(obscenity.asteriskCensorStrategy());

/** Checks the letters around a match, because the matcher also matches "shiitake" and "Fukuoka". */
function isProfane(text: string, startIndex: number, endIndex: number): boolean {
  const match = text.slice(startIndex, endIndex + 1);
  // The matcher reads digits as letters, but a number alone is only a number.
  if (/^\d+$/.test(match)) return false;

  const prefix = LETTERS_BEFORE.exec(text.slice(0, startIndex))?.[0] ?? '';
  const suffix = LETTERS_AFTER.exec(text.slice(endIndex + 1))?.[0] ?? '';
  return UNAMBIGUOUS_MATCH.test(match) || (PREFIX.test(prefix) && SUFFIX.test(suffix));
}

/** Replaces English profanity in `text` with asterisks. */
export function maskProfanity(text: string): string {
  const matches = matcher
    .getAllMatches(text)
    .filter(({ startIndex, endIndex }) => isProfane(text, startIndex, endIndex));
  return censor.applyTo(text, matches);
}
