import type { PlaceEntry } from './catalogItem';

export const PLACES: PlaceEntry[] = [
  { id: 'place_beach', name: 'Beach', price: 0, nightChance: 0.3 },
  { id: 'place_paris', name: 'Paris', price: 0, nightChance: 0.5 },
  { id: 'place_park', name: 'Park', price: 0, nightChance: 0.25 },
  { id: 'place_tokyo', name: 'Tokyo', price: 80, nightChance: 0.5 },
];
