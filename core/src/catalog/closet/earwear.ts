import type { ClosetEntry } from '../catalogItem';

export const EARWEAR_ITEMS: ClosetEntry[] = [
  { id: 'earwear_hearing_aids', name: 'Hearing aids', price: 0 },
  { id: 'earwear_in_ear_aids', name: 'In-ear aids', price: 0 },
  { id: 'earwear_cochlear_implant', name: 'Cochlear implant', price: 0 },
  { id: 'earwear_studs', name: 'Studs', price: 0 },
  { id: 'earwear_small_hoops', name: 'Small hoops', price: 0 },
  { id: 'earwear_pearls', name: 'Pearls', price: 0 },
  { id: 'earwear_big_hoops', name: 'Big hoops', price: 25 },
  { id: 'earwear_drops', name: 'Drops', price: 30 },
  { id: 'earwear_jhumkas', name: 'Jhumkas', price: 35 },
  { id: 'earwear_plugs', name: 'Plugs', price: 25 },
  { id: 'earwear_stars', name: 'Stars', price: 25 },
  { id: 'earwear_earbuds', name: 'Earbuds', price: 30 },
];
