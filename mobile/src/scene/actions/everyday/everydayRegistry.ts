import type { ActionArt } from '../actionArt';
import { WAVE } from './wave';

export const EVERYDAY_ACTION_ART: Record<string, ActionArt> = {
  action_wave: WAVE,
};
