import type { BottomArt, PartsById } from '../partFormats';
import { SHORTS_AND_SKIRTS } from './shortsAndSkirts';
import { TROUSERS } from './trousers';

export const BOTTOMS: PartsById<BottomArt> = { ...SHORTS_AND_SKIRTS, ...TROUSERS };
