import type { Prop, PropKeyframe } from '../../engine/clips/format/clip';
import type { Target } from '../../engine/clips/format/targets';

interface Attachment
  extends Pick<Prop, 'art' | 'size' | 'pivot' | 'worn'>, Pick<PropKeyframe, 'degrees' | 'layer'> {
  at: Target;
}

/** Returns a prop that moves and rotates with the anchor of `at` for the whole loop. */
export function attachProp({ art, size, pivot, worn, ...placement }: Attachment): Prop {
  return { art, size, pivot, worn, rotatesWithBone: true, keyframes: [{ atMs: 0, ...placement }] };
}
