import type { ClosetEntry } from '../catalogItem';

export const SHOE_ITEMS: ClosetEntry[] = [
  { id: 'shoes_sneakers', name: 'Sneakers', price: 0 },
  { id: 'shoes_boots', name: 'Boots', price: 0 },
  { id: 'shoes_dress', name: 'Dress shoes', price: 0 },
  { id: 'shoes_flats', name: 'Flats', price: 0 },
  { id: 'shoes_sandals', name: 'Sandals', price: 0 },
  { id: 'shoes_loafers', name: 'Loafers', price: 0 },
  { id: 'shoes_running', name: 'Running shoes', price: 0 },
  { id: 'shoes_clogs', name: 'Clogs', price: 0 },
  { id: 'shoes_ballet', name: 'Ballet shoes', price: 0 },
  { id: 'shoes_space_boots', name: 'Space boots', price: 0 },
  { id: 'shoes_slippers', name: 'Slippers', price: 20 },
  { id: 'shoes_rain_boots', name: 'Rain boots', price: 25 },
  { id: 'shoes_high_tops', name: 'High-tops', price: 30 },
  { id: 'shoes_chelsea_boots', name: 'Chelsea boots', price: 35 },
  { id: 'shoes_heels', name: 'Heels', price: 35 },
  { id: 'shoes_cowboy_boots', name: 'Cowboy boots', price: 45 },
];
