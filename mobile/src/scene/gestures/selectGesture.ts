import type { Clip } from '../clips/clip';
import { GESTURES } from './gestureRegistry';
import { TALK } from './talk';

const WORD_OR_EMOJI = /[\p{L}\p{N}]+|\p{Extended_Pictographic}/gu;

/** Surrounds each word and emoji with spaces, so that a substring match is a whole-word match. */
function separateTokens(text: string): string {
  return ` ${(text.toLowerCase().match(WORD_OR_EMOJI) ?? []).join(' ')} `;
}

export function selectGesture(text: string): Clip {
  const tokens = separateTokens(text);
  const gesture = Object.values(GESTURES).find(({ triggers }) =>
    triggers.some(trigger => tokens.includes(separateTokens(trigger))),
  );
  return gesture ?? TALK;
}
