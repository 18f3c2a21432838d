import type { ClosetEntry } from '../catalogItem';

export const SKIN_ITEMS: ClosetEntry[] = [{ id: 'skin_peach', name: 'Peach', price: 0 }];
