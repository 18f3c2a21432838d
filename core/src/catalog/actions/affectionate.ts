import type { ActionEntry } from '../catalogItem';

export const AFFECTIONATE_ACTIONS: ActionEntry[] = [
  {
    id: 'action_hug',
    name: 'Hug',
    price: 0,
    sentence: 'hugged {receiver}',
    answerLabel: 'Hug back',
  },
  {
    id: 'action_blow_kiss',
    name: 'Blow a kiss',
    price: 0,
    sentence: 'blew {receiver} a kiss',
    answerLabel: 'Blow a kiss back',
  },
  { id: 'action_hold_hands', name: 'Hold hands', price: 0, sentence: "held {receiver's} hand" },
  { id: 'action_head_pat', name: 'Head pat', price: 0, sentence: 'patted {receiver} on the head' },
  {
    id: 'action_pinky_promise',
    name: 'Pinky promise',
    price: 20,
    sentence: 'made {receiver} a pinky promise',
  },
  {
    id: 'action_heart_hands',
    name: 'Heart hands',
    price: 25,
    sentence: 'made a heart with {receiver}',
  },
  {
    id: 'action_cheek_kiss',
    name: 'Cheek kiss',
    price: 30,
    sentence: 'kissed {receiver} on the cheek',
  },
  {
    id: 'action_scarf',
    name: 'Warm scarf',
    price: 35,
    sentence: 'wrapped {receiver} in a warm scarf',
  },
  { id: 'action_bear_hug', name: 'Bear hug', price: 40, sentence: 'gave {receiver} a bear hug' },
  {
    id: 'action_share_umbrella',
    name: 'Share an umbrella',
    price: 45,
    sentence: 'shared an umbrella with {receiver}',
  },
  {
    id: 'action_balloon_ride',
    name: 'Balloon ride',
    price: 55,
    sentence: 'took {receiver} on a balloon ride',
  },
  {
    id: 'action_slow_dance',
    name: 'Slow dance',
    price: 70,
    sentence: 'slow-danced with {receiver}',
  },
  { id: 'action_serenade', name: 'Serenade', price: 90, sentence: 'serenaded {receiver}' },
  {
    id: 'action_cupid',
    name: "Cupid's arrow",
    price: 120,
    sentence: "struck {receiver} with Cupid's arrow",
  },
];
