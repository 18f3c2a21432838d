import type { Clip, ImageAsset } from '../clips/clip';

export interface ActionArt extends Clip {
  /** Follows the action's sentence in list rows. */
  icon: ImageAsset;
}
