import type { ClosetEntry } from '../catalogItem';

export const EYE_ITEMS: ClosetEntry[] = [
  { id: 'eyes_round', name: 'Round', price: 0 },
  { id: 'eyes_lashes', name: 'Lashes', price: 0 },
  { id: 'eyes_almond', name: 'Almond', price: 0 },
  { id: 'eyes_monolid', name: 'Monolid', price: 0 },
  { id: 'eyes_bold', name: 'Bold', price: 0 },
  { id: 'eyes_gentle', name: 'Gentle', price: 0 },
  { id: 'eyes_wise', name: 'Wise', price: 0 },
  { id: 'eyes_hooded', name: 'Hooded', price: 0 },
  { id: 'eyes_narrow', name: 'Narrow', price: 0 },
  { id: 'eyes_upturned', name: 'Upturned', price: 0 },
  { id: 'eyes_deep_set', name: 'Deep-set', price: 0 },
  { id: 'eyes_small', name: 'Small', price: 0 },
  { id: 'eyes_button', name: 'Button', price: 0 },
  { id: 'eyes_dreamy', name: 'Dreamy', price: 0 },
  { id: 'eyes_winged', name: 'Winged', price: 0 },
  { id: 'eyes_doll', name: 'Doll', price: 0 },
  { id: 'eyes_sparkle', name: 'Sparkle', price: 0 },
  { id: 'eyes_glam', name: 'Glam', price: 0 },
];
