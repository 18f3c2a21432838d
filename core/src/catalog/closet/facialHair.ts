import type { ClosetEntry } from '../catalogItem';

export const FACIAL_HAIR_ITEMS: ClosetEntry[] = [
  { id: 'facial_hair_stubble', name: 'Stubble', price: 0 },
  { id: 'facial_hair_beard', name: 'Beard', price: 0 },
  { id: 'facial_hair_mustache', name: 'Mustache', price: 0 },
  { id: 'facial_hair_goatee', name: 'Goatee', price: 0 },
  { id: 'facial_hair_short_beard', name: 'Short beard', price: 0 },
  { id: 'facial_hair_full_beard', name: 'Full beard', price: 0 },
  { id: 'facial_hair_chin_strap', name: 'Chin strap', price: 0 },
  { id: 'facial_hair_sideburns', name: 'Sideburns', price: 0 },
  { id: 'facial_hair_soul_patch', name: 'Soul patch', price: 0 },
  { id: 'facial_hair_pencil', name: 'Pencil', price: 0 },
  { id: 'facial_hair_walrus', name: 'Walrus', price: 0 },
  { id: 'facial_hair_handlebar', name: 'Handlebar', price: 0 },
  { id: 'facial_hair_long_beard', name: 'Long beard', price: 0 },
];
