import { createUser } from '../../testing/fixtures';
import { getDocument, getDocuments } from '../../testing/storedData';
import { advanceTime, context, getSentEmails } from '../../testing/testContext';
import { sendInvite } from './sendInvite';

function inviteByEmail(target = 'dan@example.com') {
  return sendInvite(context, 'ann', { channel: 'email', target });
}

beforeEach(() => createUser('ann'));

it("e-mails the normalized address with the inviter's name", async () => {
  await inviteByEmail(' Dan@Example.COM ');

  expect(getSentEmails()).toMatchObject([
    { to: 'dan@example.com', subject: 'Ann invited you to Poppet' },
  ]);
});

it('records a Facebook invite and sends no e-mail', async () => {
  await sendInvite(context, 'ann', { channel: 'facebook', target: 'dan@example.com' });

  expect(await getDocuments('invites')).toMatchObject([{ channel: 'facebook', target: '' }]);
  expect(getSentEmails()).toEqual([]);
});

it.each([
  ['dan', 'invalid_email'],
  ['dan@example.com, eve@example.com', 'invalid_email'],
  ['dan@example.com\r\nBcc: eve@example.com', 'invalid_email'],
  ['ANN@example.com', 'self_target'],
])('refuses %j with %s', async (target, code) => {
  await expect(inviteByEmail(target)).rejects.toMatchObject({ code });
});

it('refuses the same address on day 6', async () => {
  await inviteByEmail();
  advanceTime({ days: 6 });

  await expect(inviteByEmail('DAN@example.com')).rejects.toMatchObject({ code: 'invite_cooldown' });
});

it('e-mails the same address again on day 7', async () => {
  await inviteByEmail();
  advanceTime({ days: 7 });

  await inviteByEmail();

  expect(getSentEmails()).toHaveLength(2);
});

it('counts a failed e-mail toward neither the cooldown nor the daily limit', async () => {
  context.mailer.sendEmail.mockRejectedValue(new Error('connection refused'));

  await expect(inviteByEmail()).rejects.toMatchObject({ code: 'invite_delivery_failed' });
  expect(await getDocuments('invites')).toEqual([]);
  expect(await getDocument('rateLimits/ann_inviteEmails')).toMatchObject({ usedCount: 0 });
});

it('keeps the earlier invite when a second e-mail fails', async () => {
  await inviteByEmail();
  const invites = await getDocuments('invites');
  advanceTime({ days: 7 });
  context.mailer.sendEmail.mockRejectedValue(new Error('connection refused'));

  await expect(inviteByEmail()).rejects.toMatchObject({ code: 'invite_delivery_failed' });
  expect(await getDocuments('invites')).toEqual(invites);
});
