import sharp from 'sharp';
import { createAccount, createIdentity } from '../support/accounts';
import { getTimeline, openChat, sendItem } from '../support/chat';
import { getButton, getField, getHeading } from '../support/controls';
import { adminFirestore, callEndpoint } from '../support/emulators';
import { expect, test } from '../support/fixtures';
import { openInvite } from '../support/people';

test('an e-mail invite works after the contacts permission is denied', async ({ openApp }) => {
  const ruby = await createAccount('Ruby');
  const page = await openApp(ruby);
  await openInvite(page);
  await getButton(page, 'Find my contacts').click();
  await getButton(page, "Don't Allow").click();
  await expect(getHeading(page, 'Contacts access is off')).toBeVisible();
  await expect(getButton(page, 'Open Settings')).toBeVisible();

  await getField(page, 'Invite by e-mail').fill(' Priya@Mail.TEST ');
  await getButton(page, 'Send invite').click();

  await expect(page.getByText('Invite sent to priya@mail.test')).toBeVisible();
  const invites = await adminFirestore
    .collection('invites')
    .where('inviterId', '==', ruby.userId)
    .get();
  expect(invites.docs.map(invite => invite.get('target'))).toEqual(['priya@mail.test']);
});

test("a link leads from no account to a poke in the inviter's chat, and to its GIF", async ({
  openApp,
}) => {
  const ruby = await createAccount('Ruby');
  const ann = createIdentity('Ann');
  const { url } = await callEndpoint(ruby, 'getInviteLink');
  const page = await openApp();

  await page.goto(url);
  await page.getByRole('link', { name: 'Get Poppet' }).click();
  await getButton(page, 'Back').waitFor();
  await page.reload();
  await expect(getHeading(page, `${ruby.displayName} invited you to Poppet`)).toBeVisible();
  await getButton(page, 'Create account').click();
  await getField(page, 'Display name').fill(ann.displayName);
  await getField(page, 'E-mail').fill(ann.email);
  await getField(page, 'Password').fill(ann.password);
  await getButton(page, 'Create account').click();
  await getButton(page, /long box braids/).click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Accept invite').click();
  await expect(getTimeline(page).getByText(`${ruby.displayName} waved at you`)).toBeVisible();
  await sendItem(page, 'Actions', 'Poke');

  const rubyPage = await openApp(ruby);
  await openChat(rubyPage, ann);
  await expect(getTimeline(rubyPage).getByText(`${ann.displayName} poked you`)).toBeVisible();

  await getButton(rubyPage, 'Share a GIF').click();
  const bytes = await rubyPage
    .getByAltText('Shared image')
    .evaluate(async ({ src }) => [...new Uint8Array(await (await fetch(src)).arrayBuffer())]);
  expect(await sharp(Buffer.from(bytes)).metadata()).toMatchObject({ format: 'gif', loop: 0 });
});
