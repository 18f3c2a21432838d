import { createAccount, createFriends } from '../support/accounts';
import { getDrawer, openChat } from '../support/chat';
import { closeSheet, getButton, openTab } from '../support/controls';
import { adminFirestore, callEndpoint } from '../support/emulators';
import { expect, test } from '../support/fixtures';
import { saveScreenshot, saveScreenshotInAllSizes } from '../support/screenshots';

test('An action on Welcome', async ({ openApp }) => {
  const page = await openApp();
  await getButton(page, 'Hug').click();
  await saveScreenshot(page, 'first-welcome-hug', { delayMs: 1300 });
});

test('The first coins, a pending request and the tour', async ({ openApp }) => {
  const [noor, theo] = await Promise.all([
    createAccount('Noor', { avatar: null }),
    createAccount('Theo'),
  ]);
  const page = await openApp(noor);
  await getButton(page, /long box braids/).click();
  await getButton(page, 'Save').click();
  await getButton(page, /^You got 100 coins/).waitFor();
  await saveScreenshotInAllSizes(page, 'first-chats');

  await getButton(page, 'Dismiss').click();
  await callEndpoint(theo, 'sendFriendRequest', { userId: noor.userId });
  await getButton(page, `Accept ${theo.displayName}`).waitFor();
  await saveScreenshot(page, 'first-chats-request');

  const waitForLine = line => page.getByRole('log').getByText(line).waitFor();
  await getButton(page, 'Practice with Pip').click();
  await saveScreenshotInAllSizes(page, 'first-practice');
  await getButton(page, 'Poke Pip').click();
  await waitForLine('Say hi!');
  await saveScreenshot(page, 'first-practice-answer');
  await getButton(page, 'Say hi').click();
  await waitForLine('Try one!');
  await getButton(page, 'Pick an action').click();
  await saveScreenshot(page, 'first-practice-drawer');
  await getButton(page, /^Free today/).click();
  await waitForLine("What's yours?");
  await getButton(page, 'Pick a mood').click();
  // A click on a tile that is still off screen would scroll the drawer's clipping parent.
  await expect(getButton(getDrawer(page), 'Excited')).toBeInViewport({ ratio: 1 });
  await getButton(page, 'Excited').click();
  await waitForLine('Where to next?');
  await getButton(page, 'Pick a place').click();
  await saveScreenshot(page, 'first-practice-places');
  await getButton(page, /^Free today/).click();
  await waitForLine('a real friend');
  await saveScreenshotInAllSizes(page, 'first-practice-end');
});

test("The day's free items and a milestone", async ({ openApp }) => {
  const { ruby, theo, conversationId } = await createFriends();
  const page = await openApp(ruby);
  await openTab(page, 'Store');
  await saveScreenshotInAllSizes(page, 'store-free-today');
  await getButton(page, /^Free today/)
    .first()
    .click();
  await saveScreenshot(page, 'store-free-today-item');
  await closeSheet(page);

  const setDayCount = count =>
    adminFirestore
      .doc(`conversations/${conversationId}`)
      .update({ daysTogether: { count, lastSentDays: {} }, updatedAt: new Date() });
  await callEndpoint(theo, 'setMood', { itemId: 'mood_excited' });
  await setDayCount(29);
  await openTab(page, 'Chats');
  await openChat(page, theo);
  await saveScreenshotInAllSizes(page, 'chat-days-together');
  await setDayCount(30);
  await page.getByText('30 days together').waitFor();
  await saveScreenshot(page, 'chat-milestone', { delayMs: 1800 });
});
