import { createOpenChatAction } from './openChatAction';

const TABS = { name: 'Tabs' };
const NEW_CHAT = { name: 'Chat', params: { conversationId: 'ann_theo' } };

const getRoutesToChat = (routes, conversationId) =>
  createOpenChatAction(routes, conversationId).payload.routes;

it('replaces another chat and the screens above it', () => {
  const routes = [
    TABS,
    { name: 'Chat', params: { conversationId: 'ann_mika' } },
    { name: 'Inventory' },
  ];

  expect(getRoutesToChat(routes, 'ann_theo')).toEqual([TABS, NEW_CHAT]);
});

it('returns to the chat if it is open already', () => {
  const openChat = { ...NEW_CHAT, key: 'chat-1' };

  expect(getRoutesToChat([TABS, openChat, { name: 'Inventory' }], 'ann_theo')).toEqual([
    TABS,
    openChat,
  ]);
});

it('ends a search for a match', () => {
  expect(getRoutesToChat([TABS, { name: 'Matching' }], 'ann_theo')).toEqual([TABS, NEW_CHAT]);
});

it('keeps a screen that can hold unsaved input', () => {
  expect(getRoutesToChat([TABS, { name: 'Closet' }], 'ann_theo')).toEqual([
    TABS,
    { name: 'Closet' },
    NEW_CHAT,
  ]);
});
