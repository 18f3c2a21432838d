import type { PackEntry } from './catalogItem';

export const THEME_PACKS: PackEntry[] = [];
