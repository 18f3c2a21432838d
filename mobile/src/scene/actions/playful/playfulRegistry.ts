import type { ActionArt } from '../actionArt';

export const PLAYFUL_ACTION_ART: Record<string, ActionArt> = {};
