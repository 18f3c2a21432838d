import type { ClosetEntry } from '../catalogItem';

export const EYE_ITEMS: ClosetEntry[] = [
  { id: 'eyes_round', name: 'Round', price: 0 },
  { id: 'eyes_lashes', name: 'Lashes', price: 0 },
  { id: 'eyes_almond', name: 'Almond', price: 0 },
  { id: 'eyes_monolid', name: 'Monolid', price: 0 },
  { id: 'eyes_bold', name: 'Bold', price: 0 },
  { id: 'eyes_gentle', name: 'Gentle', price: 0 },
  { id: 'eyes_wise', name: 'Wise', price: 0 },
  { id: 'eyes_button', name: 'Button', price: 20 },
  { id: 'eyes_dreamy', name: 'Dreamy', price: 25 },
  { id: 'eyes_winged', name: 'Winged', price: 30 },
  { id: 'eyes_doll', name: 'Doll', price: 35 },
  { id: 'eyes_sparkle', name: 'Sparkle', price: 40 },
  { id: 'eyes_glam', name: 'Glam', price: 45 },
];
