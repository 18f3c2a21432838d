import { createAccount, createFriendship, createIdentity } from '../support/accounts';
import { getButton, getChatRow, getField, getHeading } from '../support/controls';
import { getAuthEmails } from '../support/emulators';
import { expect, test } from '../support/fixtures';
import { getBalanceButton } from '../support/store';

const EMPTY_CHATS_TEXT = 'No chats yet — invite a friend';

async function signUp(page, { displayName, email, password }) {
  await getButton(page, 'Create account').click();
  await getField(page, 'Display name').fill(displayName);
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Create account').click();
}

test('a new user saves an avatar and starts with no chats and 100 coins', async ({ openApp }) => {
  const page = await openApp();

  await signUp(page, createIdentity('Ann'));
  await expect(getHeading(page, 'Which is closest?')).toBeVisible();
  await getButton(page, /long box braids/).click();
  await getButton(page, 'Save').click();

  await expect(page.getByText(EMPTY_CHATS_TEXT)).toBeVisible();
  await getButton(page, /^You got 100 coins/).click();
  await expect(getBalanceButton(page, 100)).toBeVisible();
});

test('sign-up sends a verification e-mail', async ({ openApp }) => {
  const identity = createIdentity('Ann');

  await signUp(await openApp(), identity);

  await expect
    .poll(() => getAuthEmails(identity.email))
    .toMatchObject([{ requestType: 'VERIFY_EMAIL' }]);
});

test('sign-in ignores the case of the e-mail and spaces around it', async ({ openApp }) => {
  const account = await createAccount('Ann');

  const page = await openApp({ ...account, email: ` ${account.email.toUpperCase()} ` });

  await expect(page.getByText(EMPTY_CHATS_TEXT)).toBeVisible();
});

test('the user stays signed in after a restart', async ({ openApp }) => {
  const [ann, theo] = await Promise.all([createAccount('Ann'), createAccount('Theo')]);
  const page = await openApp(ann);

  await page.reload();
  await createFriendship(theo, ann);

  await expect(getChatRow(page, theo)).toBeVisible();
});

test('a forgotten password sends a reset e-mail', async ({ openApp }) => {
  const { email } = await createAccount('Ann');
  const page = await openApp();

  await getButton(page, 'Sign in').click();
  await getButton(page, 'Forgot your password?').click();
  await getField(page, 'E-mail').fill(email);
  await getButton(page, 'Send link').click();

  await expect.poll(() => getAuthEmails(email)).toMatchObject([{ requestType: 'PASSWORD_RESET' }]);
});
