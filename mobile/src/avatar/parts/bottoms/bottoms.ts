import { createLimbPath } from '../body/limbs';
import { fillPath } from '../namedShapes';
import type { BottomArt, PartsById } from '../partFormats';
import { drawSneaker } from './shoes';

export const BOTTOMS: PartsById<BottomArt> = {
  bottom_jeans: ({ bottom, top }) => ({
    hips: { seat: fillPath('M-35 -12H35V4Q0 26 -35 4Z', bottom.base) },
    thigh: { leg: fillPath(createLimbPath(17, 14.5, 38), bottom.limb) },
    shin: { leg: fillPath(createLimbPath(14.5, 13, 28), bottom.limb), ...drawSneaker(top.base) },
  }),
};
