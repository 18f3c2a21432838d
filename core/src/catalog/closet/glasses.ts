import type { ClosetEntry } from '../catalogItem';

export const GLASSES_ITEMS: ClosetEntry[] = [
  { id: 'glasses_round', name: 'Round', price: 0 },
  { id: 'glasses_square', name: 'Square', price: 0 },
  { id: 'glasses_browline', name: 'Browline', price: 0 },
  { id: 'glasses_oval', name: 'Oval', price: 0 },
  { id: 'glasses_rectangle', name: 'Rectangle', price: 0 },
  { id: 'glasses_rimless', name: 'Rimless', price: 0 },
  { id: 'glasses_reading', name: 'Reading', price: 0 },
  { id: 'glasses_oversized', name: 'Oversized', price: 0 },
  { id: 'glasses_dark', name: 'Dark lenses', price: 0 },
  { id: 'glasses_cat_eye', name: 'Cat eye', price: 30 },
  { id: 'glasses_aviator', name: 'Aviators', price: 40 },
  { id: 'glasses_hearts', name: 'Hearts', price: 45 },
];
