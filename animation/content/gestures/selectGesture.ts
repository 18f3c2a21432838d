import { tokenize } from 'linkifyjs';
import type { Clip } from '../../engine/clips/format/clip';
import { GESTURES } from './gestureRegistry';
import { TALK } from './talk';
import { createTriggerPattern, normalizeTokens } from './triggerPattern';

const RULES = Object.values(GESTURES).map(gesture => ({
  gesture,
  pattern: gesture.triggers ? createTriggerPattern(gesture.triggers) : null,
}));

function removeLinks(message: string): string {
  return tokenize(message)
    .map(token => (token.isLink ? ' ' : token.toString()))
    .join('');
}

export function selectGesture(message: string): Clip {
  const text = removeLinks(message);
  const tokens = normalizeTokens(text);
  const rule = RULES.find(
    ({ gesture, pattern }) => pattern?.test(tokens) || gesture.matchesTone?.(text),
  );
  return rule?.gesture ?? TALK;
}
