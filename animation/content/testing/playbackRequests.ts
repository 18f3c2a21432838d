export const POKE_REQUEST = {
  type: 'action',
  itemId: 'action_poke',
  from: 'partner',
  sentence: 'Theo poked you',
};
export const HUG_REQUEST = {
  type: 'action',
  itemId: 'action_hug',
  from: 'user',
  sentence: 'You hugged Theo',
};

export function createSpeechRequest(text, from = 'partner') {
  return { type: 'speech', text, from, sentence: `Theo: ${text}` };
}
