import { ACTION_ART } from './actions/actionRegistry';
import { GIFT_ART } from './gifts/giftRegistry';
import { loadEntry } from './lazyRegistry';
import { MOOD_ART } from './moods/moodRegistry';

export const findActionArt = (itemId: string | null) => loadEntry(ACTION_ART, itemId);
export const findGiftArt = (itemId: string | null) => loadEntry(GIFT_ART, itemId);
export const findMoodArt = (itemId: string | null) => loadEntry(MOOD_ART, itemId);
