import { createFakeEnvironment } from '../testing/fakeEnvironment';
import { flushPromises } from '../testing/flushPromises';
import { observeSignedInUserId } from './observeSignedInUserId';

const SAVED_ANN = { 'poppet/signedInUserId': 'ann' };

function startObserving(storedValues) {
  const { storage, getStoredValues } = createFakeEnvironment({ storedValues });
  const auth = { observeUser: jest.fn() };
  const userIds = [];
  observeSignedInUserId({ auth, storage }, userId => userIds.push(userId));
  return { userIds, getStoredValues, reportAuthUser: auth.observeUser.mock.calls[0][0] };
}

it('reports the saved id before Auth answers', async () => {
  const { userIds } = startObserving(SAVED_ANN);

  await flushPromises();

  expect(userIds).toEqual(['ann']);
});

it('does not report the id again when Auth confirms it', async () => {
  const { userIds, reportAuthUser } = startObserving(SAVED_ANN);
  await flushPromises();

  reportAuthUser({ userId: 'ann' });

  expect(userIds).toEqual(['ann']);
});

it('ignores and deletes the saved id if Auth first reports no user', async () => {
  const { userIds, reportAuthUser, getStoredValues } = startObserving(SAVED_ANN);

  reportAuthUser(null);
  await flushPromises();

  expect(userIds).toEqual([null]);
  expect(getStoredValues()).toEqual({});
});

it('waits for Auth if no id is saved, and saves its answer', async () => {
  const { userIds, reportAuthUser, getStoredValues } = startObserving({});
  await flushPromises();

  reportAuthUser({ userId: 'ann' });

  expect(userIds).toEqual(['ann']);
  expect(getStoredValues()).toEqual(SAVED_ANN);
});
