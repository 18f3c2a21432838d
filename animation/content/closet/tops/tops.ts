import type { PartsById, TopArt } from '../partFormats';
import { COSTUMES } from './costumes';
import { JACKETS } from './jackets';
import { KNITWEAR } from './knitwear';
import { SHIRTS } from './shirts';
import { TEES } from './tees';

export const TOPS: PartsById<TopArt> = { ...COSTUMES, ...JACKETS, ...KNITWEAR, ...SHIRTS, ...TEES };
