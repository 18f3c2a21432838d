import type { HeadwearArt, PartsById } from '../partFormats';
import { ACCESSORIES } from './accessories';
import { COSTUME_HATS } from './costumeHats';
import { EVERYDAY_HATS } from './everydayHats';
import { HEADBANDS } from './headbands';
import { RELIGIOUS_HEADWEAR } from './religiousHeadwear';

export const HEADWEAR: PartsById<HeadwearArt> = {
  ...ACCESSORIES,
  ...COSTUME_HATS,
  ...EVERYDAY_HATS,
  ...HEADBANDS,
  ...RELIGIOUS_HEADWEAR,
};
