import { tokenize } from 'linkifyjs';
import type { Clip } from '../../engine/clips/format/clip';
import type { Gesture } from './gesture';
import { GESTURES } from './gestureRegistry';
import { hasAffirmedMatch, isBadNews, splitClauses } from './messageMeaning';
import { TALK } from './talk';
import { createTriggerPattern } from './triggerPattern';

const RULES = Object.values(GESTURES).map(gesture => ({
  gesture,
  pattern: gesture.triggers ? createTriggerPattern(gesture.triggers) : null,
}));

function removeLinks(message: string): string {
  return tokenize(message)
    .map(token => (token.isLink ? ' ' : token.toString()))
    .join('');
}

function hasTrigger(clauses: string[], gesture: Gesture, pattern: RegExp): boolean {
  return gesture.isInterjection
    ? clauses.some(clause => pattern.test(clause))
    : hasAffirmedMatch(clauses, pattern);
}

export function selectGesture(message: string): Clip {
  const text = removeLinks(message);
  const clauses = splitClauses(text);
  const matchingRules = RULES.filter(
    ({ gesture, pattern }) =>
      (pattern && hasTrigger(clauses, gesture, pattern)) || gesture.matchesTone?.(text),
  );
  if (!isBadNews(clauses)) return matchingRules[0]?.gesture ?? TALK;

  // Bad news has priority over the triggers of a joke, but not over those of crying.
  const isCrying = matchingRules.some(({ gesture }) => gesture === GESTURES.gesture_cry);
  return (isCrying ? GESTURES.gesture_cry : GESTURES.gesture_sigh) ?? TALK;
}
