import { expect } from '@playwright/test';
import { createFriends } from '../support/accounts';
import {
  addEvent,
  closeDrawer,
  getDrawer,
  getScene,
  openChatOnBothPhones,
  openDrawer,
} from '../support/chat';
import { getButton, getField, openLongPressMenu } from '../support/controls';
import { test } from '../support/fixtures';
import { saveScreenshot, saveScreenshotInAllSizes } from '../support/screenshots';
import { buyItem } from '../support/store';

test('Chat with a gift note, companions and touch', async ({ openApp }) => {
  const { ruby, theo, conversationId } = await createFriends();
  await buyItem(theo, 'gift_kitten');
  const { rubyPage, theoPage } = await openChatOnBothPhones(openApp, { ruby, theo });

  await openDrawer(theoPage, 'Gifts');
  await getButton(theoPage, 'Add a note').click();
  await getField(theoPage, 'Note for your next gift').fill('Her name is Miso. She likes naps');
  await saveScreenshot(theoPage, 'gift-note-sheet');
  await getButton(theoPage, 'Choose a gift').click();
  await theoPage.getByRole('dialog').waitFor({ state: 'detached' });
  await saveScreenshot(theoPage, 'gift-note-drawer');
  await getButton(getDrawer(theoPage), 'Kitten, 1 left').click();
  await saveScreenshot(theoPage, 'gift-note-hand-over', { delayMs: 900 });
  await closeDrawer(theoPage);

  await getButton(rubyPage, 'Use').waitFor();
  await saveScreenshotInAllSizes(rubyPage, 'gift-note-card');
  await getButton(rubyPage, 'Use').click();
  await expect(getButton(theoPage, /'s kitten$/)).toBeVisible();
  await addEvent(conversationId, theo, { type: 'gift_use', itemId: 'gift_sunflower' });
  await getButton(rubyPage, /'s sunflower$/).waitFor();
  await getScene(rubyPage).waitFor();
  await saveScreenshotInAllSizes(rubyPage, 'companions');

  await getButton(rubyPage, 'Your kitten').click();
  await saveScreenshot(rubyPage, 'companion-tap', { delayMs: 300 });
  await getButton(rubyPage, /'s avatar$/).click();
  await saveScreenshot(rubyPage, 'avatar-tap', { delayMs: 400 });
  await openLongPressMenu(getButton(rubyPage, /'s avatar$/));
  await saveScreenshotInAllSizes(rubyPage, 'quick-actions');
  await rubyPage.getByRole('menuitem', { name: 'Hug' }).click();
  await saveScreenshot(rubyPage, 'companions-during-action', { delayMs: 1200 });
});
