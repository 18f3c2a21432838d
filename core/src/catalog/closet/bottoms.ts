import type { ClosetEntry } from '../catalogItem';

export const BOTTOM_ITEMS: ClosetEntry[] = [{ id: 'bottom_jeans', name: 'Jeans', price: 0 }];
