import type { ClosetEntry } from '../catalogItem';

export const NOSE_ITEMS: ClosetEntry[] = [{ id: 'nose_button', name: 'Button', price: 0 }];
