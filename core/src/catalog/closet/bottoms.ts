import type { ClosetEntry } from '../catalogItem';

export const BOTTOM_ITEMS: ClosetEntry[] = [
  { id: 'bottom_jeans', name: 'Jeans', price: 0 },
  { id: 'bottom_shorts', name: 'Shorts', price: 0 },
  { id: 'bottom_pleated_skirt', name: 'Pleated skirt', price: 0 },
  { id: 'bottom_joggers', name: 'Joggers', price: 0 },
  { id: 'bottom_suit_trousers', name: 'Suit trousers', price: 0 },
  { id: 'bottom_long_skirt', name: 'Long skirt', price: 0 },
  { id: 'bottom_chinos', name: 'Chinos', price: 0 },
  { id: 'bottom_wide_trousers', name: 'Wide trousers', price: 0 },
  { id: 'bottom_midi_skirt', name: 'Midi skirt', price: 0 },
  { id: 'bottom_pencil_skirt', name: 'Pencil skirt', price: 0 },
  { id: 'bottom_leggings', name: 'Leggings', price: 20 },
  { id: 'bottom_board_shorts', name: 'Board shorts', price: 25 },
  { id: 'bottom_capris', name: 'Capris', price: 25 },
  { id: 'bottom_ripped_jeans', name: 'Ripped jeans', price: 30 },
  { id: 'bottom_cargo_pants', name: 'Cargo pants', price: 35 },
  { id: 'bottom_flares', name: 'Flares', price: 40 },
  { id: 'bottom_kilt', name: 'Kilt', price: 45 },
  { id: 'bottom_tutu', name: 'Tutu', price: 55 },
  { id: 'bottom_space_boots', name: 'Space pants', price: 80 },
];
