import type { Prop, PropKeyframe } from '../clips/clip';
import type { Target } from '../clips/targets';

interface Attachment
  extends Pick<Prop, 'art' | 'size' | 'pivot'>, Pick<PropKeyframe, 'degrees' | 'layer'> {
  at: Target;
}

/** Returns a prop that moves and rotates with the anchor of `at` for the whole loop. */
export function attachProp({ art, size, pivot, ...placement }: Attachment): Prop {
  return { art, size, pivot, rotatesWithBone: true, keyframes: [{ atMs: 0, ...placement }] };
}
