import type { ClosetEntry } from '../catalogItem';

export const HEADWEAR_ITEMS: ClosetEntry[] = [
  { id: 'headwear_cat_ears', name: 'Cat ears', price: 25 },
  { id: 'headwear_bunny_ears', name: 'Bunny ears', price: 25 },
  { id: 'headwear_flower_crown', name: 'Flower crown', price: 30 },
  { id: 'headwear_star_boppers', name: 'Star boppers', price: 20 },
];
