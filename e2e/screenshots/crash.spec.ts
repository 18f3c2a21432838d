import { getHeading } from '../support/controls';
import { DEMO_ACCOUNT } from '../support/demoAccount';
import { test } from '../support/fixtures';
import { saveScreenshotInAllSizes } from '../support/screenshots';

/** Keeps the storage version, so that the app loads the value and then fails to render it. */
function corruptStoredUser() {
  const key = Object.keys(localStorage).find(key => /^poppet\/.+\/user$/.test(key));
  localStorage[key] = JSON.stringify({ ...JSON.parse(localStorage[key]), data: null });
}

test('The crash screen', async ({ openApp }) => {
  const page = await openApp(DEMO_ACCOUNT);
  await page.waitForFunction(() => Object.keys(localStorage).some(key => key.endsWith('/user')));
  await page.addInitScript(corruptStoredUser);
  await page.reload();
  await getHeading(page, 'Poppet tripped over something').waitFor();
  await saveScreenshotInAllSizes(page, 'crash');
});
