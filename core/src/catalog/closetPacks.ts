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
  {
    id: 'pack_black_tie',
    name: 'Black tie',
    price: 110,
    packItemIds: ['top_tuxedo', 'headwear_top_hat'],
  },
  {
    id: 'pack_vacation_wear',
    name: 'Vacation wear',
    price: 95,
    packItemIds: ['top_aloha_shirt', 'bottom_board_shorts', 'headwear_sun_hat', 'glasses_aviator'],
  },
  {
    id: 'pack_punk_rock',
    name: 'Punk rock',
    price: 105,
    packItemIds: ['hair_mohawk', 'top_biker_jacket', 'bottom_ripped_jeans', 'makeup_smoky'],
  },
  {
    id: 'pack_sportswear',
    name: 'Sportswear',
    price: 100,
    packItemIds: ['top_jersey', 'top_track_jacket', 'top_varsity_jacket', 'bottom_leggings'],
  },
  {
    id: 'pack_retro_glam',
    name: 'Retro glam',
    price: 100,
    packItemIds: ['hair_beehive', 'glasses_cat_eye', 'earwear_big_hoops', 'bottom_flares'],
  },
  {
    id: 'pack_sweetheart_style',
    name: 'Sweetheart style',
    price: 100,
    packItemIds: ['top_heart_sweater', 'glasses_hearts', 'hair_pigtails', 'bottom_tutu'],
  },
  {
    id: 'pack_costume_box',
    name: 'Costume box',
    price: 130,
    packItemIds: ['headwear_pirate_hat', 'top_pirate_coat', 'headwear_wizard_hat'],
  },
  {
    id: 'pack_astronaut_gear',
    name: 'Astronaut gear',
    price: 150,
    packItemIds: ['top_spacesuit', 'bottom_space_boots'],
  },
];
