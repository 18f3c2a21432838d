import { findActionArt, findGiftArt, findMoodArt } from './clipLibrary';
import type { ImageAsset } from './clips/clip';

/** Returns the small image of an action, a gift or a mood, and undefined for any other id. */
export function getItemIcon(itemId: string | null): ImageAsset | undefined {
  return (findActionArt(itemId) ?? findMoodArt(itemId))?.icon ?? findGiftArt(itemId)?.image;
}
