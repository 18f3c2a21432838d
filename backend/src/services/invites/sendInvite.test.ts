import express from 'express';
import { createServer } from 'node:http';
import { createWebFunction } from '../../handlers/webFunction';
import { createUser, deleteUser } from '../../testing/fixtures';
import { closeServer, listenOnLoopback } from '../../testing/loopbackServer';
import { getDocument, getDocuments } from '../../testing/storedData';
import { advanceTime, context, getSentEmails, getSentPushes } from '../../testing/testContext';
import { RecipientRejectedError } from '../context';
import { blockUser } from '../safety/blocks';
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

  await expect(inviteByEmail()).rejects.toMatchObject({ code: 'mail_unavailable' });
  expect(await getDocuments('invites')).toEqual([]);
  expect(await getDocument('rateLimits/ann_inviteEmails')).toMatchObject({ usedCount: 0 });
});

it('keeps the earlier invite when a second e-mail fails', async () => {
  await inviteByEmail();
  const invites = await getDocuments('invites');
  advanceTime({ days: 7 });
  context.mailer.sendEmail.mockRejectedValue(new Error('connection refused'));

  await expect(inviteByEmail()).rejects.toMatchObject({ code: 'mail_unavailable' });
  expect(await getDocuments('invites')).toEqual(invites);
});

it('blames the address only when the mail server refuses it', async () => {
  context.mailer.sendEmail.mockRejectedValue(new RecipientRejectedError('no such mailbox'));

  await expect(inviteByEmail()).rejects.toMatchObject({ code: 'invite_delivery_failed' });
});

it('e-mails a mailbox 3 times in 30 days, even if each inviter is deleted', async () => {
  for (const userId of ['bob', 'cat', 'eve']) {
    await createUser(userId);
    await sendInvite(context, userId, { channel: 'email', target: `dan+${userId}@example.com` });
    await deleteUser(userId);
  }

  expect(await inviteByEmail()).toEqual({ status: 'not_sent' });
  advanceTime({ days: 30 });
  expect(await inviteByEmail()).toEqual({ status: 'sent' });
});

describe("for a member's address", () => {
  beforeEach(() => createUser('dan'));

  it('sends a friend request instead of an e-mail', async () => {
    expect(await inviteByEmail()).toEqual({ status: 'pending' });
    expect(getSentEmails()).toEqual([]);
  });

  it('reaches a member who blocked the inviter in no way', async () => {
    await blockUser(context, 'dan', { userId: 'ann' });

    await inviteByEmail();
    await inviteByEmail('dan+alias@example.com');

    expect([...getSentEmails(), ...getSentPushes()]).toEqual([]);
  });

  it('reveals no account with an unverified address', async () => {
    await context.auth.updateUser('dan', { emailVerified: false });

    expect(await inviteByEmail()).toEqual({ status: 'not_sent' });
    expect([...getSentEmails(), ...(await getDocuments('friendships'))]).toEqual([]);
  });
});

describe('the opt-out link', () => {
  const server = createServer(express().use('/web', createWebFunction(() => context).web));
  let host;
  let linkUrl;

  beforeAll(async () => {
    host = await listenOnLoopback(server);
  });
  afterAll(() => closeServer(server));
  beforeEach(async () => {
    await inviteByEmail();
    const [{ text }] = getSentEmails();
    linkUrl = `http://${host}${new URL(text.split(' ').at(-1)).pathname}`;
    advanceTime({ days: 60 });
  });

  it('stops later invites when its button is pressed', async () => {
    const response = await fetch(linkUrl, { method: 'POST' });

    expect(await response.text()).toContain('No more invites');
    expect(await inviteByEmail()).toEqual({ status: 'not_sent' });
  });

  it('only asks when it is opened', async () => {
    const response = await fetch(linkUrl);

    expect(await response.text()).toContain('<form method="post">');
    expect(await inviteByEmail()).toEqual({ status: 'sent' });
  });

  it('responds with 404 for an unknown token', async () => {
    const response = await fetch(`http://${host}/web/stop-invites/${'0'.repeat(32)}`, {
      method: 'POST',
    });

    expect(response.status).toBe(404);
  });
});
