import type { ActionEntry } from '../catalogItem';

export const CELEBRATORY_ACTIONS: ActionEntry[] = [
  { id: 'action_high_five', name: 'High five', price: 0, sentence: 'high-fived {receiver}' },
  {
    id: 'action_fireworks',
    name: 'Fireworks',
    price: 50,
    sentence: 'set off fireworks for {receiver}',
  },
];
