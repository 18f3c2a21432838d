import type { HairArt, PartsById } from '../partFormats';
import { BRAIDED_HAIR } from './braidedHair';
import { CLIPPED_HAIR } from './clippedHair';
import { CURLY_HAIR } from './curlyHair';
import { LONG_HAIR } from './longHair';
import { MATURE_HAIR } from './matureHair';
import { SHORT_HAIR } from './shortHair';
import { TIED_HAIR } from './tiedHair';

export const HAIR_STYLES: PartsById<HairArt> = {
  ...BRAIDED_HAIR,
  ...CLIPPED_HAIR,
  ...CURLY_HAIR,
  ...LONG_HAIR,
  ...MATURE_HAIR,
  ...SHORT_HAIR,
  ...TIED_HAIR,
};
