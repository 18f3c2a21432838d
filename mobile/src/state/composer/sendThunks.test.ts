import {
  createChatSession,
  getServerBodies,
  getTimeline,
  sendText,
} from '../testing/createChatSession';
import { buildConversation, CONVERSATION_ID, PARTNER_ID } from '../testing/documents';
import { draftChanged, selectDraft } from './draftsSlice';
import { selectRecentItemIds } from './recentsSlice';
import { sendDraft, sendItem } from './sendThunks';

describe('sendDraft', () => {
  it('sends one copy for a double tap', async () => {
    const session = await createChatSession();
    await session.dispatch(draftChanged({ conversationId: CONVERSATION_ID, text: ' hi\n' }));

    await Promise.all([
      session.dispatch(sendDraft(CONVERSATION_ID)),
      session.dispatch(sendDraft(CONVERSATION_ID)),
    ]);

    expect(getServerBodies(session)).toEqual(['hi']);
  });

  it('keeps a draft of 1,001 characters and names the cause', async () => {
    const session = await createChatSession();

    const result = sendText(session, 'a'.repeat(1001));

    await expect(result).rejects.toMatchObject({ code: 'body_too_long' });
    expect(session.select(selectDraft, CONVERSATION_ID)).toHaveLength(1001);
  });

  it('rejects a text in a read-only conversation', async () => {
    const session = await createChatSession({
      conversations: [buildConversation({ status: 'read_only' })],
    });

    await expect(sendText(session, 'hi')).rejects.toMatchObject({ code: 'conversation_read_only' });
  });

  it.each([
    ['😀', 'emoji'],
    ['❤️ 👍🏽', 'emoji'],
    ['👨‍👩‍👧', 'emoji'],
    ['🇧🇷1️⃣', 'emoji'],
    ['123', 'text'],
    ['ok 👍', 'text'],
    ['你好', 'text'],
  ])('gives %s the type %s', async (text, expectedType) => {
    const session = await createChatSession();

    await sendText(session, text);

    expect(getTimeline(session)[0].type).toBe(expectedType);
  });
});

describe('sendItem', () => {
  it.each([
    [{ type: 'mood', itemId: 'mood_cool' }, 'item_not_owned'],
    [{ type: 'action', itemId: 'mood_happy' }, 'item_not_found'],
    [{ type: 'gift', itemId: 'gift_kitten', giftTo: PARTNER_ID }, 'gift_out_of_stock'],
    [{ type: 'gift_use', itemId: 'gift_kitten' }, 'gift_out_of_stock'],
  ])('rejects %j with %s', async (content, code) => {
    const session = await createChatSession();

    const result = session.dispatch(sendItem(CONVERSATION_ID, content));

    await expect(result).rejects.toMatchObject({ code });
    expect(getTimeline(session)).toEqual([]);
  });

  it('lists each used item once, most recent first', async () => {
    const session = await createChatSession();

    for (const itemId of ['place_paris', 'place_park', 'place_paris']) {
      await session.dispatch(sendItem(CONVERSATION_ID, { type: 'place', itemId }));
    }

    expect(session.select(selectRecentItemIds)).toEqual(['place_paris', 'place_park']);
  });
});
