import type { ClosetEntry } from '../catalogItem';

export const BODY_SHAPE_ITEMS: ClosetEntry[] = [
  { id: 'body_shape_slim', name: 'Slim', price: 0 },
  { id: 'body_shape_average', name: 'Medium', price: 0 },
  { id: 'body_shape_broad', name: 'Broad', price: 0 },
  { id: 'body_shape_curvy', name: 'Curvy', price: 0 },
  { id: 'body_shape_heavy', name: 'Full', price: 0 },
];
