import { buildInviteEmail } from '@poppet/backend/src/services/invites/inviteEmail';
import { DEFAULT_PORTS, getFunctionsUrl } from '@poppet/dev/emulatorAddresses';
import { createAccount, createFriends, getUserRef } from '../support/accounts';
import { addEvent, openChat, openEventMenu } from '../support/chat';
import { getButton, getField, getHeading, signIn } from '../support/controls';
import { adminFirestore, callEndpoint } from '../support/emulators';
import { test } from '../support/fixtures';
import { saveScreenshot, saveScreenshotInAllSizes } from '../support/screenshots';

const WEB_URL = `${getFunctionsUrl('localhost', DEFAULT_PORTS.functions)}/web`;
const WEB_VIEWPORTS = {
  phone: { width: 390, height: 844 },
  desktop: { width: 1280, height: 800 },
};

test('web pages', async ({ page }) => {
  const { code } = await callEndpoint(await createAccount('Ruby'), 'getInviteLink');
  const optOutToken = 'a'.repeat(32);
  await adminFirestore.doc('emailRecords/screenshot').set({ optOutToken });
  const pathsByName = {
    invite: `invite/${code}`,
    'unknown-invite': 'invite/000000000000',
    'stop-invites': `stop-invites/${optOutToken}`,
    privacy: 'privacy',
    community: 'community',
    'delete-account': 'delete-account',
  };

  for (const [name, path] of Object.entries(pathsByName)) {
    await page.goto(`${WEB_URL}/${path}`);
    for (const [device, viewport] of Object.entries(WEB_VIEWPORTS)) {
      await page.setViewportSize(viewport);
      await saveScreenshot(page, `web-${name}@${device}`, { delayMs: 0, fullPage: true });
    }
  }
});

test('the invite e-mail', async ({ page }) => {
  const link = await callEndpoint(await createAccount('Ruby'), 'getInviteLink');
  const options = { to: 'ann@example.test', displayName: 'Ruby', link, optOutUrl: WEB_URL };
  await page.setContent(buildInviteEmail({ supportEmail: 'support@poppet.test' }, options).html);
  await saveScreenshot(page, 'invite-email', { fullPage: true });
});

test('a received invite', async ({ openApp }) => {
  const [ruby, theo, mika] = await Promise.all(
    ['Ruby', 'Theo', 'Mika'].map(name => createAccount(name)),
  );
  const { code } = await callEndpoint(ruby, 'getInviteLink');
  const page = await openApp();
  await getButton(page, 'I have an invite code').waitFor();
  await saveScreenshotInAllSizes(page, 'invitation-welcome');
  await getButton(page, 'I have an invite code').click();
  await getField(page, 'Invite code').fill('0000-0000-0000');
  await getButton(page, 'Continue').click();
  await page.getByRole('alert').waitFor();
  await saveScreenshot(page, 'invitation-code');

  await getField(page, 'Invite code').fill(code);
  await getButton(page, 'Continue').click();
  await getHeading(page, `${ruby.displayName} invited you to Poppet`).waitFor();
  await saveScreenshotInAllSizes(page, 'invitation-signed-out');

  await signIn(page, theo);
  await getButton(page, 'Accept invite').waitFor();
  await saveScreenshot(page, 'invitation-signed-in');
  await callEndpoint(mika, 'acceptInvite', { code });
  await getButton(page, 'Accept invite').click();
  await getHeading(page, 'Request sent').waitFor();
  await saveScreenshot(page, 'invitation-requested');

  await page.goto('/?invite=000000000000');
  await getHeading(page, "This invite doesn't work").waitFor();
  await saveScreenshot(page, 'invitation-unknown');
});

test('sharing a GIF and a sticker', async ({ openApp }) => {
  const { ruby, theo, conversationId } = await createFriends();
  await getUserRef(ruby).update({ mood: 'mood_happy' });
  await addEvent(conversationId, theo, { type: 'action', itemId: 'action_high_five' });
  const page = await openApp(ruby);
  const sharedImage = page.getByAltText('Shared image');

  await getButton(page, /^Your mood/).click();
  await saveScreenshot(page, 'export-mood-picker');
  await getButton(page, 'Share as a sticker').click();
  await sharedImage.waitFor();
  await saveScreenshot(page, 'export-sticker');
  await getButton(page, 'Cancel').click();

  await openChat(page, theo);
  await saveScreenshot(page, 'export-button');
  await openEventMenu(page, /Replay$/);
  await saveScreenshot(page, 'export-menu');

  const heldRoute = new Promise(resolve => void page.route('**/exportClip', resolve, { times: 1 }));
  await getButton(page, 'Share as a GIF').click();
  await saveScreenshot(page, 'export-progress', { delayMs: 1500 });
  await (await heldRoute).abort();
  await getButton(page, 'Try again').waitFor();
  await saveScreenshot(page, 'export-failed');
  await getButton(page, 'Try again').click();
  await sharedImage.waitFor();
  await saveScreenshot(page, 'export-gif');
});
