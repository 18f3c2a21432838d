import type { ClosetEntry } from '../catalogItem';

export const EYEBROW_ITEMS: ClosetEntry[] = [
  { id: 'eyebrows_soft', name: 'Soft', price: 0 },
  { id: 'eyebrows_thin', name: 'Thin', price: 0 },
  { id: 'eyebrows_arched', name: 'Arched', price: 0 },
  { id: 'eyebrows_straight', name: 'Straight', price: 0 },
  { id: 'eyebrows_thick', name: 'Thick', price: 0 },
  { id: 'eyebrows_bushy', name: 'Bushy', price: 0 },
  { id: 'eyebrows_short', name: 'Short', price: 0 },
  { id: 'eyebrows_rounded', name: 'Rounded', price: 0 },
  { id: 'eyebrows_angled', name: 'Angled', price: 0 },
  { id: 'eyebrows_feathered', name: 'Feathered', price: 0 },
  { id: 'eyebrows_sloped', name: 'Sloped', price: 0 },
  { id: 'eyebrows_slit', name: 'Slit', price: 0 },
  { id: 'eyebrows_joined', name: 'Joined', price: 0 },
  { id: 'eyebrows_faint', name: 'Faint', price: 0 },
];
