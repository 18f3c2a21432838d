import type { ClosetEntry } from '../catalogItem';

export const SKIN_ITEMS: ClosetEntry[] = [
  { id: 'skin_porcelain', name: 'Porcelain', price: 0 },
  { id: 'skin_ivory', name: 'Ivory', price: 0 },
  { id: 'skin_rose', name: 'Rose', price: 0 },
  { id: 'skin_cream', name: 'Cream', price: 0 },
  { id: 'skin_peach', name: 'Peach', price: 0 },
  { id: 'skin_sand', name: 'Sand', price: 0 },
  { id: 'skin_honey', name: 'Honey', price: 0 },
  { id: 'skin_olive', name: 'Olive', price: 0 },
  { id: 'skin_amber', name: 'Amber', price: 0 },
  { id: 'skin_terracotta', name: 'Terracotta', price: 0 },
  { id: 'skin_bronze', name: 'Bronze', price: 0 },
  { id: 'skin_sienna', name: 'Sienna', price: 0 },
  { id: 'skin_chestnut', name: 'Chestnut', price: 0 },
  { id: 'skin_mahogany', name: 'Mahogany', price: 0 },
  { id: 'skin_umber', name: 'Umber', price: 0 },
  { id: 'skin_ebony', name: 'Ebony', price: 0 },
];
