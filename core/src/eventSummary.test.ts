import { describeEvent, summarizeEvent } from './eventSummary';

const viewer = { userId: 'ann', partnerName: 'Theo' };

function createEvent(fields) {
  return { senderId: 'theo', body: null, itemId: null, giftTo: null, ...fields };
}

describe('summarizeEvent', () => {
  it.each([
    ['hello', { type: 'text', body: 'hello' }],
    ['You: hello', { type: 'text', body: 'hello', senderId: 'ann' }],
    ['sent a photo', { type: 'photo' }],
    ['sent 3 photos', { type: 'photo', extraPhotoUrls: ['a', 'b'] }],
    ['📷 look', { type: 'photo', body: 'look' }],
    ['sent a voice message', { type: 'voice' }],
    ['poked you', { type: 'action', itemId: 'action_poke' }],
    ['You poked Theo', { type: 'action', itemId: 'action_poke', senderId: 'ann' }],
    ['sent you a kitten', { type: 'gift', itemId: 'gift_kitten', giftTo: 'ann' }],
    [
      'sent you candy: “enjoy”',
      { type: 'gift', itemId: 'gift_candy', giftTo: 'ann', body: 'enjoy' },
    ],
    ['enjoy', { type: 'gift', itemId: 'gift_from_the_future', giftTo: 'ann', body: 'enjoy' }],
    ['gave themselves candy', { type: 'gift', itemId: 'gift_candy', giftTo: 'theo' }],
    ['cuddled a kitten', { type: 'gift_use', itemId: 'gift_kitten' }],
    ['is feeling unhappy', { type: 'mood', itemId: 'mood_unhappy' }],
    ['moved the chat to Paris', { type: 'place', itemId: 'place_paris' }],
    ['unsent a message', { type: 'text', deletedAt: 1 }],
    ['Update Poppet to see this', { type: 'action', itemId: 'action_unreleased' }],
    ['Update Poppet to see this', { type: 'poll' }],
    ['Update Poppet to see this', { type: 'duet', itemId: 'action_poke' }],
  ])('returns %j', (expected, fields) => {
    expect(summarizeEvent(createEvent(fields), viewer)).toBe(expected);
  });
});

describe('describeEvent', () => {
  it('names the partner as the subject of a received event', () => {
    const event = createEvent({ type: 'action', itemId: 'action_poke' });

    expect(describeEvent(event, viewer)).toBe('Theo poked you');
  });
});
