import { summarizeEvent } from '@poppet/core';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  createFriends,
  createUser,
  deleteUser,
  JPEG_BYTES,
  sendEvent,
  sendPhoto,
} from '../../testing/fixtures';
import { getDocument, getReadableText } from '../../testing/storedData';
import { advanceTime, context } from '../../testing/testContext';
import { resumeAccountDeletions } from '../accounts/deleteAccount';
import { editEvent } from '../conversations/editEvent';
import { resolveDeniedEvent } from '../conversations/eventReceipts';
import { searchUsers } from '../discovery/searchUsers';
import { sendFriendRequest } from '../friendships/sendFriendRequest';
import { sendGift } from '../gifts/gifts';
import { findMediaFile } from '../media/mediaFiles';
import { reportUser } from '../safety/reportUser';
import { runModerationCommand } from './moderationCommands';

const REPORT_ID = 'bob_ann_2025-03-10_spam';
const moderate = (...commandLine) => runModerationCommand(context, commandLine);
let mediaId;

beforeEach(async () => {
  await createFriends('ann', 'bob', 'cat');
  mediaId = await sendPhoto({ clientId: 'photo' });
  await sendEvent({ clientId: 'text', body: 'buy now\u001B[2J' });
  await reportUser(context, 'bob', { userId: 'ann', reason: 'spam' });
});

it('lists an open report', async () => {
  expect(await moderate('list')).toBe(`2025-03-10T12:00:02.000Z  spam  'Ann'  ${REPORT_ID}`);
});

it('shows the messages, with control characters escaped', async () => {
  expect(await moderate('show', REPORT_ID)).toContain("reported  text  text  'buy now\\x1B[2J'");
});

it('saves the files of a report after they are removed', async () => {
  const directory = mkdtempSync(join(tmpdir(), 'poppet-report-'));
  await moderate('remove', REPORT_ID);

  await moderate('show', REPORT_ID, directory);

  expect(readFileSync(join(directory, `${mediaId}.jpg`))).toEqual(JPEG_BYTES);
  rmSync(directory, { recursive: true });
});

it.each([[['dismiss', REPORT_ID]], [['remove', REPORT_ID]], [['suspend', 'ann', 'spam']]])(
  'closes the report with %j',
  async commandLine => {
    await moderate(...commandLine);

    expect(await moderate('list')).toBe('No open reports.');
  },
);

it('removes the reported content from the chat', async () => {
  await moderate('remove', REPORT_ID);

  expect(await getReadableText('bob')).not.toContain('buy now');
  expect(await findMediaFile(context.database, mediaId)).toBeNull();
});

it('does not present a removal as an unsend', async () => {
  await moderate('remove', REPORT_ID);

  const { lastEvent } = await getDocument('conversations/ann_bob');
  expect(summarizeEvent(lastEvent, { userId: 'bob', partnerName: 'Ann' })).toBe(
    'sent a message that our team removed',
  );
});

it('removes only the named event', async () => {
  await moderate('remove', REPORT_ID, 'photo');

  expect(await getReadableText('bob')).toContain('buy now');
});

it.each([
  [['show', 'unknown'], 'report unknown does not exist'],
  [['remove', REPORT_ID, 'unknown'], 'no event unknown'],
  [['suspend', 'unknown', 'spam'], 'user unknown does not exist'],
  [['suspend', 'ann', 'boring'], 'Usage'],
  [['ban', 'ann'], 'Usage'],
])('refuses %j', async (commandLine, message) => {
  await expect(moderate(...commandLine)).rejects.toThrow(message);
});

describe('a suspended user', () => {
  const EVENT_KEY = { conversationId: 'ann_cat', clientId: 'event-1' };
  const SUSPENDED = { code: 'account_disabled' };

  beforeEach(() => moderate('suspend', 'ann', 'spam'));

  it('can read the reason', async () => {
    expect(await getDocument('users/ann')).toMatchObject({ suspension: { reason: 'spam' } });
  });

  it.each([
    ['a denied event', () => resolveDeniedEvent(context, 'ann', EVENT_KEY)],
    ['an edit', () => editEvent(context, 'ann', { ...EVENT_KEY, body: 'hello' })],
    [
      'a gift',
      () => sendGift(context, 'ann', { ...EVENT_KEY, itemId: 'gift_candy', giftTo: 'cat' }),
    ],
    ['a friend request', () => sendFriendRequest(context, 'ann', { userId: 'bob' })],
  ])('is told the cause for %s', async (_description, act) => {
    await expect(act()).rejects.toMatchObject(SUSPENDED);
  });

  it('is not found', async () => {
    expect(await searchUsers(context, 'cat', { searchText: 'ann' })).toEqual({ users: [] });
  });

  it('cannot start again with the same address', async () => {
    await deleteUser('ann');

    await expect(createUser('ann')).rejects.toMatchObject(SUSPENDED);
  });

  it('can act again once restored', async () => {
    await moderate('restore', 'ann');

    expect(await searchUsers(context, 'ann', { searchText: 'cat' })).toMatchObject({
      users: [{ userId: 'cat' }],
    });
  });
});

it('deletes the account of an address through the schedule', async () => {
  await moderate('delete', 'Cat@Example.com');
  advanceTime({ hours: 1 });

  await resumeAccountDeletions(context);

  await expect(context.auth.getUser('cat')).rejects.toMatchObject({ code: 'auth/user-not-found' });
});
