import type { LazyRegistry } from '../../lazyRegistry';
import type { ActionArt } from '../actionArt';
import { APPLAUSE } from './applause';
import { BIRTHDAY } from './birthday';
import { CHEER } from './cheer';
import { CHEST_BUMP } from './chestBump';
import { CONFETTI } from './confetti';
import { CORONATION } from './coronation';
import { FIREWORKS } from './fireworks';
import { HIGH_FIVE } from './highFive';
import { MEDAL } from './medal';
import { PINATA } from './pinata';
import { TOAST } from './toast';

export const CELEBRATORY_ACTION_ART: LazyRegistry<ActionArt> = {
  action_high_five: () => HIGH_FIVE,
  action_cheer: () => CHEER,
  action_applause: () => APPLAUSE,
  action_fireworks: () => FIREWORKS,
  action_chest_bump: () => CHEST_BUMP,
  action_confetti: () => CONFETTI,
  action_toast: () => TOAST,
  action_birthday: () => BIRTHDAY,
  action_medal: () => MEDAL,
  action_pinata: () => PINATA,
  action_coronation: () => CORONATION,
};
