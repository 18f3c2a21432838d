import { createFriends, sendEvent, setQuotaUsage } from '../../testing/fixtures';
import { getDocuments } from '../../testing/storedData';
import { context, getSentEmails } from '../../testing/testContext';
import { deleteEvent } from '../conversations/deleteEvent';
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
