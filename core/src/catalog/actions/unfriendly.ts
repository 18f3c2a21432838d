import type { ActionEntry } from '../catalogItem';

export const UNFRIENDLY_ACTIONS: ActionEntry[] = [
  { id: 'action_poke', name: 'Poke', price: 0, sentence: 'poked {receiver}' },
];
