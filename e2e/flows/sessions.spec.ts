import { createAccount, getUserRef } from '../support/accounts';
import { getButton, getField } from '../support/controls';
import { callEndpoint, getAuthEmails } from '../support/emulators';
import { expect, test } from '../support/fixtures';
import { openSetting } from '../support/people';

function getStoredKeys(page) {
  return page.evaluate(() => Object.keys(localStorage).filter(key => key.startsWith('poppet/')));
}

test('a new password signs the other running phone out', async ({ openApp }) => {
  const account = await createAccount('Ann');
  const [page, otherPage] = await Promise.all([openApp(account), openApp(account)]);

  await openSetting(page, 'Password');
  await getField(page, 'Current password').fill(account.password);
  await getField(page, 'New password').fill('battery staple');
  await getButton(page, 'Change password').click();

  await expect(otherPage.getByText('Your password or e-mail changed')).toBeVisible();
  await expect(getButton(page, 'Sign out')).toBeVisible();
});

test('an account that was deleted while the app was closed leaves nothing', async ({ openApp }) => {
  const account = await createAccount('Ann');
  const page = await openApp(account);
  await expect.poll(() => getStoredKeys(page)).toContain(`poppet/${account.userId}/user`);
  await page.goto('/fonts.css');
  await callEndpoint(account, 'deleteAccount');

  await page.goto('/');

  await expect(page.getByText('This account was deleted')).toBeVisible();
  expect(await getStoredKeys(page)).toEqual([]);
});

test('a changed address applies on the return to the app', async ({ openApp }) => {
  const account = await createAccount('Ann');
  const newEmail = `new-${account.email}`;
  const page = await openApp(account);
  await openSetting(page, 'E-mail');
  await getField(page, 'New e-mail').fill(newEmail);
  await getField(page, 'Password').fill(account.password);
  await getButton(page, 'Change e-mail').click();
  await getButton(page, 'Done').click();

  await getButton(page, 'Home indicator').click();
  await fetch((await getAuthEmails(account.email)).at(-1).oobLink);
  await getButton(page, 'Unlock phone').click();

  await expect(page.getByText(newEmail)).toBeVisible();
  await expect.poll(async () => (await getUserRef(account).get()).get('email')).toBe(newEmail);
});
