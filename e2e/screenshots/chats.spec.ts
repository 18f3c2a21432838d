import { createAccount, createFriendship } from '../support/accounts';
import { addEvent } from '../support/chat';
import { chooseFromChatMenu, openChatMenu } from '../support/chatMenu';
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

test('Chats that are pinned, muted, archived and deleted', async ({ openApp }) => {
  const [ruby, theo, mika, noor] = await Promise.all(
    ['Ruby', 'Theo', 'Mika', 'Noor'].map(name => createAccount(name)),
  );
  for (const friend of [theo, mika, noor]) {
    await addEvent(await createFriendship(ruby, friend), friend, { body: 'see you on Saturday' });
  }
  const page = await openApp(ruby);

  await openChatMenu(page, theo);
  await saveScreenshotInAllSizes(page, 'chats-menu');
  await getButton(page, 'Delete for me').click();
  await saveScreenshot(page, 'chats-delete');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Mute').click();
  await saveScreenshot(page, 'chats-mute');
  await getButton(page, 'For 8 hours').click();
  await getButton(page, 'Close').waitFor({ state: 'detached' });

  await chooseFromChatMenu(page, theo, 'Pin');
  await chooseFromChatMenu(page, noor, 'Archive');
  await saveScreenshotInAllSizes(page, 'chats-pinned');
  await openChatMenu(page, theo);
  await saveScreenshot(page, 'chats-menu-muted');
  await closeSheet(page);

  await getButton(page, /^Archived/).click();
  await saveScreenshot(page, 'chats-archived');
  await chooseFromChatMenu(page, noor, 'Unarchive');
  await saveScreenshot(page, 'chats-archived-empty');
  await getButton(page, 'Back').click();

  for (const friend of [theo, mika, noor]) {
    await chooseFromChatMenu(page, friend, 'Delete for me', 'Delete for me');
  }
  await saveScreenshot(page, 'chats-all-deleted');

  await openTab(page, 'Settings');
  await page.getByText('What you turn off').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'settings-privacy-switches');
});
