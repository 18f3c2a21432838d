import type { Clip, ImageAsset } from '../clips/clip';

export interface GiftArt {
  /** The tile, the icon in list rows and the prop of the hand-over. */
  image: ImageAsset;
  /** The owner of the gift is the sender of this clip. */
  use: Clip;
}
