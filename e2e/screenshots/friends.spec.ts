import { createAccount, createFriendship } from '../support/accounts';
import { getStoredEvents, openChat } from '../support/chat';
import { closeSheet, getButton, getHeading, openTab } from '../support/controls';
import { DEMO_ACCOUNT } from '../support/demoAccount';
import { callEndpoint } from '../support/emulators';
import { expect, test } from '../support/fixtures';
import { pickPhotos } from '../support/media';
import { allowMatching, createMatch, getUserRow } from '../support/people';
import { createSampleChat } from '../support/sampleChat';
import {
  enableAirplaneMode,
  saveScreenshot,
  saveScreenshotInAllSizes,
} from '../support/screenshots';

test('Friends and the profile of a friend', async ({ openApp }) => {
  const page = await openApp(DEMO_ACCOUNT);
  await openTab(page, 'Friends');
  await getHeading(page, 'Your friends').waitFor();
  await saveScreenshotInAllSizes(page, 'friends-list');

  await page.getByRole('searchbox').fill('zebra');
  await saveScreenshot(page, 'friends-no-results');
  await getButton(page, 'Clear search').click();

  await getUserRow(page, { displayName: 'Mika' }).click();
  await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
  await saveScreenshotInAllSizes(page, 'profile-friend');
  await getButton(page, 'More options').click();
  await saveScreenshot(page, 'profile-menu');

  for (const [label, name] of Object.entries({ 'Remove friend': 'remove', Block: 'block' })) {
    await getButton(page, label).click();
    await saveScreenshot(page, `profile-${name}`);
    await getButton(page, 'Cancel').click();
  }
  await getButton(page, 'Report').click();
  await page.getByRole('radio', { name: 'Spam or a scam' }).click();
  await saveScreenshotInAllSizes(page, 'profile-report');
  await closeSheet(page);
  await getButton(page, 'Back').click();

  await enableAirplaneMode(page);
  await saveScreenshot(page, 'friends-offline');
  await getUserRow(page, { displayName: 'Theo' }).click();
  await getButton(page, 'Try again').first().waitFor();
  await saveScreenshot(page, 'profile-offline');
});

test('The profile of a friend with photos and gifts', async ({ openApp }) => {
  const { ruby, theo, conversationId } = await createSampleChat();
  await callEndpoint(ruby, 'sendGift', {
    conversationId,
    clientId: 'flowers',
    itemId: 'gift_flowers',
    giftTo: theo.userId,
  });
  const page = await openApp(ruby, { permissions: { photos: 'granted' } });
  await openChat(page, theo);
  await pickPhotos(page);
  await Promise.all([page.waitForResponse(/upload/i), getButton(page, 'Send photo').click()]);
  await expect.poll(async () => (await getStoredEvents(conversationId)).at(-1).type).toBe('photo');

  await getButton(page, 'Chat options').click();
  await saveScreenshot(page, 'profile-chat-options');
  await getButton(page, /See your friendship$/).click();
  await page.getByText('1 gift').first().waitFor();
  await saveScreenshot(page, 'profile-friend-photos');
});

test('Friends with requests and long names', async ({ openApp }) => {
  const [noor, ...others] = await Promise.all(
    ['Noor', 'Sam', 'Mika', 'Theo'].map(name => createAccount(name)),
  );
  for (const other of others) {
    await callEndpoint(other, 'updateDisplayName', {
      displayName: other.displayName.padEnd(20, 'W'),
    });
  }
  const [sam, mika, theo] = others;
  await callEndpoint(sam, 'sendFriendRequest', { userId: noor.userId });
  await callEndpoint(noor, 'sendFriendRequest', { userId: mika.userId });
  await createFriendship(noor, theo);
  await allowMatching(noor);

  const page = await openApp(noor);
  await openTab(page, 'Friends');
  await getHeading(page, 'Sent requests').waitFor();
  await saveScreenshotInAllSizes(page, 'friends-full');

  await getButton(page, /^Sam/).click();
  await saveScreenshotInAllSizes(page, 'profile-request');
});

test('Friends without friends, and Add friend', async ({ openApp }) => {
  const sam = await createAccount('Sam');
  const page = await openApp(sam);
  await openTab(page, 'Friends');
  await getHeading(page, 'No friends here yet').waitFor();
  await saveScreenshotInAllSizes(page, 'friends-empty');

  await allowMatching(sam);
  await getButton(page, 'Find me a new friend').waitFor();
  await saveScreenshotInAllSizes(page, 'friends-empty-matching');

  await getButton(page, 'Add friend').click();
  await saveScreenshotInAllSizes(page, 'add-friend-empty');

  const searchField = page.getByRole('searchbox');
  await searchField.fill('mik');
  await getButton(page, 'Add Mika').waitFor();
  await saveScreenshot(page, 'add-friend-results');

  await searchField.fill('priya@mail.test');
  await getButton(page, 'Invite priya@mail.test').waitFor();
  await saveScreenshot(page, 'add-friend-invite');

  await enableAirplaneMode(page);
  await searchField.fill('theo');
  await saveScreenshot(page, 'add-friend-loading', { delayMs: 0 });
  await getButton(page, 'Try again').waitFor();
  await saveScreenshot(page, 'add-friend-offline');
});

test('The profile of a match, a former match and a deleted user', async ({ openApp }) => {
  const [ruby, noor] = await Promise.all([createAccount('Ruby'), createAccount('Noor')]);
  await createMatch(ruby, noor);
  const page = await openApp(ruby);
  await openChat(page, noor);
  await getButton(page, 'Chat options').click();
  await saveScreenshotInAllSizes(page, 'profile-match');

  await getButton(page, 'Leave chat').click();
  await saveScreenshot(page, 'profile-leave');
  await getButton(page, 'Leave chat').click();
  await page.getByText('Leave this chat?').waitFor({ state: 'detached' });
  await getButton(page, 'Chat options').click();
  await saveScreenshot(page, 'profile-former');

  await callEndpoint(noor, 'deleteAccount');
  await page.getByText('This account no longer exists').waitFor();
  await saveScreenshot(page, 'profile-deleted');
});
