/** A word, an emoticon, or an emoji without its skin tone and variation selector. */
const TOKEN =
  /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*|(?:<3+|[:;][()dp])(?![\p{L}\p{N}])|\p{Extended_Pictographic}/gu;
const REPEATED_SYLLABLE = /(\p{L}{2})\1+/gu;
const CHARACTER_RUN = /(\S)\1*/gu;

/**
 * Returns the lowercase tokens of `text` with a space on both sides of each, so that a substring
 * match is a whole-word match. A syllable repeats at most twice: "hahahaha" becomes "haha".
 */
export function normalizeTokens(text: string): string {
  const tokens = text.normalize('NFKC').toLowerCase().match(TOKEN) ?? [];
  return ` ${tokens.join(' ')} `.replace(REPEATED_SYLLABLE, '$1$1');
}

/** Each run of a character can be longer but not shorter: "oops" matches "ooopss" but not "ops". */
function allowStretching(tokens: string): string {
  return tokens.replace(
    CHARACTER_RUN,
    (run, character: string) => `[${character}]{${run.length / character.length},}`,
  );
}

/** Returns a pattern that finds any of `triggers` in the result of `normalizeTokens`. */
export function createTriggerPattern(triggers: string): RegExp {
  return new RegExp(triggers.split(' ').map(normalizeTokens).map(allowStretching).join('|'), 'u');
}
