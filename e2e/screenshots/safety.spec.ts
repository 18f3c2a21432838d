import { createAccount, createFriends, createIdentity } from '../support/accounts';
import { openChat } from '../support/chat';
import { getButton, getField, getHeading, getToggle, openTab } from '../support/controls';
import { adminAuth, callEndpoint, getIdToken } from '../support/emulators';
import { test } from '../support/fixtures';
import { runModeration } from '../support/moderation';
import { createMatch, getUserRow, openSetting } from '../support/people';
import { saveScreenshot, saveScreenshotInAllSizes } from '../support/screenshots';

test('A blocked user, erasing at deletion and a suspension', async ({ openApp }) => {
  const { ruby, theo } = await createFriends();
  await callEndpoint(ruby, 'blockUser', { userId: theo.userId });
  const page = await openApp(ruby);
  await openSetting(page, 'Blocked users');
  await getUserRow(page, theo).click();
  await saveScreenshot(page, 'safety-blocked-profile');
  await callEndpoint(theo, 'deleteAccount');
  await page.getByText('This account no longer exists').waitFor();
  await saveScreenshot(page, 'safety-blocked-deleted');
  await getButton(page, 'Report').click();
  await saveScreenshot(page, 'safety-report-blocked');
  await page.reload();

  await openSetting(page, 'Display name');
  await getField(page, 'Display name').fill('Poppet Support');
  await page.getByText("That name isn't allowed").waitFor();
  await saveScreenshot(page, 'safety-name-reserved');
  await page.reload();

  await openSetting(page, 'Privacy');
  await getHeading(page, 'Unsending and editing').evaluate(heading => heading.scrollIntoView());
  await saveScreenshot(page, 'safety-privacy-middle');
  await getButton(page, 'Back').click();

  await openSetting(page, 'Delete account');
  await saveScreenshot(page, 'safety-delete-keep');
  await getToggle(page, 'Also erase what I sent').click();
  await saveScreenshotInAllSizes(page, 'safety-delete-erase');

  await runModeration('suspend', ruby.userId, 'harassment');
  await getHeading(page, 'Your account is suspended').waitFor();
  await saveScreenshotInAllSizes(page, 'safety-suspended');
});

test('An invitee who has not accepted, and a match who declined', async ({ openApp }) => {
  const [ruby, noor] = await Promise.all([createAccount('Ruby'), createAccount('Noor')]);
  const { displayName, ...credentials } = createIdentity('Dan');
  await callEndpoint(ruby, 'sendInvite', { channel: 'email', target: credentials.email });
  await adminAuth.createUser(credentials);
  const dan = { idToken: await getIdToken(credentials) };
  await callEndpoint(dan, 'createProfile', { displayName, timeZone: 'UTC' });
  await createMatch(ruby, noor);
  await callEndpoint(ruby, 'sendFriendRequest', { userId: noor.userId });
  await callEndpoint(noor, 'declineFriendRequest', { userId: ruby.userId });

  const page = await openApp(ruby);
  await openTab(page, 'Friends');
  await page.getByText(credentials.email).waitFor();
  await saveScreenshot(page, 'safety-invitee-hidden');
  await openTab(page, 'Chats');
  await openChat(page, noor);
  await saveScreenshotInAllSizes(page, 'safety-match-cooldown');
});
