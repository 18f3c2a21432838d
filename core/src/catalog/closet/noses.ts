import type { ClosetEntry } from '../catalogItem';

export const NOSE_ITEMS: ClosetEntry[] = [
  { id: 'nose_button', name: 'Button', price: 0 },
  { id: 'nose_curved', name: 'Curved', price: 0 },
  { id: 'nose_wide', name: 'Wide', price: 0 },
  { id: 'nose_petite', name: 'Petite', price: 0 },
  { id: 'nose_round', name: 'Round', price: 0 },
  { id: 'nose_pointed', name: 'Pointed', price: 0 },
  { id: 'nose_broad', name: 'Broad', price: 0 },
  { id: 'nose_straight', name: 'Straight', price: 0 },
  { id: 'nose_aquiline', name: 'Aquiline', price: 0 },
  { id: 'nose_upturned', name: 'Upturned', price: 0 },
  { id: 'nose_flat', name: 'Flat', price: 0 },
  { id: 'nose_long', name: 'Long', price: 0 },
  { id: 'nose_large', name: 'Large', price: 0 },
  { id: 'nose_freckled', name: 'Freckled', price: 0 },
];
