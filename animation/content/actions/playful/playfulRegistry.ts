import type { LazyRegistry } from '../../lazyRegistry';
import type { ActionArt } from '../actionArt';
import { BOO } from './boo';
import { BOOP } from './boop';
import { BUBBLES } from './bubbles';
import { DANCE_OFF } from './danceOff';
import { FIST_BUMP } from './fistBump';
import { FOOTBALL } from './football';
import { LEAPFROG } from './leapfrog';
import { MAGIC_TRICK } from './magicTrick';
import { PAPER_PLANE } from './paperPlane';
import { PEEKABOO } from './peekaboo';
import { PIGGYBACK } from './piggyback';
import { ROCK_PAPER_SCISSORS } from './rockPaperScissors';
import { SELFIE } from './selfie';
import { TAG } from './tag';
import { TICKLE } from './tickle';
import { TUG_OF_WAR } from './tugOfWar';

export const PLAYFUL_ACTION_ART: LazyRegistry<ActionArt> = {
  action_boo: () => BOO,
  action_boop: () => BOOP,
  action_bubbles: () => BUBBLES,
  action_dance_off: () => DANCE_OFF,
  action_fist_bump: () => FIST_BUMP,
  action_football: () => FOOTBALL,
  action_leapfrog: () => LEAPFROG,
  action_magic_trick: () => MAGIC_TRICK,
  action_paper_plane: () => PAPER_PLANE,
  action_peekaboo: () => PEEKABOO,
  action_piggyback: () => PIGGYBACK,
  action_rock_paper_scissors: () => ROCK_PAPER_SCISSORS,
  action_selfie: () => SELFIE,
  action_tag: () => TAG,
  action_tickle: () => TICKLE,
  action_tug_of_war: () => TUG_OF_WAR,
};
