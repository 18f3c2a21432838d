import { createAccount, getUserRef } from '../support/accounts';
import { getButton, getField } from '../support/controls';
import { test } from '../support/fixtures';
import { openInvite } from '../support/people';
import {
  enableAirplaneMode,
  saveScreenshot,
  saveScreenshotInAllSizes,
} from '../support/screenshots';

test('Invite with access to the contacts', async ({ openApp }) => {
  const ruby = await createAccount('Ruby');
  await getUserRef(ruby).update({ rewardedInviteCount: 3 });
  const page = await openApp(ruby);
  await openInvite(page);
  await saveScreenshotInAllSizes(page, 'invite-explainer');

  await getButton(page, 'QR code').click();
  await page.getByRole('dialog').waitFor();
  await saveScreenshotInAllSizes(page, 'invite-qr-code');
  await getButton(page, 'Done').click();

  await getButton(page, 'Find my contacts').click();
  await getButton(page, 'Allow').click();
  await getButton(page, 'Add Theo').waitFor();
  await saveScreenshot(page, 'invite-contacts');

  await getButton(page, 'Search contacts').click();
  await getButton(page, 'Invite priya@mail.test').click();
  await getButton(page, 'Invited priya@mail.test').waitFor();
  await saveScreenshotInAllSizes(page, 'invite-search');
  await getButton(page, 'Done').click();

  await getButton(page, /^Share on Facebook/).click();
  await page.getByText(/^Join me on Poppet/).waitFor();
  await saveScreenshot(page, 'invite-share');
});

test('Invite without access to the contacts', async ({ openApp }) => {
  const page = await openApp(await createAccount('Ruby'), { permissions: { contacts: 'denied' } });
  await openInvite(page);
  await getField(page, 'Invite by e-mail').fill('priya@mail');
  await getButton(page, 'Send invite').click();
  await saveScreenshotInAllSizes(page, 'invite-denied');
});

test('Invite with limited access and no connection', async ({ openApp }) => {
  const page = await openApp(await createAccount('Ruby'), { permissions: { contacts: 'limited' } });
  await getButton(page, 'Invite').waitFor();
  await enableAirplaneMode(page);
  await getButton(page, 'Invite').click();
  await getButton(page, 'Try again').waitFor();
  await saveScreenshot(page, 'invite-limited-offline');
});

test('Invite with 5,000 contacts', async ({ openApp }) => {
  const contacts = Array.from({ length: 5000 }, (_, index) => ({
    id: `${index}`,
    name: `Contact ${index}`,
    emails: [`contact${index}@mail.test`],
  }));
  const page = await openApp(await createAccount('Ruby'), { permissions: { contacts: 'granted' } });
  await page.evaluate(
    json => localStorage.setItem('preview.contacts', json),
    JSON.stringify(contacts),
  );
  await openInvite(page);
  await saveScreenshot(page, 'invite-loading', { delayMs: 0 });

  await getButton(page, 'Search contacts').click();
  await page.getByRole('searchbox').fill('contact 499');
  await getButton(page, 'Invite contact4999@mail.test').waitFor();
  await saveScreenshot(page, 'invite-full');
});
