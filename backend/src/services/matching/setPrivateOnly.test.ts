import { createFriends, createMatch, createUser } from '../../testing/fixtures';
import { getDocument, getDocuments } from '../../testing/storedData';
import { advanceTime, context, START_TIME_MS } from '../../testing/testContext';
import { joinMatchQueue } from './matchQueue';
import { setPrivateOnly } from './setPrivateOnly';

const setAnnPrivate = privateOnly => setPrivateOnly(context, 'ann', { privateOnly });

it('keeps the time of the first age confirmation', async () => {
  await createUser('ann');
  await setAnnPrivate(false);
  advanceTime({ days: 1 });
  await setAnnPrivate(true);

  await setAnnPrivate(false);

  expect((await getDocument('users/ann')).adultConfirmedAt.toMillis()).toBe(START_TIME_MS);
});

it('removes the user from the queue', async () => {
  await createUser('ann', { privateOnly: false });
  await joinMatchQueue(context, 'ann', { requestId: 'request-1' });

  await setAnnPrivate(true);

  expect(await getDocuments('matchQueue')).toEqual([]);
});

it('makes a match chat read-only', async () => {
  await createMatch('ann', 'bob');

  await setAnnPrivate(true);

  expect(await getDocument('conversations/ann_bob')).toMatchObject({
    status: 'read_only',
    closedReason: 'private_mode',
  });
});

it('keeps a chat between friends open', async () => {
  await createFriends('ann', 'bob');

  await setAnnPrivate(true);

  expect(await getDocument('conversations/ann_bob')).toMatchObject({ status: 'active' });
});

it('lets a later match reopen the chat', async () => {
  await createMatch('ann', 'bob');
  await setAnnPrivate(true);
  await setAnnPrivate(false);

  await joinMatchQueue(context, 'ann', { requestId: 'request-2' });
  await joinMatchQueue(context, 'bob', { requestId: 'request-2' });

  expect(await getDocument('conversations/ann_bob')).toMatchObject({
    status: 'active',
    closedReason: null,
  });
});
