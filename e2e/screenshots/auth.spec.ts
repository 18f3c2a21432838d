import { createAccount, createIdentity } from '../support/accounts';
import { getButton, getField, submitSignIn } from '../support/controls';
import { adminAuth } from '../support/emulators';
import { test } from '../support/fixtures';
import {
  enableAirplaneMode,
  saveScreenshot,
  saveScreenshotInAllSizes,
} from '../support/screenshots';

test('Welcome and sign-up', async ({ openApp }) => {
  const page = await openApp();
  await getButton(page, 'Create account').waitFor();
  await saveScreenshotInAllSizes(page, 'auth-welcome');

  await getButton(page, 'Create account').click();
  await getField(page, 'Display name').fill('Penelope');
  await page.getByText('That name is available').waitFor();
  await saveScreenshotInAllSizes(page, 'auth-sign-up');

  await getField(page, 'E-mail').fill('penelope@');
  await getButton(page, 'Create account').click();
  await saveScreenshot(page, 'auth-sign-up-errors');
});

test('sign-in and password reset', async ({ openApp }) => {
  const page = await openApp();
  await submitSignIn(page, createIdentity('Ruby'));
  await page.getByRole('alert').waitFor();
  await saveScreenshot(page, 'auth-sign-in-error');

  await getButton(page, 'Forgot your password?').click();
  await saveScreenshot(page, 'auth-password-reset');

  await getButton(page, 'Send link').click();
  await page.getByText('Check your inbox').waitFor();
  await saveScreenshot(page, 'auth-password-reset-sent');
});

test('sign-in that is slow or offline', async ({ openApp }) => {
  const page = await openApp();
  const heldSignIn = new Promise(resolve =>
    page.route(/signInWithPassword/, resolve, { times: 1 }),
  );
  await submitSignIn(page, createIdentity('Ruby'));
  await saveScreenshot(page, 'auth-sign-in-busy');

  await (await heldSignIn).abort();
  await page.getByRole('alert').waitFor();
  await saveScreenshotInAllSizes(page, 'auth-sign-in-offline');
});

test('interrupted sign-up', async ({ openApp }) => {
  const identity = createIdentity('Ruby');
  await adminAuth.createUser(identity);
  const page = await openApp(identity);
  await page.getByText('Almost there').waitFor();
  await saveScreenshot(page, 'auth-choose-name');
});

test('loading and failed profile', async ({ openApp }) => {
  const page = await openApp();
  await page.route(/Firestore\/Listen/, route => route.abort());
  await submitSignIn(page, await createAccount('Ruby'));
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await saveScreenshot(page, 'auth-launch');

  await enableAirplaneMode(page);
  await saveScreenshot(page, 'auth-profile-error');
});
