import type { ClosetEntry } from '../catalogItem';

export const SHOE_ITEMS: ClosetEntry[] = [
  { id: 'shoes_sneakers', name: 'Sneakers', price: 0 },
  { id: 'shoes_boots', name: 'Boots', price: 0 },
  { id: 'shoes_dress', name: 'Dress shoes', price: 0 },
  { id: 'shoes_flats', name: 'Flats', price: 0 },
  { id: 'shoes_sandals', name: 'Sandals', price: 0 },
  { id: 'shoes_ballet', name: 'Ballet shoes', price: 0 },
  { id: 'shoes_space_boots', name: 'Space boots', price: 0 },
];
