import type { PackEntry } from './catalogItem';

export const CLOSET_PACKS: PackEntry[] = [
  {
    id: 'pack_headbands',
    name: 'Headbands',
    price: 60,
    packItemIds: [
      'headwear_cat_ears',
      'headwear_bunny_ears',
      'headwear_flower_crown',
      'headwear_star_boppers',
    ],
  },
];
