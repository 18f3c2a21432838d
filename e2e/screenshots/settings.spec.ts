import { createAccount, createFriends } from '../support/accounts';
import { openChat, sendText } from '../support/chat';
import { getButton, getField, getHeading, getToggle, openTab } from '../support/controls';
import { DEMO_ACCOUNT } from '../support/demoAccount';
import { adminAuth, callEndpoint } from '../support/emulators';
import { test } from '../support/fixtures';
import { allowMatching, createMatch, openSetting } from '../support/people';
import {
  enableAirplaneMode,
  saveScreenshot,
  saveScreenshotInAllSizes,
} from '../support/screenshots';

const SCREENSHOT_NAMES = {
  'Display name': 'name',
  'E-mail': 'email',
  Password: 'password',
  'Blocked users': 'blocked-empty',
  'Community rules': 'rules',
  Privacy: 'privacy',
  Licenses: 'licenses',
  'Delete account': 'delete',
};

test('Settings and its screens', async ({ openApp }) => {
  const page = await openApp(DEMO_ACCOUNT);
  await openTab(page, 'Settings');
  await saveScreenshotInAllSizes(page, 'settings-top');

  for (const [title, name] of Object.entries(SCREENSHOT_NAMES)) {
    await getButton(page, new RegExp(`^${title}`)).click();
    await saveScreenshot(page, `settings-${name}`);
    await getButton(page, 'Back').click();
  }
  await getButton(page, 'Delete account').evaluate(button => button.scrollIntoView());
  await saveScreenshot(page, 'settings-bottom');

  await getButton(page, 'Licenses').click();
  await getButton(page, /^Fluent Emoji/).click();
  await saveScreenshot(page, 'settings-license-notice');
});

test('Settings without a connection', async ({ openApp }) => {
  const page = await openApp(await createAccount('Ruby'));
  await openTab(page, 'Settings');
  await enableAirplaneMode(page);
  await saveScreenshot(page, 'settings-offline');

  await openSetting(page, 'Display name');
  await getField(page, 'Display name').fill('Penelope');
  await getButton(page, 'Save').click();
  await page.getByRole('alert').waitFor();
  await saveScreenshot(page, 'settings-name-offline');
});

test('Settings of an unverified account with a long name', async ({ openApp }) => {
  const [sam, theo] = await Promise.all([createAccount('Sam'), createAccount('Theo')]);
  const displayName = sam.displayName.padEnd(20, 'W');
  await callEndpoint(sam, 'updateDisplayName', { displayName });
  await callEndpoint(sam, 'blockUser', { userId: theo.userId });
  await adminAuth.updateUser(sam.userId, { emailVerified: false });
  const page = await openApp(sam);
  await openTab(page, 'Settings');
  await saveScreenshotInAllSizes(page, 'settings-full');

  await getToggle(page, 'Private Chats Only').click();
  await saveScreenshotInAllSizes(page, 'settings-adult');
  await getButton(page, 'Cancel').click();

  await openSetting(page, 'Blocked users');
  await saveScreenshot(page, 'settings-blocked');
  await getButton(page, 'Back').click();

  await openSetting(page, 'Display name');
  await getField(page, 'Display name').fill(displayName.toLowerCase());
  await page.getByText('That name is available').waitFor();
  await saveScreenshot(page, 'settings-name-other-case');
  await getButton(page, 'Back').click();

  await openSetting(page, 'E-mail');
  await getField(page, 'New e-mail').fill(`new.${sam.email}`);
  await getField(page, 'Password').fill('wrong password');
  await getButton(page, 'Change e-mail').click();
  await page.getByRole('alert').waitFor();
  await saveScreenshotInAllSizes(page, 'settings-email-error');

  await getField(page, 'Password').fill(sam.password);
  await getButton(page, 'Change e-mail').click();
  await getHeading(page, 'Check your inbox').waitFor();
  await saveScreenshot(page, 'settings-email-sent');
});

test('Private Chats Only with an open match chat', async ({ openApp }) => {
  const [ruby, theo] = await Promise.all([createAccount('Ruby'), createAccount('Theo')]);
  await allowMatching(ruby);
  await createMatch(ruby, theo);
  const page = await openApp(ruby);
  await page.getByText('New match').waitFor();
  await openTab(page, 'Settings');
  await getToggle(page, 'Private Chats Only').click();
  await saveScreenshot(page, 'settings-close-matches');
});

test('Sign-out with an unsent message', async ({ openApp }) => {
  const { ruby, theo } = await createFriends();
  const page = await openApp(ruby);
  await openChat(page, theo);
  await enableAirplaneMode(page);
  await sendText(page, 'Are you there?');
  await getButton(page, 'Back').click();
  await openSetting(page, 'Sign out');
  await saveScreenshot(page, 'settings-sign-out');
});
