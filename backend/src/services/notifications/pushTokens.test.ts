import { getPushDevices } from '@poppet/core';
import { createUser, updateUser } from '../../testing/fixtures';
import { getDocument, getDocuments } from '../../testing/storedData';
import { context } from '../../testing/testContext';
import { claimDailyReward } from '../coins/claimDailyReward';
import { registerPushToken, unregisterPushToken } from './pushTokens';

function registerToken(userId, token, platform = 'ios') {
  return registerPushToken(context, userId, { token, platform });
}

async function getPushTokens() {
  return (await getDocuments('users')).map(user => user.pushToken);
}

async function getDeviceTokens(userId) {
  return getPushDevices(await getDocument(`users/${userId}`)).map(({ token }) => token);
}

// The tokens of these users have no owner document.
beforeEach(() => Promise.all([createUser('ann'), createUser('bob')]));

describe('registerPushToken', () => {
  it('takes a token from the account that registered it', async () => {
    await registerToken('ann', 'shared-token');

    await registerToken('bob', 'shared-token');

    expect(await getPushTokens()).toEqual(['ann-token', 'shared-token']);
  });

  it('takes a token that has no owner document', async () => {
    await registerToken('bob', 'ann-token');

    expect(await getPushTokens()).toEqual([null, 'ann-token']);
  });

  it('takes a token that the caller and another account both hold', async () => {
    await updateUser('bob', { pushToken: 'ann-token' });

    await registerToken('bob', 'ann-token');

    expect(await getPushTokens()).toEqual([null, 'ann-token']);
  });

  it('leaves exactly one account with the token after concurrent registrations', async () => {
    await Promise.all([createUser('cat'), createUser('dan')]);

    await Promise.all(['ann', 'bob', 'cat', 'dan'].map(id => registerToken(id, 'shared-token')));

    expect((await getPushTokens()).filter(token => token === 'shared-token')).toHaveLength(1);
  });

  it('succeeds while the daily reward is claimed', async () => {
    await Promise.all([
      claimDailyReward(context, 'ann', { timeZone: 'Pacific/Kiritimati' }),
      registerToken('ann', 'new-token'),
    ]);

    expect(await getPushTokens()).toEqual(['new-token', 'bob-token']);
  });

  it('stores a changed platform', async () => {
    await registerToken('ann', 'ann-token', 'ios');

    await registerToken('ann', 'ann-token', 'android');

    expect(await getDocuments('users')).toMatchObject([{ pushPlatform: 'android' }, {}]);
  });

  it("takes a token that is another account's second phone", async () => {
    await registerToken('ann', 'new-token');

    await registerToken('bob', 'ann-token');

    expect(await getDeviceTokens('ann')).toEqual(['new-token']);
  });

  it('keeps the 10 newest phones, and their owner documents', async () => {
    for (let index = 1; index <= 11; index += 1) await registerToken('ann', `token-${index}`);

    expect((await getDeviceTokens('ann')).at(-1)).toBe('token-2');
    expect(await getDocuments('pushTokenOwners')).toHaveLength(10);
  });
});

describe('unregisterPushToken', () => {
  it('clears the current token', async () => {
    await unregisterPushToken(context, 'ann', { token: 'ann-token' });

    expect(await getPushTokens()).toEqual([null, 'bob-token']);
  });

  it.each([
    ['ann-token', 'new-token'],
    ['new-token', 'ann-token'],
  ])('removes %s and keeps the phone %s', async (token, remainingToken) => {
    await registerToken('ann', 'new-token');

    await unregisterPushToken(context, 'ann', { token });

    expect(await getDeviceTokens('ann')).toEqual([remainingToken]);
  });

  it('ignores any other token', async () => {
    await unregisterPushToken(context, 'ann', { token: 'bob-token' });

    expect(await getPushTokens()).toEqual(['ann-token', 'bob-token']);
  });

  it.each([
    { userId: 'ann', expectedOwners: [] },
    { userId: 'bob', expectedOwners: [{ userId: 'ann' }] },
  ])(
    "leaves $expectedOwners.length owner documents when $userId unregisters Ann's token",
    async ({ userId, expectedOwners }) => {
      await registerToken('ann', 'ann-token');

      await unregisterPushToken(context, userId, { token: 'ann-token' });

      expect(await getDocuments('pushTokenOwners')).toEqual(expectedOwners);
    },
  );
});
