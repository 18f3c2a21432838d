import {
  createFriends,
  sendEvent,
  setQuotaUsage,
  createMatch,
  deleteUser,
  JPEG_BYTES,
  sendPhoto,
} from '../../testing/fixtures';
import { getDocuments, getReadableText } from '../../testing/storedData';
import { context, getSentEmails, advanceTime } from '../../testing/testContext';
import { deleteExpiredData } from '../accounts/deleteExpiredData';
import { deleteEvent } from '../conversations/deleteEvent';
import { editEvent } from '../conversations/editEvent';
import { findMediaFile } from '../media/mediaFiles';
import { blockUser } from './blocks';
import { reportUser } from './reportUser';

const reportBob = () => reportUser(context, 'ann', { userId: 'bob', reason: 'harassment' });

beforeEach(() => createFriends('ann', 'bob'));

it('keeps a copy of an event that is unsent afterward', async () => {
  await sendEvent({ senderId: 'bob', body: 'something rude' });

  await reportBob();
  await deleteEvent(context, 'bob', { conversationId: 'ann_bob', clientId: 'event-1' });

  expect(await getDocuments('abuseReports')).toMatchObject([
    { reporterId: 'ann', reportedId: 'bob', latestEvents: [{ body: 'something rude' }] },
  ]);
});

it('e-mails support once when the call is repeated', async () => {
  await reportBob();

  await reportBob();

  expect(getSentEmails()).toMatchObject([
    {
      to: 'support@poppet.test',
      text: expect.stringContaining('abuseReports/ann_bob_2025-03-10_harassment'),
    },
  ]);
});

it('stores the report when the e-mail fails', async () => {
  context.mailer.sendEmail.mockRejectedValue(new Error('connection refused'));

  await reportBob();

  expect(await getDocuments('abuseReports')).toHaveLength(1);
});

it('blocks the user even when the daily limit is reached', async () => {
  await setQuotaUsage('ann', 'reports', 20);

  await expect(reportBob()).rejects.toMatchObject({ code: 'report_limit_reached' });
  expect(await getDocuments('userBlocks')).toMatchObject([{ blockerId: 'ann', blockedId: 'bob' }]);
});

it('keeps the file of a photo that is unsent afterward, for the operator alone', async () => {
  const mediaId = await sendPhoto({ senderId: 'bob' });

  await reportBob();
  await deleteEvent(context, 'bob', { conversationId: 'ann_bob', clientId: 'event-1' });

  expect(await findMediaFile(context.database, mediaId)).toBeNull();
  expect(await findMediaFile(context.database, mediaId, { includeRemoved: true })).toMatchObject({
    bytes: JPEG_BYTES,
  });
});

it.each([
  ['is blocked', () => blockUser(context, 'ann', { userId: 'bob' })],
  ['has deleted their account', () => deleteUser('bob')],
])('reports a user who %s', async (_description, arrange) => {
  await sendEvent({ senderId: 'bob', body: 'something rude' });
  await arrange();

  await reportBob();

  expect(await getDocuments('abuseReports')).toMatchObject([
    { latestEvents: [{ body: 'something rude' }] },
  ]);
});

it('refuses an unknown user', async () => {
  const result = reportUser(context, 'ann', { userId: 'nobody', reason: 'spam' });

  await expect(result).rejects.toMatchObject({ code: 'user_not_found' });
});

it('retains nothing that a friend unsends', async () => {
  await sendPhoto({ senderId: 'bob' });

  await deleteEvent(context, 'bob', { conversationId: 'ann_bob', clientId: 'event-1' });

  expect([
    ...(await getDocuments('retainedEvents')),
    ...(await getDocuments('mediaFiles')),
  ]).toEqual([]);
});

describe('in a match chat', () => {
  const EVENT = { conversationId: 'cat_dan', clientId: 'event-1', senderId: 'dan' };
  const reportDan = () => reportUser(context, 'cat', { userId: 'dan', reason: 'harassment' });

  beforeEach(() => createMatch('cat', 'dan'));

  it.each([
    ['unsent', () => deleteEvent(context, 'dan', EVENT)],
    ['edited', () => editEvent(context, 'dan', { ...EVENT, body: 'something kind' })],
    ['erased with the account', () => deleteUser('dan', { erasesSentContent: true })],
  ])(
    'includes text that was %s, which the reporter can no longer read',
    async (_description, removeText) => {
      await sendEvent({ ...EVENT, body: 'something rude' });
      await removeText();
      advanceTime({ days: 13 });

      await reportDan();

      expect(await getDocuments('abuseReports')).toMatchObject([
        { removedEvents: [{ body: 'something rude' }] },
      ]);
      expect(await getReadableText('cat')).not.toContain('rude');
    },
  );

  it.each([
    { isReported: false, fileCount: 0 },
    { isReported: true, fileCount: 1 },
  ])(
    'has $fileCount unsent files after 14 days if isReported is $isReported',
    async ({ isReported, fileCount }) => {
      await sendPhoto(EVENT);
      await deleteEvent(context, 'dan', EVENT);
      if (isReported) await reportDan();
      advanceTime({ days: 14 });

      await deleteExpiredData(context);

      expect(await getDocuments('retainedEvents')).toEqual([]);
      expect(await getDocuments('mediaFiles')).toHaveLength(fileCount);
    },
  );
});
