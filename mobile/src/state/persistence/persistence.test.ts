import { selectChats } from '../chats/chatSelectors';
import { draftChanged, selectDraft } from '../composer/draftsSlice';
import {
  createChatSession,
  describeTimeline,
  getServerBodies,
  getTimeline,
  sendText,
} from '../testing/createChatSession';
import { createTestSession } from '../testing/createTestSession';
import { buildConversation, buildEvent, CONVERSATION_ID } from '../testing/documents';
import { flushPromises } from '../testing/flushPromises';
import { runSessionTimers } from '../testing/runSessionTimers';
import { selectHistoryStatus } from '../timeline/timelineSelectors';
import { loadOlderEvents } from '../timeline/timelineThunks';

const changeDraft = text => draftChanged({ conversationId: CONVERSATION_ID, text });

beforeEach(() => jest.useFakeTimers());

it('shows saved chats on a cold start without a network', async () => {
  const session = await createChatSession();
  await runSessionTimers();

  const restarted = await session.restart({ isOnline: false });

  expect(restarted.select(selectChats)).toMatchObject([{ partnerId: 'theo' }]);
});

it('queues a message after the saved ones on a cold start without a network', async () => {
  const session = await createChatSession({ events: [buildEvent({ body: 'saved' })] });
  await runSessionTimers();

  const restarted = await session.restart({ isOnline: false });
  await sendText(restarted, 'new');

  expect(describeTimeline(restarted)).toEqual(['saved: sent', 'new: queued']);
});

it('restores a message as an event and not as a draft if the process ends right after Send', async () => {
  const session = await createChatSession({ isOnline: false });
  await session.dispatch(changeDraft('one'));
  await runSessionTimers();
  await sendText(session, 'one');

  const restarted = await session.restart();

  expect(getServerBodies(restarted)).toEqual(['one']);
  expect(restarted.select(selectDraft, CONVERSATION_ID)).toBe('');
});

it('saves at once when the app moves to the background', async () => {
  const session = await createChatSession();
  await session.dispatch(changeDraft('half a thought'));

  session.environment.setForeground(false);
  await flushPromises();
  const restarted = await session.restart();

  expect(restarted.select(selectDraft, CONVERSATION_ID)).toBe('half a thought');
});

it('writes only the drafts, once, for a run of keystrokes', async () => {
  const session = await createChatSession();
  await runSessionTimers();
  const { setMany } = session.environment.storage;
  setMany.mockClear();

  for (const text of ['h', 'he', 'hey']) await session.dispatch(changeDraft(text));
  await runSessionTimers();

  expect(setMany.mock.calls).toEqual([
    [{ 'poppet/ann/drafts/ann_theo': '{"version":2,"data":"hey"}' }],
  ]);
});

it('saves the newest 50 events of a conversation', async () => {
  const events = Array.from({ length: 55 }, (_, index) => buildEvent({ createdAt: index + 1 }));
  const session = await createChatSession({ events });
  await session.dispatch(loadOlderEvents(CONVERSATION_ID));
  await runSessionTimers();

  const restarted = await session.restart();

  expect(getTimeline(restarted).at(-1).createdAt).toBe(6);
  expect(restarted.select(selectHistoryStatus, CONVERSATION_ID)).toBe('idle');
});

it.each([
  ['is truncated', '{"version":1,"data":{"ann_th'],
  ['has the wrong type', '{"version":1,"data":{"ann_theo":5}}'],
])('starts without a value that %s', async (_description, json) => {
  const session = await createTestSession({ storedValues: { 'poppet/ann/drafts': json } });

  expect(session.select(selectDraft, CONVERSATION_ID)).toBe('');
});

it('does not overwrite an outbox of another version at the start', async () => {
  const storedValues = { 'poppet/ann/outbox': '{"version":99,"data":{}}' };

  const session = await createChatSession({ storedValues });
  await session.stop();

  expect(session.environment.getStoredValues()).toMatchObject(storedValues);
});

it('rewrites only the changed conversation', async () => {
  const conversations = ['theo', 'bob'].map(partnerId => buildConversation({ partnerId }));
  const session = await createTestSession({ conversations });
  await runSessionTimers();
  const { setMany } = session.environment.storage;
  setMany.mockClear();

  session.backend.update({
    conversations: [conversations[0], { ...conversations[1], unread: { ann: 1 } }],
  });
  await runSessionTimers();

  expect(setMany.mock.calls.flatMap(([values]) => Object.keys(values))).toEqual([
    'poppet/ann/conversations/ann_bob',
    'poppet/ann/conversations',
  ]);
});

it.each([
  ['is missing', () => undefined],
  ['is truncated', json => json.slice(0, 20)],
  ['lacks a field', json => json.replace('memberIds', 'other')],
])('reads a collection again if one of its documents %s', async (_description, damage) => {
  const key = 'poppet/ann/conversations/ann_bob';
  const conversations = ['theo', 'bob'].map(partnerId =>
    buildConversation({ partnerId, updatedAt: 10 }),
  );
  const session = await createTestSession({ conversations });
  await session.stop();
  const { [key]: json, ...otherValues } = session.environment.getStoredValues();

  const storedValues = { ...otherValues, ...(damage(json) && { [key]: damage(json) }) };
  const restarted = await createTestSession({ conversations, storedValues });

  expect(restarted.select(selectChats)).toHaveLength(2);
});
