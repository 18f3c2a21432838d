import type { ActionArt } from '../actionArt';
import { HIGH_FIVE } from './highFive';

export const CELEBRATORY_ACTION_ART: Record<string, ActionArt> = {
  action_high_five: HIGH_FIVE,
};
