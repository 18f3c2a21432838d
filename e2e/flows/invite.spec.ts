import { createAccount } from '../support/accounts';
import { getButton, getField, getHeading } from '../support/controls';
import { adminFirestore } from '../support/emulators';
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
