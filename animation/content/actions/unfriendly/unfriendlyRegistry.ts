import type { LazyRegistry } from '../../lazyRegistry';
import type { ActionArt } from '../actionArt';
import { AIR_HORN } from './airHorn';
import { ANVIL } from './anvil';
import { BANANA_PEEL } from './bananaPeel';
import { BOOMERANG } from './boomerang';
import { FISH_SLAP } from './fishSlap';
import { KICK } from './kick';
import { MALLET } from './mallet';
import { PIE } from './pie';
import { PILLOW_FIGHT } from './pillowFight';
import { POKE } from './poke';
import { PUNCH } from './punch';
import { RAIN_CLOUD } from './rainCloud';
import { SHRINK_RAY } from './shrinkRay';
import { SNOWBALL } from './snowball';
import { TOE_STOMP } from './toeStomp';
import { TOMATO } from './tomato';
import { WATER_BALLOON } from './waterBalloon';

export const UNFRIENDLY_ACTION_ART: LazyRegistry<ActionArt> = {
  action_air_horn: () => AIR_HORN,
  action_anvil: () => ANVIL,
  action_banana_peel: () => BANANA_PEEL,
  action_boomerang: () => BOOMERANG,
  action_fish_slap: () => FISH_SLAP,
  action_kick: () => KICK,
  action_mallet: () => MALLET,
  action_pie: () => PIE,
  action_pillow_fight: () => PILLOW_FIGHT,
  action_poke: () => POKE,
  action_punch: () => PUNCH,
  action_rain_cloud: () => RAIN_CLOUD,
  action_shrink_ray: () => SHRINK_RAY,
  action_snowball: () => SNOWBALL,
  action_toe_stomp: () => TOE_STOMP,
  action_tomato: () => TOMATO,
  action_water_balloon: () => WATER_BALLOON,
};
