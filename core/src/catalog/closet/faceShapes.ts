import type { ClosetEntry } from '../catalogItem';

export const FACE_SHAPE_ITEMS: ClosetEntry[] = [
  { id: 'face_shape_round', name: 'Round', price: 0 },
  { id: 'face_shape_oval', name: 'Oval', price: 0 },
  { id: 'face_shape_long', name: 'Long', price: 0 },
  { id: 'face_shape_square', name: 'Square', price: 0 },
  { id: 'face_shape_heart', name: 'Heart', price: 0 },
  { id: 'face_shape_diamond', name: 'Diamond', price: 0 },
  { id: 'face_shape_pear', name: 'Pear', price: 0 },
  { id: 'face_shape_full', name: 'Full', price: 0 },
];
