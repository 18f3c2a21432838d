import type { PackEntry } from './catalogItem';

// A pack contains either only gifts or no gift. A gift can be bought repeatedly, so a mixed pack
// would stay on sale after the user owns its other items.
export const THEME_PACKS: PackEntry[] = [
  {
    id: 'pack_party_time',
    name: 'Party time',
    price: 120,
    packItemIds: ['action_fireworks', 'action_birthday', 'action_confetti', 'mood_party'],
  },
  {
    id: 'pack_date_night',
    name: 'Date night',
    price: 130,
    packItemIds: ['action_slow_dance', 'place_venice', 'action_cheek_kiss', 'mood_shy'],
  },
  {
    id: 'pack_prankster',
    name: 'Prankster',
    price: 120,
    packItemIds: ['action_banana_peel', 'action_fish_slap', 'action_air_horn', 'mood_mischievous'],
  },
  {
    id: 'pack_snow_day',
    name: 'Snow day',
    price: 100,
    packItemIds: ['action_snowball', 'place_snowy_peaks', 'action_scarf', 'mood_freezing'],
  },
  {
    id: 'pack_nine_to_five',
    name: 'Nine to five',
    price: 90,
    packItemIds: ['action_coffee_break', 'place_cafe', 'mood_busy', 'mood_stressed'],
  },
  {
    id: 'pack_match_day',
    name: 'Match day',
    price: 125,
    packItemIds: ['action_football', 'place_rio', 'action_medal', 'mood_sporty'],
  },
  {
    id: 'pack_headliner',
    name: 'Headliner',
    price: 150,
    packItemIds: ['action_dance_off', 'place_concert', 'action_selfie', 'mood_starstruck'],
  },
  {
    id: 'pack_sweet_tooth',
    name: 'Sweet tooth',
    price: 30,
    packItemIds: ['gift_cake', 'gift_ice_cream', 'gift_donut', 'gift_chocolate'],
  },
  {
    id: 'pack_pet_shop',
    name: 'Pet shop',
    price: 90,
    packItemIds: ['gift_kitten', 'gift_puppy', 'gift_bunny', 'gift_parrot'],
  },
];
