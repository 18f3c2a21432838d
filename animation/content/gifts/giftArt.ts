import type { Clip, ImageAsset } from '../../engine/clips/format/clip';
import type { LazyRegistry } from '../lazyRegistry';

export interface GiftArt {
  /** The tile, the icon in list rows and the prop of the hand-over. */
  image: ImageAsset;
  /** The owner of the gift is the sender of this clip. */
  use: Clip;
}

/** Maps a kind of use, such as `eat`, to the art of its gifts by item id. */
export type GiftArtByUse = Record<string, LazyRegistry<GiftArt>>;
