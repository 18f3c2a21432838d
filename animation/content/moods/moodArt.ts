import type { ImageAsset, Loop } from '../../engine/clips/format/clip';

/** The head in lists shows the expression at `keyMs`. */
export interface MoodArt extends Loop {
  /** The badge on a head, and the icon in list rows. */
  icon: ImageAsset;
}
