import type { ActionArt } from '../actionArt';
import { POKE } from './poke';

export const UNFRIENDLY_ACTION_ART: Record<string, ActionArt> = {
  action_poke: POKE,
};
