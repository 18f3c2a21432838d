import type { ClosetEntry } from '../catalogItem';

export const FACIAL_HAIR_ITEMS: ClosetEntry[] = [
  { id: 'facial_hair_stubble', name: 'Stubble', price: 0 },
  { id: 'facial_hair_beard', name: 'Beard', price: 0 },
  { id: 'facial_hair_mustache', name: 'Mustache', price: 0 },
  { id: 'facial_hair_goatee', name: 'Goatee', price: 0 },
  { id: 'facial_hair_handlebar', name: 'Handlebar', price: 30 },
  { id: 'facial_hair_long_beard', name: 'Long beard', price: 40 },
];
