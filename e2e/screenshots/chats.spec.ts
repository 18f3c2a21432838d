import { createAccount, createFriendship } from '../support/accounts';
import { closeSheet, getButton, getChatRow, openTab } from '../support/controls';
import { DEMO_ACCOUNT } from '../support/demoAccount';
import { adminFirestore, callEndpoint } from '../support/emulators';
import { test } from '../support/fixtures';
import {
  enableAirplaneMode,
  saveScreenshot,
  saveScreenshotInAllSizes,
} from '../support/screenshots';

test('Chats with conversations', async ({ openApp }) => {
  const page = await openApp(DEMO_ACCOUNT);
  await getChatRow(page, { displayName: 'Theo' }).waitFor();
  await saveScreenshotInAllSizes(page, 'chats-list');

  await page.getByRole('searchbox').fill('zebra');
  await saveScreenshot(page, 'chats-no-results');
  await getButton(page, 'Clear search').click();

  await getButton(page, /^Your mood/).click();
  await saveScreenshotInAllSizes(page, 'chats-mood-picker');
  await closeSheet(page);

  await getButton(page, 'New chat').click();
  await saveScreenshot(page, 'chats-new-chat');

  await page.getByRole('searchbox').fill('zebra');
  await saveScreenshot(page, 'chats-new-chat-no-results');
});

test('Chats without conversations', async ({ openApp }) => {
  const page = await openApp(await createAccount('Noor'));
  await getButton(page, 'Invite').waitFor();
  await saveScreenshotInAllSizes(page, 'chats-empty');

  await enableAirplaneMode(page);
  await saveScreenshot(page, 'chats-offline');

  await getButton(page, 'New chat').click();
  await saveScreenshot(page, 'chats-new-chat-empty');
});

test('Chats with a long name and a large unread count', async ({ openApp }) => {
  const [ruby, theo] = await Promise.all([createAccount('Ruby'), createAccount('Theo')]);
  const displayName = theo.displayName.padEnd(20, 'W');
  await callEndpoint(theo, 'updateDisplayName', { displayName });
  const conversationId = await createFriendship(ruby, theo);
  await adminFirestore
    .doc(`conversations/${conversationId}`)
    .update({ [`unread.${ruby.userId}`]: 120, isMatch: true });

  const page = await openApp(ruby);
  await getChatRow(page, { displayName }).waitFor();
  await saveScreenshotInAllSizes(page, 'chats-full');

  await openTab(page, 'Friends');
  await saveScreenshotInAllSizes(page, 'chats-full-badge');
});
