import type { ActionEntry } from '../catalogItem';

export const PLAYFUL_ACTIONS: ActionEntry[] = [
  {
    id: 'action_tickle',
    name: 'Tickle',
    price: 0,
    sentence: 'tickled {receiver}',
    answerLabel: 'Tickle back',
  },
  {
    id: 'action_boop',
    name: 'Boop',
    price: 0,
    sentence: "booped {receiver's} nose",
    answerLabel: 'Boop back',
  },
  {
    id: 'action_fist_bump',
    name: 'Fist bump',
    price: 0,
    sentence: 'bumped fists with {receiver}',
    answerLabel: 'Fist bump back',
  },
  {
    id: 'action_tag',
    name: 'Tag',
    price: 20,
    sentence: 'played tag with {receiver}',
    answerLabel: 'Tag back',
  },
  {
    id: 'action_rock_paper_scissors',
    name: 'Rock paper scissors',
    price: 20,
    sentence: 'beat {receiver} at rock paper scissors',
  },
  {
    id: 'action_peekaboo',
    name: 'Peekaboo',
    price: 25,
    sentence: 'played peekaboo with {receiver}',
  },
  {
    id: 'action_paper_plane',
    name: 'Paper plane',
    price: 25,
    sentence: 'flew a paper plane to {receiver}',
  },
  { id: 'action_football', name: 'Football', price: 35, sentence: 'passed the ball to {receiver}' },
  { id: 'action_selfie', name: 'Selfie', price: 35, sentence: 'took a selfie with {receiver}' },
  { id: 'action_boo', name: 'Boo!', price: 40, sentence: 'spooked {receiver}' },
  {
    id: 'action_leapfrog',
    name: 'Leapfrog',
    price: 40,
    sentence: 'played leapfrog with {receiver}',
  },
  {
    id: 'action_tug_of_war',
    name: 'Tug of war',
    price: 45,
    sentence: 'challenged {receiver} to a tug of war',
  },
  {
    id: 'action_piggyback',
    name: 'Piggyback',
    price: 55,
    sentence: 'gave {receiver} a piggyback ride',
  },
  {
    id: 'action_bubbles',
    name: 'Giant bubble',
    price: 70,
    sentence: 'caught {receiver} in a giant bubble',
  },
  {
    id: 'action_dance_off',
    name: 'Dance-off',
    price: 80,
    sentence: 'challenged {receiver} to a dance-off',
  },
  {
    id: 'action_magic_trick',
    name: 'Magic trick',
    price: 120,
    sentence: 'turned {receiver} into a rabbit',
  },
];
