import { AppError } from '@poppet/core';
import { selectInboxEntries, selectInboxEntry } from '../chats/chatSelectors';
import { deleteChatForUser } from '../composer/deleteChat';
import { draftChanged } from '../composer/draftsSlice';
import { selectVoiceDraft, voiceDraftSaved } from '../composer/voiceDraftsSlice';
import { chatOpened } from '../sync/timelineActions';
import { createTestSession } from '../testing/createTestSession';
import { buildConversation, buildEvent } from '../testing/documents';
import { flushPromises } from '../testing/flushPromises';
import { selectQuotes } from '../timeline/quotes';
import { selectReadTime } from '../timeline/readSelectors';
import { selectHistoryStatus, selectTimelineEvents } from '../timeline/timelineSelectors';
import { setPrivacySetting } from '../user/userThunks';
import { chatSettingsChanged } from './chatSettingsChangesSlice';

const conversationId = 'ann_theo';
const EVENTS = Array.from({ length: 40 }, (_, index) =>
  buildEvent({ clientId: `event-${index}`, createdAt: 1000 + index }),
);
const CONVERSATION = buildConversation({
  lastEvent: EVENTS.at(-1),
  lastEventAt: 1039,
  unread: { ann: 40 },
});

const startSession = options =>
  createTestSession({
    conversations: [CONVERSATION, buildConversation({ partnerId: 'mika', lastEventAt: 2000 })],
    events: EVENTS,
    ...options,
  });
const getEntry = session => session.select(selectInboxEntry, conversationId);

beforeEach(() => jest.useFakeTimers());

describe('a change', () => {
  it('puts a pinned chat before a newer one', async () => {
    const session = await startSession();

    await session.dispatch(chatSettingsChanged({ conversationId, isPinned: true }));

    expect(session.select(selectInboxEntries)[0].chat.id).toBe(conversationId);
  });

  it('shows offline, survives a restart and reaches the server', async () => {
    const session = await startSession();
    session.environment.setOnline(false);
    await session.dispatch(chatSettingsChanged({ conversationId, isArchived: true }));
    await jest.advanceTimersByTimeAsync(1000);
    const restarted = await session.restart({ isOnline: false });
    expect(getEntry(restarted).isArchived).toBe(true);

    restarted.environment.setOnline(true);
    await flushPromises();

    expect(session.backend.data.user.chatSettings.ann_theo.isArchived).toBe(true);
  });

  it('is not overtaken by a later one after a failure', async () => {
    const { backend, dispatch } = await startSession();
    backend.endpoints.updateChatSettings.mockRejectedValueOnce(new AppError('timeout', 'no reply'));
    await dispatch(chatSettingsChanged({ conversationId, mute: 'always' }));
    await dispatch(chatSettingsChanged({ conversationId, mute: 'off' }));

    await jest.advanceTimersByTimeAsync(5000);

    expect(backend.data.user.mutedConversationIds).toEqual([]);
  });

  it('stays when the reply precedes the listener', async () => {
    const session = await startSession();
    session.backend.pauseListeners();

    await session.dispatch(chatSettingsChanged({ conversationId, isPinned: true }));

    expect(getEntry(session).isPinned).toBe(true);
  });
});

describe('a deleted chat', () => {
  let session;

  async function receiveEvent(fields) {
    const event = buildEvent({ clientId: 'new', createdAt: 3000, ...fields });
    session.backend.update({
      events: [...EVENTS, event],
      conversations: [{ ...CONVERSATION, lastEvent: event, lastEventAt: 3000 }],
    });
    await session.dispatch(chatOpened(conversationId));
  }

  beforeEach(async () => {
    session = await startSession();
    await session.dispatch(deleteChatForUser(conversationId));
  });

  it('has no row and no unread event', () => {
    expect(getEntry(session)).toMatchObject({ isDeleted: true, unreadCount: 0 });
  });

  it('returns with only the new event', async () => {
    await receiveEvent();

    expect(getEntry(session).isDeleted).toBe(false);
    expect(session.select(selectTimelineEvents, conversationId)).toMatchObject([
      { clientId: 'new' },
    ]);
    expect(session.select(selectHistoryStatus, conversationId)).toBe('complete');
  });

  it('loses its voice draft', async () => {
    const draft = { fileName: 'draft.m4a', durationMs: 1000, loudness: '9' };
    await session.dispatch(voiceDraftSaved({ conversationId, draft }));

    await session.dispatch(deleteChatForUser(conversationId));

    expect(session.select(selectVoiceDraft, conversationId)).toBeUndefined();
  });

  it('does not show a deleted event as the quote of a reply', async () => {
    await receiveEvent({ replyToId: 'event-39' });

    expect(session.select(selectQuotes, conversationId).get('event-39')).toBe('missing');
  });
});

describe('without sharing Seen and typing', () => {
  it('takes the unread count and the read time from the private mark', async () => {
    const privateReadMarks = { ann_theo: { readAt: 1037, readCount: 38 } };

    const session = await startSession({ user: { privateReadMarks } });

    expect(getEntry(session).unreadCount).toBe(2);
    expect(session.select(selectReadTime, conversationId)).toBe(1037);
  });

  it('reports no typing', async () => {
    const { backend, dispatch } = await startSession();
    await dispatch(setPrivacySetting('sharesSeenAndTyping', false));

    await dispatch(draftChanged({ conversationId, text: 'hi' }));

    expect(backend.firebaseClient.writes.reportTyping).not.toHaveBeenCalled();
  });
});
