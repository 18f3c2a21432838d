import type { ClosetEntry } from '../catalogItem';

export const HAIR_ITEMS: ClosetEntry[] = [
  { id: 'hair_waves', name: 'Waves', price: 0 },
  { id: 'hair_curls', name: 'Curls', price: 0 },
];
