import type { ClosetEntry } from '../catalogItem';

export const MOUTH_ITEMS: ClosetEntry[] = [
  { id: 'mouth_smile', name: 'Smile', price: 0 },
  { id: 'mouth_small', name: 'Small', price: 0 },
  { id: 'mouth_dimples', name: 'Dimples', price: 0 },
  { id: 'mouth_grin', name: 'Grin', price: 0 },
  { id: 'mouth_full', name: 'Full lips', price: 0 },
  { id: 'mouth_plump', name: 'Plump lips', price: 0 },
  { id: 'mouth_thin', name: 'Thin lips', price: 0 },
  { id: 'mouth_crooked', name: 'Crooked', price: 0 },
  { id: 'mouth_gap', name: 'Tooth gap', price: 0 },
  { id: 'mouth_braces', name: 'Braces', price: 0 },
  { id: 'mouth_wide_braces', name: 'Pink braces', price: 0 },
  { id: 'mouth_bunny', name: 'Bunny teeth', price: 0 },
  { id: 'mouth_kitten', name: 'Kitten', price: 0 },
  { id: 'mouth_gloss', name: 'Lip gloss', price: 0 },
  { id: 'mouth_lipstick', name: 'Lipstick', price: 0 },
  { id: 'mouth_fangs', name: 'Fangs', price: 0 },
];
