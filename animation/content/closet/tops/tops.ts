import type { PartsById, TopArt } from '../partFormats';
import { COSTUMES } from './costumes';
import { DRESSES } from './dresses';
import { JACKETS } from './jackets';
import { KNITWEAR } from './knitwear';
import { SHIRTS } from './shirts';
import { SMART_WEAR } from './smartWear';
import { TEES } from './tees';
import { TRADITIONAL_WEAR } from './traditionalWear';
import { WORKWEAR } from './workwear';

export const TOPS: PartsById<TopArt> = {
  ...COSTUMES,
  ...DRESSES,
  ...JACKETS,
  ...KNITWEAR,
  ...SHIRTS,
  ...SMART_WEAR,
  ...TEES,
  ...TRADITIONAL_WEAR,
  ...WORKWEAR,
};
