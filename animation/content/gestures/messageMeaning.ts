import { createTriggerPattern, normalizeTokens } from './triggerPattern';

const CLAUSE_END = /[.,!?…。，！？]|; | but /iu;

// These patterns match the result of `normalizeTokens`, in which "don't" is "don t".
const NEGATOR =
  /not|no|never|nobody|cannot|\w+n t|dont|doesnt|didnt|cant|wont|isnt|arent|wasnt|aint/;
const FILLER =
  /really|even|very|so|that|too|exactly|at all|think i|feel like|want to|wanna|gonna|be|ever|a/;
const TRAILING_NEGATION = new RegExp(` (${NEGATOR.source})( (${FILLER.source}))*$`);
const WORD = /\p{L}{2}/u;
/** Idioms such as "can't thank you enough", whose negative word does not negate a trigger. */
const EMPHATIC_NEGATION = / (can t|cant|cannot)(?= \w+ you enough )/g;
/** Phrases with a bad-news word that are hyperbole or describe an object. */
const FIGURATIVE_DEATH =
  / (i|phone|battery|laptop|wifi|car|chat)( (just|almost|nearly|literally))? (died|is dead)(?= )/g;
const BAD_NEWS = createTriggerPattern(
  'died passed-away is-dead funeral has-cancer have-cancer in-hospital in-the-hospital car-crash had-an-accident in-an-accident miscarriage got-fired was-fired laid-off lost-my-job broke-up dumped-me getting-divorced',
);

/** Returns the normalized tokens of each clause. A negation applies only to its own clause. */
export function splitClauses(text: string): string[] {
  return text
    .split(CLAUSE_END)
    .map(clause => normalizeTokens(clause).replace(EMPHATIC_NEGATION, ''));
}

/** True if a clause has a match of `pattern` that is not negated. An emoji is never negated. */
export function hasAffirmedMatch(clauses: string[], pattern: RegExp): boolean {
  return clauses.some(clause => {
    const match = pattern.exec(clause);
    if (!match) return false;
    return !WORD.test(match[0]) || !TRAILING_NEGATION.test(clause.slice(0, match.index));
  });
}

export function isBadNews(clauses: string[]): boolean {
  const literalClauses = clauses.map(clause => clause.replace(FIGURATIVE_DEATH, ''));
  return hasAffirmedMatch(literalClauses, BAD_NEWS);
}
