import { ACTION_ART } from './actions/actionRegistry';
import { GIFT_ART } from './gifts/giftRegistry';
import { MOOD_ART } from './moods/moodRegistry';

/** The lookup returns undefined for an id that this release does not know. */
function createLookup<Art>(registry: Record<string, Art>) {
  const artById = new Map<string | null, Art>(Object.entries(registry));
  return (itemId: string | null) => artById.get(itemId);
}

export const findActionArt = createLookup(ACTION_ART);
export const findGiftArt = createLookup(GIFT_ART);
export const findMoodArt = createLookup(MOOD_ART);
