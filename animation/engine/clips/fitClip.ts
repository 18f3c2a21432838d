import type { Clip, Prop } from './format/clip';
import { filterProps } from './format/filterProps';
import type { ByRole, Role } from './world';

/** A band leaves the top of the head `uncovered`. */
export type HeadwearType = 'uncovered' | 'hat' | 'religious';

function canShowProp({ worn }: Prop, headwear: ByRole<HeadwearType>, isLoop: boolean): boolean {
  if (!worn) return true;
  switch (headwear[worn.by]) {
    case 'uncovered':
      return true;
    case 'hat':
      // A mood lasts too long to replace a hat that the user chose.
      return !isLoop;
    case 'religious':
      return worn.suitsReligiousHeadwear ?? false;
  }
}

/** Returns `clip` with the props that suit the `headwear` of its avatars. */
export function fitClip(clip: Clip, headwear: ByRole<HeadwearType>): Clip {
  const shieldedProps = headwear.receiver === 'religious' && clip.shieldedProps;
  const shieldedClip = shieldedProps ? { ...clip, props: shieldedProps } : clip;
  return filterProps(shieldedClip, prop => canShowProp(prop, headwear, 'isLoop' in clip));
}

export function listPropWearers({ props = [] }: Clip): Role[] {
  return props.flatMap(({ worn }) => (worn ? worn.by : []));
}
