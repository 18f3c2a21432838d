import { createUser } from '../../testing/fixtures';
import { getDocuments } from '../../testing/storedData';
import { context } from '../../testing/testContext';
import { registerPushToken, unregisterPushToken } from './pushTokens';

async function getPushTokens() {
  return (await getDocuments('users')).map(user => user.pushToken);
}

beforeEach(() => Promise.all([createUser('ann'), createUser('bob')]));

it('takes a registered token from its previous account', async () => {
  await registerPushToken(context, 'bob', { token: 'ann-token', platform: 'ios' });

  expect(await getPushTokens()).toEqual([null, 'ann-token']);
});

it('leaves at most one owner after simultaneous registrations', async () => {
  const request = { token: 'shared-token', platform: 'ios' };

  await Promise.all(['ann', 'bob'].map(userId => registerPushToken(context, userId, request)));

  expect(await getPushTokens()).not.toEqual(['shared-token', 'shared-token']);
});

it('unregisters the current token', async () => {
  await unregisterPushToken(context, 'ann', { token: 'ann-token' });

  expect(await getPushTokens()).toEqual([null, 'bob-token']);
});

it('ignores a request to unregister any other token', async () => {
  await unregisterPushToken(context, 'ann', { token: 'bob-token' });

  expect(await getPushTokens()).toEqual(['ann-token', 'bob-token']);
});
