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

it('accepts a time in milliseconds as a revision', () => {
  const request = { conversationId: 'ann_bob', clientId: 'event-1', revision: 1799539200000 };

  const result = CONVERSATION_CALLABLES.editEvent.schema.safeParse({ ...request, body: 'hello' });

  expect(result.success).toBe(true);
});
