import type { HeadwearArt, PartsById } from '../partFormats';

export const HEADWEAR: PartsById<HeadwearArt> = {};
