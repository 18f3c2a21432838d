import type { Prop, PropKeyframe } from '../clips/clip';
import type { Target } from '../clips/targets';

interface Attachment
  extends Pick<Prop, 'art' | 'size' | 'pivot' | 'worn'>, Pick<PropKeyframe, 'degrees' | 'layer'> {
  at: Target;
}

/** Returns a prop that moves and rotates with the anchor of `at` for the whole loop. */
export function attachProp({ art, size, pivot, worn, ...placement }: Attachment): Prop {
  return { art, size, pivot, worn, rotatesWithBone: true, keyframes: [{ atMs: 0, ...placement }] };
}
