import type { ActionEntry } from '../catalogItem';

export const AFFECTIONATE_ACTIONS: ActionEntry[] = [
  { id: 'action_hug', name: 'Hug', price: 0, sentence: 'hugged {receiver}' },
];
