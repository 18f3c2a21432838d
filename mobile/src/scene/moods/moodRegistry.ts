import { COOL } from './cool';
import { EXCITED } from './excited';
import { HAPPY } from './happy';
import { IN_LOVE } from './inLove';
import type { MoodArt } from './moodArt';
import { UNHAPPY } from './unhappy';

export const MOOD_ART: Record<string, MoodArt> = {
  mood_happy: HAPPY,
  mood_unhappy: UNHAPPY,
  mood_excited: EXCITED,
  mood_in_love: IN_LOVE,
  mood_cool: COOL,
};
