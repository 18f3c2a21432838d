import type { ClosetEntry } from '../catalogItem';

export const TOP_ITEMS: ClosetEntry[] = [{ id: 'top_hoodie', name: 'Hoodie', price: 0 }];
