import type { PartsById, ShoeArt } from '../partFormats';
import { BOOTS } from './boots';
import { CLOSED_SHOES } from './closedShoes';
import { OPEN_SHOES } from './openShoes';

export const SHOES: PartsById<ShoeArt> = { ...BOOTS, ...CLOSED_SHOES, ...OPEN_SHOES };
