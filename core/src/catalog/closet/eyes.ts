import type { ClosetEntry } from '../catalogItem';

export const EYE_ITEMS: ClosetEntry[] = [{ id: 'eyes_round', name: 'Round', price: 0 }];
