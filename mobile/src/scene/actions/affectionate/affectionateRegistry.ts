import type { ActionArt } from '../actionArt';
import { HUG } from './hug';

export const AFFECTIONATE_ACTION_ART: Record<string, ActionArt> = {
  action_hug: HUG,
};
