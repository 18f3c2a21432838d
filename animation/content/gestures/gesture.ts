import type { Clip } from '../../engine/clips/format/clip';

/** What an avatar does while it says a message. */
export interface Gesture extends Clip {
  /** Words, emoji and emoticons, separated by spaces. Hyphens join the words of a phrase. */
  triggers?: string;
  /** The triggers also match after a negation, so "I can't lol" selects laughter. */
  isInterjection?: true;
  /** Selects the gesture by how the text is written, whatever its words are. */
  matchesTone?: (text: string) => boolean;
}
