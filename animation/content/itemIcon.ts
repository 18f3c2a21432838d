import type { ImageAsset } from '../engine/clips/format/clip';
import { findActionArt, findGiftArt, findMoodArt } from './clipLibrary';
import { findPetImage } from './stills/petImages';

/** Returns an SVG data URI for a pet, an imported image for another gift, and otherwise undefined. */
export function findGiftImage(itemId: string | null): ImageAsset | string | undefined {
  const gift = findGiftArt(itemId);
  return gift && (findPetImage(itemId) ?? gift.image);
}

/** Returns the small image of an action, a gift or a mood, and undefined for any other id. */
export function getItemIcon(itemId: string | null): ImageAsset | string | undefined {
  return (findActionArt(itemId) ?? findMoodArt(itemId))?.icon ?? findGiftImage(itemId);
}
