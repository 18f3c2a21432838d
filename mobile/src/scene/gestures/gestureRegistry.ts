import type { Gesture } from './gesture';
import { GREET } from './greet';
import { TALK } from './talk';

/** The first gesture that matches a message wins. */
export const GESTURES: Record<string, Gesture> = {
  gesture_greet: GREET,
  gesture_talk: TALK,
};
