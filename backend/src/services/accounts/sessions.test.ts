import { Timestamp } from 'firebase-admin/firestore';
import { createUser, updateUser } from '../../testing/fixtures';
import { getDocument } from '../../testing/storedData';
import { context } from '../../testing/testContext';
import { registerPushToken } from '../notifications/pushTokens';
import { getAccountStatus, syncAccount } from './sessions';

// Auth uses the real clock, which the stopped clock of the tests is behind.
beforeEach(() => createUser('ann', { createdAt: Timestamp.fromMillis(Date.now() + 60_000) }));

describe('syncAccount', () => {
  async function changePassword() {
    await updateUser('ann', { createdAt: context.getTime() });
    await context.auth.updateUser('ann', { password: 'battery staple' });
  }

  it('stores a new address', async () => {
    await context.auth.updateUser('ann', { email: 'new@example.com' });

    await syncAccount(context, 'ann');

    expect(await getDocument('users/ann')).toMatchObject({
      email: 'new@example.com',
      pushToken: 'ann-token',
    });
  });

  it('tells running apps of a new password, and stops the pushes of every phone', async () => {
    await changePassword();

    await syncAccount(context, 'ann');

    expect(await getDocument('users/ann')).toMatchObject({
      sessionsRevokedAt: expect.any(Timestamp),
      pushToken: null,
    });
  });

  it('keeps a phone that registered after the password change', async () => {
    await changePassword();
    await syncAccount(context, 'ann');
    await registerPushToken(context, 'ann', { token: 'new-token', platform: 'ios' });

    await syncAccount(context, 'ann');

    expect(await getDocument('users/ann')).toMatchObject({ pushToken: 'new-token' });
  });
});

it.each([
  ['active', 'is unchanged', async () => undefined],
  ['disabled', 'is disabled', () => context.auth.updateUser('ann', { disabled: true })],
  ['deleted', 'is deleted', () => context.auth.deleteUser('ann')],
  [
    'deleted',
    'is being deleted',
    () => updateUser('ann', { deletionStartedAt: context.getTime() }),
  ],
])('getAccountStatus returns %s if the account %s', async (status, _description, arrange) => {
  await arrange();

  expect(await getAccountStatus(context, null, { userId: 'ann' })).toEqual({ status });
});
