import type { Clip } from '../clips/clip';

/** What an avatar does while it says a message. */
export interface Gesture extends Clip {
  /** Lowercase whole words, phrases and emoji that select the gesture. */
  triggers: string[];
}
