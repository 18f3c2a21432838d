import { buildSearchIndex } from '@poppet/core';
import { createFriends } from '../support/accounts';
import { addEvent, openChat } from '../support/chat';
import { getButton } from '../support/controls';
import { test } from '../support/fixtures';
import { getSearchResult } from '../support/media';
import {
  enableAirplaneMode,
  saveScreenshot,
  saveScreenshotInAllSizes,
} from '../support/screenshots';

const BODIES = [
  'The door code is 4821, then the second floor',
  'which door? there are two',
  'We walked all the way along the river and past the market, and the little blue door was locked',
  'Doors open at seven 🎉',
];

test('Message search', async ({ openApp }) => {
  const { ruby, theo, conversationId } = await createFriends();
  for (const [index, body] of BODIES.entries()) {
    const sender = index % 2 === 0 ? theo : ruby;
    const search = buildSearchIndex({ conversationId, senderId: sender.userId, body });
    await addEvent(conversationId, sender, { body, search });
  }
  const page = await openApp(ruby);
  await page.getByRole('searchbox', { name: 'Search chats' }).fill('door');
  await getSearchResult(page, '4821').waitFor();
  await saveScreenshotInAllSizes(page, 'chats-search-messages');
  await getButton(page, 'Clear search').click();

  await openChat(page, theo);
  await getButton(page, 'Search this chat').click();
  await saveScreenshot(page, 'chat-search-start');
  const field = page.getByRole('searchbox', { name: 'Search messages' });
  await field.fill('window');
  await page.getByText('No messages with').waitFor();
  await saveScreenshot(page, 'chat-search-empty');

  const heldRequest = new Promise(resolve => page.route(/searchMessages/, resolve, { times: 1 }));
  await field.fill('door');
  await saveScreenshot(page, 'chat-search-loading');
  await (await heldRequest).abort();
  await saveScreenshot(page, 'chat-search-error');
  await getButton(page, 'Try again').click();
  await page.getByText('saved on this phone').waitFor({ state: 'hidden' });
  await getSearchResult(page, '4821').waitFor();
  await saveScreenshot(page, 'chat-search-results');

  await enableAirplaneMode(page);
  await saveScreenshot(page, 'chat-search-offline');
  await getSearchResult(page, '4821').click();
  await saveScreenshot(page, 'chat-search-opened');
});
