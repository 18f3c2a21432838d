import { createAccount } from '../support/accounts';
import { adminAuth, callEndpoint } from '../support/emulators';
import { test } from '../support/fixtures';
import { saveScreenshot, saveScreenshotInAllSizes } from '../support/screenshots';

test('Welcome after a session has ended', async ({ openApp }) => {
  const account = await createAccount('Mika');
  const page = await openApp(account);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByText('Show message text').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'settings-notifications');

  const password = 'battery staple';
  await adminAuth.updateUser(account.userId, { password });
  await callEndpoint({ ...account, password }, 'syncAccount');
  await page.getByText('You were signed out').waitFor();
  await saveScreenshotInAllSizes(page, 'welcome-signed-out');
});
