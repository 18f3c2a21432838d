import { CONVERSATION_CALLABLES } from './conversations';

it.each([
  ['❤️', true],
  ['👩🏽‍❤️‍💋‍👨🏿', true],
  ['🇫🇷', true],
  [null, true],
  ['', false],
  ['no', false],
  ['👍👍', false],
])('answers whether %j is a valid reaction with %s', (emoji, expected) => {
  const request = { conversationId: 'ann_bob', clientId: 'event-1', emoji };

  expect(CONVERSATION_CALLABLES.setReaction.schema.safeParse(request).success).toBe(expected);
});
