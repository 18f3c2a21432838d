import type { ClosetEntry } from '../catalogItem';

export const MOUTH_ITEMS: ClosetEntry[] = [{ id: 'mouth_smile', name: 'Smile', price: 0 }];
