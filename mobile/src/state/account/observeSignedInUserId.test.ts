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

it('ignores the saved id if Auth first reports no user', async () => {
  const { userIds, reportAuthUser } = startObserving(SAVED_ANN);

  reportAuthUser(null);
  await flushPromises();

  expect(userIds).toEqual([null]);
});

it('deletes the saved id when Auth reports no user', () => {
  const { reportAuthUser, getStoredValues } = startObserving(SAVED_ANN);

  reportAuthUser(null);

  expect(getStoredValues()).toEqual({});
});

it('waits for Auth if no id is saved', async () => {
  const { userIds, reportAuthUser } = startObserving({});
  await flushPromises();

  reportAuthUser({ userId: 'ann' });

  expect(userIds).toEqual(['ann']);
});

it('saves the id that Auth reports', () => {
  const { reportAuthUser, getStoredValues } = startObserving({});

  reportAuthUser({ userId: 'ann' });

  expect(getStoredValues()).toEqual(SAVED_ANN);
});
