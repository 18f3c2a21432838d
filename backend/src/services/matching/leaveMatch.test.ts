import { createFriends, createMatch } from '../../testing/fixtures';
import { getDocument, getDocuments } from '../../testing/storedData';
import { context } from '../../testing/testContext';
import { leaveMatch } from './leaveMatch';
import { joinMatchQueue } from './matchQueue';

const leaveChat = userId => leaveMatch(context, userId, { conversationId: 'ann_bob' });

it('makes the chat read-only', async () => {
  await createMatch('ann', 'bob');

  await leaveChat('ann');

  expect(await getDocument('conversations/ann_bob')).toMatchObject({
    status: 'read_only',
    closedReason: 'match_left',
  });
});

it('prevents another match of the pair', async () => {
  await createMatch('ann', 'bob');
  await leaveChat('ann');

  await joinMatchQueue(context, 'ann', { requestId: 'request-2' });
  await joinMatchQueue(context, 'bob', { requestId: 'request-2' });

  expect(await getDocuments('matchQueue')).toMatchObject([
    { status: 'waiting' },
    { status: 'waiting' },
  ]);
});

it('refuses a user who is not a member', async () => {
  await createMatch('ann', 'bob');

  await expect(leaveChat('cat')).rejects.toMatchObject({ code: 'conversation_not_found' });
});

it('refuses a chat between friends', async () => {
  await createFriends('ann', 'bob');

  await expect(leaveChat('ann')).rejects.toMatchObject({ code: 'conversation_not_found' });
});
