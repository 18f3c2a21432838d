import type { ClosetEntry } from '../catalogItem';

export const MAKEUP_ITEMS: ClosetEntry[] = [
  { id: 'makeup_lipstick', name: 'Lipstick', price: 0 },
  { id: 'makeup_mascara', name: 'Mascara', price: 0 },
  { id: 'makeup_blush', name: 'Blush', price: 0 },
  { id: 'makeup_eyeshadow', name: 'Eyeshadow', price: 0 },
  { id: 'makeup_eyeliner', name: 'Eyeliner', price: 0 },
  { id: 'makeup_kohl', name: 'Kohl', price: 0 },
  { id: 'makeup_everyday', name: 'Everyday', price: 0 },
  { id: 'makeup_evening', name: 'Evening', price: 0 },
  { id: 'makeup_smoky', name: 'Smoky eyes', price: 25 },
  { id: 'makeup_glitter', name: 'Glitter', price: 30 },
  { id: 'makeup_graphic_liner', name: 'Graphic liner', price: 30 },
  { id: 'makeup_face_stripes', name: 'Game day', price: 20 },
];
