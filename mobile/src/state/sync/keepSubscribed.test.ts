import { selectChats } from '../chats/chatSelectors';
import { createChatSession } from '../testing/createChatSession';
import { buildConversation, CONVERSATION_ID } from '../testing/documents';
import { flushPromises } from '../testing/flushPromises';
import { selectOpenConversationId } from '../timeline/openChatSlice';
import { loadingRetried } from './listenerErrorsSlice';
import { selectLoadError, selectLoadStatus } from './loadStatus';
import { chatClosed, chatOpened } from './timelineActions';

let session;

beforeEach(async () => {
  session = await createChatSession();
});

it('keeps the data of a listener that fails', () => {
  session.backend.failListener('observeConversations', 'unknown');

  expect(session.select(selectLoadError, 'conversations')).toBe('unknown');
  expect(session.select(selectLoadStatus, 'conversations')).toBe('ready');
});

it('restarts a failed listener on request, and replaces its data', async () => {
  session.backend.failListener('observeConversations', 'unknown');
  session.backend.update({ conversations: [buildConversation({ partnerId: 'maya' })] });

  await session.dispatch(loadingRetried());

  expect(session.select(selectChats)).toMatchObject([{ partnerId: 'maya' }]);
});

it('restarts a failed listener on the return to the foreground', async () => {
  session.backend.failListener('observeUser', 'unknown');

  session.environment.setForeground(false);
  session.environment.setForeground(true);
  await flushPromises();

  expect(session.backend.getListenerCount()).toBe(10);
});

it("closes the chat's three listeners with the chat", async () => {
  await session.dispatch(chatClosed(CONVERSATION_ID));

  expect(session.backend.getListenerCount()).toBe(8);
});

it('keeps a chat open when the previous one closes late', async () => {
  await session.dispatch(chatOpened('ann_maya'));

  await session.dispatch(chatClosed(CONVERSATION_ID));

  expect(session.select(selectOpenConversationId)).toBe('ann_maya');
});

it('closes every listener when the session stops', async () => {
  await session.stop();

  expect(session.backend.getListenerCount()).toBe(0);
});
