import type { Clip, ImageAsset } from '../../engine/clips/format/clip';

export interface ActionArt extends Clip {
  /** Follows the action's sentence in list rows. */
  icon: ImageAsset;
}
