import { ACTION_ART } from './actions/actionRegistry';
import { GIFT_ART } from './gifts/giftRegistry';
import { MOOD_ART } from './moods/moodRegistry';
import { findEntry } from './resolveEntry';

// Each returns undefined for an id that this release does not know.
export const findActionArt = (itemId: string | null) => findEntry(ACTION_ART, itemId);
export const findGiftArt = (itemId: string | null) => findEntry(GIFT_ART, itemId);
export const findMoodArt = (itemId: string | null) => findEntry(MOOD_ART, itemId);
