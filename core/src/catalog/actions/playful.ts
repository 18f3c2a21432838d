import type { ActionEntry } from '../catalogItem';

export const PLAYFUL_ACTIONS: ActionEntry[] = [];
