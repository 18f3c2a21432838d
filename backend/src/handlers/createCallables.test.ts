import { DEFAULT_AVATAR } from '@poppet/core';
import { getHashedId } from '../database/hashedId';
import { createAuthUser, createUser, setQuotaUsage } from '../testing/fixtures';
import { getDocument, getDocuments } from '../testing/storedData';
import { advanceTime, context, START_TIME_MS } from '../testing/testContext';
import { createCallables } from './createCallables';

const callables = createCallables(() => context);
const ENDPOINT_NAMES = Object.keys(callables);
const ANN = { uid: 'ann', token: { auth_time: START_TIME_MS / 1000 } };

const callAsAnn = (name, data) =>
  callables[name].run({ auth: ANN, data, rawRequest: { headers: {} } });
const callSignedOut = (name, data, headers = {}) =>
  callables[name].run({ data, rawRequest: { headers } });

it('lets a signed-out client call only the public endpoints', async () => {
  const results = await Promise.allSettled(
    ENDPOINT_NAMES.map(name => callSignedOut(name, { displayName: 'Ann' })),
  );

  const publicNames = ENDPOINT_NAMES.filter(
    (_name, index) => results[index].reason?.details.code !== 'unauthenticated',
  );
  expect(publicNames.sort()).toEqual([
    'checkDisplayName',
    'getAccountStatus',
    'getInvitePreview',
    'releasePushToken',
    'reportError',
  ]);
});

it.each([
  ['ann-token', null],
  ['other-token', 'ann-token'],
])('after a signed-out release of %s, the push token is %s', async (token, expectedToken) => {
  await createUser('ann');

  await callSignedOut('releasePushToken', { userId: 'ann', token });

  expect(await getDocument('users/ann')).toMatchObject({ pushToken: expectedToken });
});

it('refuses a request that is not an object at every endpoint', async () => {
  const results = await Promise.allSettled(ENDPOINT_NAMES.map(name => callAsAnn(name, 'text')));

  expect(new Set(results.map(result => result.reason?.details.code))).toEqual(
    new Set(['invalid_request']),
  );
});

it.each([
  ['blockUser', 'userId', { userId: 'bob/notifications/1' }],
  ['blockUser', 'userId', { userId: 'bob_cat' }],
  ['leaveMatch', 'conversationId', { conversationId: 'ann_bob/events/1' }],
  ['deleteEvent', 'clientId', { conversationId: 'ann_bob', clientId: '__reserved__' }],
  ['purchase', 'requestId', { itemId: 'gift_candy' }],
  ['purchase', 'requestId', { itemId: 'gift_candy', requestId: 'a'.repeat(65) }],
  ['dailyLogin', 'timeZone', { timeZone: 'Mars/Olympus' }],
  ['setPrivateOnly', 'privateOnly', { privateOnly: 'false' }],
  ['registerPushToken', 'platform', { token: 'token-1', platform: 'web' }],
  ['registerPushToken', 'token', { token: '', platform: 'ios' }],
  ['reportUser', 'reason', { userId: 'bob', reason: 'boring' }],
  ['sendInvite', 'channel', { channel: 'fax', target: '' }],
  ['searchUsers', 'searchText', { searchText: 'a'.repeat(255) }],
  [
    'saveAvatar',
    'avatar.colors.hair',
    { avatar: { ...DEFAULT_AVATAR, colors: { ...DEFAULT_AVATAR.colors, hair: '#FF0000' } } },
  ],
  [
    'saveAvatar',
    'avatar.slots.top',
    { avatar: { ...DEFAULT_AVATAR, slots: { ...DEFAULT_AVATAR.slots, top: null } } },
  ],
])('%s names the malformed field %s', async (name, fieldPath, data) => {
  await expect(callAsAnn(name, data)).rejects.toMatchObject({
    code: 'invalid-argument',
    details: { code: 'invalid_request' },
    message: expect.stringContaining(fieldPath),
  });
});

it('accepts null for an omitted inviterName', async () => {
  await createAuthUser('ann');

  const response = await callAsAnn('createProfile', {
    displayName: 'Ann',
    timeZone: 'Asia/Calcutta',
    inviterName: null,
  });

  expect(response).toBeNull();
});

it('stores no field that the schema does not declare', async () => {
  await createUser('ann');

  await callAsAnn('saveAvatar', { avatar: { ...DEFAULT_AVATAR, extra: 'value' } });

  expect((await getDocument('users/ann')).avatar).not.toHaveProperty('extra');
});

it('takes the sign-in time for deleteAccount from the ID token', async () => {
  await createUser('ann');
  advanceTime({ minutes: 4 });

  await callAsAnn('deleteAccount', {});

  expect(await getDocuments('users')).toEqual([]);
});

it('puts the code of a service error in details', async () => {
  await expect(callAsAnn('setMood', { itemId: null })).rejects.toMatchObject({
    code: 'failed-precondition',
    details: { code: 'profile_missing' },
  });
});

it('logs an unexpected error and hides its message', async () => {
  const error = new Error('secret detail');
  jest.spyOn(context.auth, 'getUsers').mockRejectedValue(error);

  const result = callAsAnn('createProfile', { displayName: 'Ann', timeZone: 'UTC' });

  await expect(result).rejects.toMatchObject({
    message: 'internal error',
    details: { code: 'unknown' },
  });
  expect(context.logError).toHaveBeenCalledWith('unexpected error', error);
});

it('limits signed-out name checks by the last forwarded address', async () => {
  const checkName = forwardedFor =>
    callSignedOut('checkDisplayName', { displayName: 'Ann' }, { 'x-forwarded-for': forwardedFor });
  await setQuotaUsage(getHashedId('203.0.113.1'), 'nameChecks', 2000);

  await expect(checkName('203.0.113.2, 203.0.113.1')).rejects.toMatchObject({
    details: { code: 'name_check_limit_reached' },
  });
  expect(await checkName('203.0.113.2')).toEqual({ isAvailable: true });
});

it('tells a signed-out client that an inviter is unknown', async () => {
  const result = callSignedOut('checkDisplayName', { displayName: 'Ann', inviterName: 'Nobody' });

  await expect(result).rejects.toMatchObject({ details: { code: 'inviter_not_found' } });
});
