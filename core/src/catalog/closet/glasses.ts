import type { ClosetEntry } from '../catalogItem';

export const GLASSES_ITEMS: ClosetEntry[] = [];
