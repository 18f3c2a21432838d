import type { ActionEntry } from '../catalogItem';

export const CELEBRATORY_ACTIONS: ActionEntry[] = [
  {
    id: 'action_high_five',
    name: 'High five',
    price: 0,
    sentence: 'high-fived {receiver}',
    answerLabel: 'High five back',
  },
  {
    id: 'action_cheer',
    name: 'Cheer',
    price: 0,
    sentence: 'cheered {receiver} on',
    answerLabel: 'Cheer back',
  },
  {
    id: 'action_applause',
    name: 'Applause',
    price: 0,
    sentence: 'gave {receiver} a round of applause',
  },
  {
    id: 'action_fireworks',
    name: 'Fireworks',
    price: 50,
    sentence: 'set off fireworks for {receiver}',
  },
  { id: 'action_chest_bump', name: 'Chest bump', price: 20, sentence: 'chest-bumped {receiver}' },
  {
    id: 'action_confetti',
    name: 'Confetti',
    price: 25,
    sentence: 'showered {receiver} with confetti',
  },
  { id: 'action_toast', name: 'Toast', price: 30, sentence: 'raised a glass to {receiver}' },
  {
    id: 'action_birthday',
    name: 'Happy birthday',
    price: 40,
    sentence: 'wished {receiver} a happy birthday',
  },
  {
    id: 'action_medal',
    name: 'Gold medal',
    price: 45,
    sentence: 'awarded {receiver} a gold medal',
  },
  { id: 'action_pinata', name: 'Piñata', price: 75, sentence: 'smashed a piñata with {receiver}' },
  { id: 'action_coronation', name: 'Coronation', price: 120, sentence: 'crowned {receiver}' },
];
