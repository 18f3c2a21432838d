import type { ClosetEntry } from '../catalogItem';

export const FACIAL_HAIR_ITEMS: ClosetEntry[] = [];
