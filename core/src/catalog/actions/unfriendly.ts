import type { ActionEntry } from '../catalogItem';

export const UNFRIENDLY_ACTIONS: ActionEntry[] = [
  { id: 'action_poke', name: 'Poke', price: 0, sentence: 'poked {receiver}' },
  { id: 'action_kick', name: 'Kick', price: 0, sentence: 'kicked {receiver}' },
  { id: 'action_punch', name: 'Punch', price: 0, sentence: 'punched {receiver}' },
  { id: 'action_pie', name: 'Cream pie', price: 0, sentence: 'hit {receiver} with a cream pie' },
  {
    id: 'action_toe_stomp',
    name: 'Toe stomp',
    price: 20,
    sentence: "stomped on {receiver's} toes",
  },
  { id: 'action_tomato', name: 'Tomatoes', price: 25, sentence: 'pelted {receiver} with tomatoes' },
  {
    id: 'action_snowball',
    name: 'Snowball',
    price: 30,
    sentence: 'threw a giant snowball at {receiver}',
  },
  {
    id: 'action_water_balloon',
    name: 'Water balloon',
    price: 30,
    sentence: 'soaked {receiver} with a water balloon',
  },
  {
    id: 'action_banana_peel',
    name: 'Banana peel',
    price: 35,
    sentence: 'tripped {receiver} with a banana peel',
  },
  {
    id: 'action_air_horn',
    name: 'Air horn',
    price: 35,
    sentence: 'woke {receiver} with an air horn',
  },
  {
    id: 'action_pillow_fight',
    name: 'Pillow fight',
    price: 40,
    sentence: 'started a pillow fight with {receiver}',
  },
  {
    id: 'action_fish_slap',
    name: 'Fish slap',
    price: 45,
    sentence: 'slapped {receiver} with a fish',
  },
  {
    id: 'action_mallet',
    name: 'Squeaky mallet',
    price: 50,
    sentence: 'bonked {receiver} with a squeaky mallet',
  },
  {
    id: 'action_boomerang',
    name: 'Boomerang',
    price: 55,
    sentence: 'got {receiver} with a boomerang',
  },
  {
    id: 'action_rain_cloud',
    name: 'Rain cloud',
    price: 70,
    sentence: "rained on {receiver's} parade",
  },
  {
    id: 'action_anvil',
    name: 'Falling anvil',
    price: 90,
    sentence: 'dropped an anvil on {receiver}',
  },
  {
    id: 'action_shrink_ray',
    name: 'Shrink ray',
    price: 150,
    sentence: 'zapped {receiver} with a shrink ray',
  },
];
