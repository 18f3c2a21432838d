import { getButton, getHeading } from '../support/controls';
import { DEMO_ACCOUNT } from '../support/demoAccount';
import { test } from '../support/fixtures';
import { saveScreenshot, saveScreenshotInAllSizes } from '../support/screenshots';

/** The session refuses to start if storage cannot read the drafts. */
function breakStorage() {
  const { getItem } = Storage.prototype;
  const userKey = Object.keys(localStorage).find(key => key.endsWith('/user'));
  localStorage[userKey.replace(/user$/, 'drafts')] = '';
  Storage.prototype.getItem = function (key) {
    if (key.endsWith('/drafts')) throw new Error('database is locked');
    return getItem.call(this, key);
  };
}

test('The crash screen', async ({ openApp }) => {
  const page = await openApp(DEMO_ACCOUNT);
  await page.waitForFunction(() => Object.keys(localStorage).some(key => key.endsWith('/user')));
  await page.addInitScript(breakStorage);
  await page.reload();
  await getButton(page, 'Sign out').waitFor();
  await saveScreenshotInAllSizes(page, 'crash');

  await getButton(page, 'Sign out').click();
  await getHeading(page, 'Sign out and start fresh?').waitFor();
  await saveScreenshot(page, 'crash-sign-out');
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Create account').waitFor();
});
