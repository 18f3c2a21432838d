import { createFakeServices } from '../testing/fakeServices';
import { flushPromises } from '../testing/flushPromises';
import { observeSignedInUserId } from './observeSignedInUserId';

const STORAGE_KEY = 'poppet/signedInUserId';

async function createFixture(savedUserId?) {
  const services = createFakeServices();
  const { deviceStorage, firebaseClient } = services;
  if (savedUserId) await deviceStorage.setItem(STORAGE_KEY, savedUserId);
  firebaseClient.auth.observeUser.mockReturnValue(jest.fn());
  const userIds = [];
  const onSessionEnded = jest.fn();

  return {
    userIds,
    onSessionEnded,
    deviceStorage,
    start: () =>
      observeSignedInUserId(services, { onUserId: id => userIds.push(id), onSessionEnded }),
    reportAuthUser(user) {
      firebaseClient.auth.observeUser.mock.lastCall[0](user);
      return flushPromises();
    },
  };
}

it('reports the saved id before Auth answers', async () => {
  const { start, userIds } = await createFixture('ann');

  start();
  await flushPromises();

  expect(userIds).toEqual(['ann']);
});

it('does not report the id again when Auth confirms it', async () => {
  const { start, userIds, reportAuthUser } = await createFixture('ann');
  start();
  await flushPromises();

  await reportAuthUser({ userId: 'ann' });

  expect(userIds).toEqual(['ann']);
});

it('ignores the saved id if Auth first reports no user', async () => {
  const { start, userIds, reportAuthUser } = await createFixture('ann');
  start();

  await reportAuthUser(null);

  expect(userIds).toEqual([null]);
});

it('deletes the saved id when Auth reports no user', async () => {
  const { start, reportAuthUser, deviceStorage } = await createFixture('ann');
  start();

  await reportAuthUser(null);

  expect(await deviceStorage.getItem(STORAGE_KEY)).toBeNull();
});

it.each([
  ['ann', [['ann']]],
  [undefined, []],
])(
  'with the saved id %s and no user, reports the ended sessions %j',
  async (savedUserId, expectedCalls) => {
    const { start, reportAuthUser, onSessionEnded } = await createFixture(savedUserId);
    start();

    await reportAuthUser(null);

    expect(onSessionEnded.mock.calls).toEqual(expectedCalls);
  },
);

it('waits for Auth if no id is saved', async () => {
  const { start, userIds, reportAuthUser } = await createFixture();
  start();
  await flushPromises();

  await reportAuthUser({ userId: 'ann' });

  expect(userIds).toEqual(['ann']);
});

it('saves the id that Auth reports', async () => {
  const { start, reportAuthUser, deviceStorage } = await createFixture();
  start();

  await reportAuthUser({ userId: 'ann' });

  expect(await deviceStorage.getItem(STORAGE_KEY)).toBe('ann');
});
