import { HAPPY } from './happy';
import type { MoodArt } from './moodArt';
import { UNHAPPY } from './unhappy';

export const MOOD_ART: Record<string, MoodArt> = {
  mood_happy: HAPPY,
  mood_unhappy: UNHAPPY,
};
