import type { ActionEntry } from '../catalogItem';

export const EVERYDAY_ACTIONS: ActionEntry[] = [
  { id: 'action_wave', name: 'Wave', price: 0, sentence: 'waved at {receiver}' },
];
