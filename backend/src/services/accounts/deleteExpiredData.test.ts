import { createFriends, JPEG_BYTES, sendPhoto } from '../../testing/fixtures';
import { getDocuments } from '../../testing/storedData';
import { advanceTime, context } from '../../testing/testContext';
import { sendInvite } from '../invites/sendInvite';
import { uploadMedia } from '../media/uploadMedia';
import { closeReport } from '../moderation/reports';
import { reportUser } from '../safety/reportUser';
import { deleteExpiredData } from './deleteExpiredData';

async function countAfterDays(days, collectionPath) {
  advanceTime({ days });
  await deleteExpiredData(context);
  return (await getDocuments(collectionPath)).length;
}

const reportBob = () => reportUser(context, 'ann', { userId: 'bob', reason: 'spam' });

beforeEach(() => createFriends('ann', 'bob'));

it.each([
  { path: 'mediaFiles', days: 30, arrange: () => uploadMedia(context, 'ann', JPEG_BYTES) },
  { path: 'users/ann/notifications', days: 90, arrange: () => {} },
  { path: 'rateLimits', days: 2, arrange: () => {} },
  {
    path: 'invites',
    days: 30,
    arrange: () => sendInvite(context, 'ann', { channel: 'email', target: 'dan@example.com' }),
  },
  {
    path: 'abuseReports',
    days: 90,
    async arrange() {
      await reportBob();
      await closeReport(context, { id: 'ann_bob_2025-03-10_spam' }, 'dismissed');
    },
  },
])('deletes from $path after $days days', async ({ path, days, arrange }) => {
  await arrange();

  expect([await countAfterDays(days - 1, path), await countAfterDays(1, path)]).toEqual([1, 0]);
});

it.each([
  ['a sent photo', 'mediaFiles', sendPhoto],
  ['an open report', 'abuseReports', reportBob],
])('keeps %s', async (_description, path, arrange) => {
  await arrange();

  expect(await countAfterDays(1000, path)).toBe(1);
});
