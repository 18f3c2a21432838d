import { closeDrawer, getDrawer, getScene, openChat, openDrawer } from '../support/chat';
import { getButton, getField, openLongPressMenu } from '../support/controls';
import { test } from '../support/fixtures';
import { createSampleChat } from '../support/sampleChat';
import { saveScreenshot, saveScreenshotInAllSizes } from '../support/screenshots';

test('Chat with a conversation', async ({ openApp }) => {
  const { ruby, theo } = await createSampleChat();
  const page = await openApp(ruby);
  await openChat(page, theo);
  await getScene(page).waitFor();
  await saveScreenshotInAllSizes(page, 'chat-timeline');

  await getButton(page, /^You poked/).click();
  await saveScreenshot(page, 'chat-replay', { delayMs: 900 });

  await openLongPressMenu(getButton(page, 'You: wake up!!'));
  await saveScreenshot(page, 'chat-message-menu');
  await getButton(page, /^Unsend/).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });

  await getField(page, 'Message').fill('I need a hug');
  await saveScreenshot(page, 'chat-action-chip');

  await getField(page, 'Message').fill('');
  await getButton(page, 'Show emojis').click();
  await getButton(page, '😂').click();
  await getButton(page, 'Send').click();
  await saveScreenshotInAllSizes(page, 'chat-emoji-picker');
});

test('Chat with the drawer', async ({ openApp }) => {
  const { ruby, theo } = await createSampleChat();
  const page = await openApp(ruby);
  const drawer = getDrawer(page);
  await openChat(page, theo);

  await openDrawer(page, 'Places');
  await getButton(drawer, 'Paris').click();
  await getScene(page, /Paris/).waitFor();
  await saveScreenshot(page, 'chat-drawer-places');

  await drawer.getByRole('tab', { name: 'Actions' }).click();
  await getButton(drawer, 'Hug').click();
  await saveScreenshotInAllSizes(page, 'chat-drawer-actions');

  await getButton(drawer, 'Search actions').click();
  await drawer.getByRole('searchbox').fill('zebra');
  await saveScreenshot(page, 'chat-drawer-no-results');

  await drawer.getByRole('tab', { name: 'Gifts' }).click();
  await getButton(drawer, 'Flowers, 1 left').click();
  await saveScreenshot(page, 'chat-drawer-gifts', { delayMs: 1200 });

  await drawer.getByRole('tab', { name: 'Moods' }).click();
  await getButton(drawer, 'Unhappy').click();
  await getScene(page).waitFor();
  await saveScreenshot(page, 'chat-drawer-moods');

  await closeDrawer(page);
  await saveScreenshot(page, 'chat-item-events');
});

test('The drawer with a gift to oneself, during a search', async ({ openApp }) => {
  const { ruby, theo } = await createSampleChat();
  const page = await openApp(ruby);
  await openChat(page, theo);
  await openDrawer(page, 'Gifts');
  await page.getByRole('radio', { name: 'To: me' }).click();
  await getButton(page, 'Flowers, 1 left').click();
  await saveScreenshot(page, 'chat-drawer-own-gift');

  await getButton(page, 'Search gifts').click();
  await page.getByRole('searchbox').fill('kittens');
  await saveScreenshot(page, 'chat-drawer-gift-search');
});
