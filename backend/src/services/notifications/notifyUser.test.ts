import { createUser, updateUser } from '../../testing/fixtures';
import { getDocument, getDocuments } from '../../testing/storedData';
import { context, getSentPushes } from '../../testing/testContext';
import { notifyUser } from './notifyUser';

beforeEach(() => Promise.all([createUser('ann'), createUser('bob')]));

it.each([
  ['actor', 'ann'],
  ['recipient', 'bob'],
])(
  'does nothing if the deletion of the %s started after the caller read them',
  async (_role, userId) => {
    const actor = { ...(await getDocument('users/ann')), id: 'ann' };
    const recipient = { ...(await getDocument('users/bob')), id: 'bob' };
    await updateUser(userId, { deletionStartedAt: context.getTime() });

    await notifyUser(context, { type: 'match', recipient, actor });

    expect(await getDocuments('users/bob/notifications')).toEqual([]);
    expect(getSentPushes()).toEqual([]);
  },
);

it('sends no push to a suspended recipient', async () => {
  await updateUser('bob', { suspension: { reason: 'spam' } });
  const actor = { ...(await getDocument('users/ann')), id: 'ann' };
  const recipient = { ...(await getDocument('users/bob')), id: 'bob' };

  await notifyUser(context, { type: 'friend_accepted', recipient, actor });

  expect(context.pushSender.sendPush).not.toHaveBeenCalled();
});
