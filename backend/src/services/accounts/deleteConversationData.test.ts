import {
  createFriends,
  createUser,
  deleteUser,
  sendEvent,
  sendPhoto,
  storeEvent,
  updateUser,
} from '../../testing/fixtures';
import {
  getAllDocuments,
  getDocument,
  getDocuments,
  getReadableText,
} from '../../testing/storedData';
import { advanceTime, context } from '../../testing/testContext';
import { purchaseItem } from '../coins/purchaseItem';
import { processEvent } from '../conversations/processEvent';
import { sendGift } from '../gifts/gifts';
import { blockUser } from '../safety/blocks';
import { resumeAccountDeletions } from './deleteAccount';

const ERASE = { erasesSentContent: true };
const blockAnn = () => blockUser(context, 'bob', { userId: 'ann' });

beforeEach(async () => {
  await createFriends('ann', 'bob');
  await sendEvent({ clientId: 'text-of-bob', senderId: 'bob', body: 'from Bob' });
  await sendPhoto({ clientId: 'photo', body: 'secret caption' });
  await sendEvent({ clientId: 'text', body: 'secret text' });
});

it('keeps what the user sent by default', async () => {
  await deleteUser('ann');

  expect(await getDocument('conversations/ann_bob/events/text')).toMatchObject({
    body: 'secret text',
  });
  expect(await getDocuments('mediaFiles')).toHaveLength(1);
});

it("erases the user's text and files on request, and keeps the partner's", async () => {
  await deleteUser('ann', ERASE);

  expect(JSON.stringify(await getAllDocuments())).not.toMatch(/secret|mediaFiles/);
  expect(await getReadableText('bob')).toContain('from Bob');
});

it('erases the text of an event that is not a message, and keeps the event', async () => {
  await storeEvent({
    clientId: 'gift',
    type: 'gift',
    itemId: 'gift_candy',
    giftTo: 'bob',
    body: 'secret',
  });

  await deleteUser('ann', ERASE);

  const event = await getDocument('conversations/ann_bob/events/gift');
  expect([event.itemId, event.body, event.deletedAt]).toEqual(['gift_candy', null, undefined]);
});

it('erases more events than one page holds', async () => {
  await Promise.all(
    Array.from({ length: 260 }, (_, index) =>
      storeEvent({ clientId: `bulk-${index}`, body: 'secret' }),
    ),
  );

  await deleteUser('ann', ERASE);

  expect(JSON.stringify(await getDocuments('conversations/ann_bob/events'))).not.toContain(
    'secret',
  );
});

it('erases when the schedule completes the deletion', async () => {
  await updateUser('ann', { ...ERASE, deletionStartedAt: context.getTime() });
  advanceTime({ hours: 1 });

  await resumeAccountDeletions(context);

  expect(await getReadableText('bob')).not.toContain('secret');
});

it('leaves nothing when both members are deleted', async () => {
  await deleteUser('ann');

  await deleteUser('bob');

  expect(await getAllDocuments()).toEqual({});
});

it('leaves no conversation or file when both members are deleted concurrently', async () => {
  await Promise.all([deleteUser('ann', ERASE), deleteUser('bob')]);

  expect(Object.keys(await getAllDocuments())).toEqual([]);
});

it("keeps the partner's block, without a name, so that the chat stays hidden", async () => {
  await blockAnn();

  await deleteUser('ann');

  expect(await getDocuments('userBlocks')).toMatchObject([
    { blockerId: 'bob', blockedProfile: { displayName: 'Deleted user', avatar: null } },
  ]);
});

it("removes the user's id from the document of a stranger who blocked them", async () => {
  await createUser('cat');
  await blockUser(context, 'cat', { userId: 'ann' });

  await deleteUser('ann');

  expect(await getDocument('users/cat')).toMatchObject({ blockedUserIds: [] });
});

it.each([0, 1, 2])(
  'leaves no name when a block, a deletion and a gift race, starting with number %i',
  async startIndex => {
    await purchaseItem(context, 'ann', { itemId: 'gift_candy', requestId: 'request-1' });
    const gift = {
      conversationId: 'ann_bob',
      clientId: 'gift',
      itemId: 'gift_candy',
      giftTo: 'bob',
    };
    const operations = [
      blockAnn,
      () => deleteUser('ann', ERASE),
      () => sendGift(context, 'ann', gift),
    ];

    await Promise.allSettled(
      [...operations.slice(startIndex), ...operations.slice(0, startIndex)].map(run => run()),
    );

    expect(JSON.stringify(await getAllDocuments())).not.toMatch(
      /"Ann"|secret|users\/ann|ownership\/ann/,
    );
    expect(await getDocuments('userBlocks')).toHaveLength(1);
  },
);

it('leaves no text when the trigger of a message races a block and a deletion', async () => {
  const event = await storeEvent({ clientId: 'late', body: 'secret' });

  await Promise.all([deleteUser('ann', ERASE), processEvent(context, event), blockAnn()]);

  expect(JSON.stringify(await getAllDocuments())).not.toMatch(/"Ann"|secret/);
});
