import type { ActionEntry } from '../catalogItem';

export const EVERYDAY_ACTIONS: ActionEntry[] = [
  {
    id: 'action_wave',
    name: 'Wave',
    price: 0,
    sentence: 'waved at {receiver}',
    answerLabel: 'Wave back',
  },
  { id: 'action_sorry', name: 'Sorry', price: 0, sentence: 'said sorry to {receiver}' },
  { id: 'action_thanks', name: 'Thank you', price: 0, sentence: 'thanked {receiver}' },
  {
    id: 'action_good_morning',
    name: 'Good morning',
    price: 0,
    sentence: 'wished {receiver} a good morning',
  },
  {
    id: 'action_good_night',
    name: 'Good night',
    price: 0,
    sentence: 'wished {receiver} a good night',
  },
  { id: 'action_there_there', name: 'There, there', price: 0, sentence: 'comforted {receiver}' },
  { id: 'action_handshake', name: 'Handshake', price: 20, sentence: "shook {receiver's} hand" },
  {
    id: 'action_pretty_please',
    name: 'Pretty please',
    price: 20,
    sentence: 'said pretty please to {receiver}',
  },
  { id: 'action_call_me', name: 'Call me', price: 25, sentence: 'asked {receiver} for a call' },
  { id: 'action_hurry_up', name: 'Hurry up', price: 25, sentence: 'told {receiver} to hurry up' },
  { id: 'action_good_luck', name: 'Good luck', price: 30, sentence: 'wished {receiver} good luck' },
  {
    id: 'action_get_well',
    name: 'Get well',
    price: 30,
    sentence: 'nursed {receiver} back to health',
  },
  {
    id: 'action_coffee_break',
    name: 'Coffee break',
    price: 40,
    sentence: 'took a coffee break with {receiver}',
  },
];
