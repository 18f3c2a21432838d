import type { ImageAsset } from '../engine/clips/format/clip';
import { findActionArt, findGiftArt, findMoodArt } from './clipLibrary';

/** Returns the small image of an action, a gift or a mood, and undefined for any other id. */
export function getItemIcon(itemId: string | null): ImageAsset | undefined {
  return (findActionArt(itemId) ?? findMoodArt(itemId))?.icon ?? findGiftArt(itemId)?.image;
}
