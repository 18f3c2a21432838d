import { upgradeAvatar } from '@poppet/core';
import { createProfile } from '../services/accounts/createProfile';
import { claimDailyReward } from '../services/coins/claimDailyReward';
import { deleteEvent } from '../services/conversations/deleteEvent';
import { searchUsers } from '../services/discovery/searchUsers';
import { acceptFriendRequest } from '../services/friendships/pendingRequests';
import { sendFriendRequest } from '../services/friendships/sendFriendRequest';
import { findMediaFile } from '../services/media/mediaFiles';
import { getEventMediaIds } from '../services/media/mediaIds';
import { runModerationCommand } from '../services/moderation/moderationCommands';
import { isNameAvailable } from '../services/profiles/nameReservations';
import { saveAvatar } from '../services/profiles/saveAvatar';
import { createAuthUser, deleteUser, JPEG_BYTES, renameUser, sendEvent } from '../testing/fixtures';
import { loadReleasedData, RELEASED_DATA } from '../testing/releasedData';
import { getAllDocuments, getCoinBalance, getDocument, getLedgerSum } from '../testing/storedData';
import { context, getSentPushes } from '../testing/testContext';
import { runMigrations } from './runMigrations';

const { database } = context;
const getMediaId = path => getEventMediaIds(RELEASED_DATA.documents[`conversations/${path}`])[0];

async function searchNames(callerId, searchText) {
  const { users } = await searchUsers(context, callerId, { searchText });
  return users.map(user => user.displayName);
}

beforeEach(loadReleasedData);

it('turns around the pending request that was sent in the name of an invitee', async () => {
  await database.friendships.doc('ruby_theo').update({ status: 'pending' });

  await runMigrations(context);

  expect(await getDocument('friendships/ruby_theo')).toMatchObject({ requestedBy: 'ruby' });
});

describe('the migrated data of release 1.0.0', () => {
  beforeEach(() => runMigrations(context));

  it("copies each user's blocks to their document", async () => {
    expect(await getDocument('users/ruby')).toMatchObject({ blockedUserIds: ['ian'] });
  });

  it('counts the day on which two friends have both written', async () => {
    expect(await getDocument('conversations/ruby_theo')).toMatchObject({
      daysTogether: { count: 1 },
    });
  });

  it('keeps every field, except name indexes and the chat of two deleted users', async () => {
    const droppedPaths = new RegExp(
      `^name|gone1_gone2|${getMediaId('gone1_gone2/events/photo-3')}`,
    );
    const keptEntries = Object.entries(RELEASED_DATA.documents).filter(
      ([path]) => !droppedPaths.test(path),
    );

    const documents = await getAllDocuments();

    expect(documents).toMatchObject(Object.fromEntries(keptEntries));
    expect(Object.keys(documents).filter(path => /gone1_gone2/.test(path))).toEqual([]);
  });

  it('does not change when every migration runs again', async () => {
    const documents = await getAllDocuments();
    await database.firestore.recursiveDelete(database.migrations);

    await runMigrations(context);

    expect(await getAllDocuments()).toEqual(documents);
  });

  it('continues a chat, with its unread count and push token', async () => {
    await sendEvent({ conversationId: 'ruby_theo', senderId: 'theo', body: 'Still on?' });

    expect(await getDocument('conversations/ruby_theo')).toMatchObject({ unread: { ruby: 2 } });
    expect(getSentPushes()).toMatchObject([
      { token: 'ruby-token', title: 'Theo', body: 'Still on?' },
    ]);
  });

  it('serves a photo', async () => {
    expect(await findMediaFile(database, getMediaId('ruby_theo/events/photo-1'))).toMatchObject({
      bytes: JPEG_BYTES,
    });
  });

  it('keeps a balance equal to its ledger', async () => {
    await claimDailyReward(context, 'ruby', { timeZone: 'UTC' });

    expect(await getCoinBalance('ruby')).toBe(RELEASED_DATA.documents['users/ruby'].coins + 10);
    expect(await getLedgerSum('ruby')).toBe(await getCoinBalance('ruby'));
  });

  it.each(['ruby', 'theo'])('lets %s save the stored avatar again', async userId => {
    const { slots, colors } = RELEASED_DATA.documents[`users/${userId}`].avatar;

    await saveAvatar(context, userId, { avatar: upgradeAvatar({ slots, colors }) });

    expect(await getDocument(`users/${userId}`)).toMatchObject({ avatar: { slots, colors } });
  });

  it('accepts a pending request', async () => {
    await acceptFriendRequest(context, 'ruby', { userId: 'soren' });

    expect(await getDocument('conversations/ruby_soren')).toMatchObject({ status: 'active' });
  });

  it.each([
    ['marley', 'Bob Marley'],
    ['soren', 'Søren'],
  ])('finds by %s', async (searchText, displayName) => {
    expect(await searchNames('theo', searchText)).toEqual([displayName]);
  });

  it.each([
    ['Lan', true],
    ['lan', false],
    ['\u0422heo', false],
  ])('reports the availability of %s as %s', async (displayName, expected) => {
    expect(await isNameAvailable(database, displayName, null)).toBe(expected);
  });

  it('hides a mood that is later than a block', async () => {
    expect(await searchUsers(context, 'ian', { searchText: 'ruby' })).toMatchObject({
      users: [{ mood: null }],
    });
  });

  it('does not announce a request from a match who was left', async () => {
    await sendFriendRequest(context, 'ian', { userId: 'soren' });

    expect(await getDocument('users/soren/notifications/friend_request_ian')).toBeUndefined();
  });

  it('lists a report, and keeps its photo after an unsend', async () => {
    await deleteEvent(context, 'ian', { conversationId: 'ian_ruby', clientId: 'photo-2' });

    expect(await runModerationCommand(context, ['list'])).toContain('ruby_ian_2025-03-09_spam');
    expect(await getDocument(`mediaFiles/${getMediaId('ian_ruby/events/photo-2')}`)).toMatchObject({
      holdPaths: expect.arrayContaining(['abuseReports/ruby_ian_2025-03-09_spam']),
    });
  });

  it('honors an invite after a rename', async () => {
    await renameUser('ruby', 'Rubina');
    await createAuthUser('dan');

    await createProfile(context, 'dan', {
      displayName: 'Dan',
      timeZone: 'UTC',
      inviterName: 'Ruby',
    });

    expect(await getDocument('friendships/dan_ruby')).toMatchObject({ requestedBy: 'dan' });
  });

  it('does not reward an address again', async () => {
    await deleteUser('theo');
    await createAuthUser('theo');

    await createProfile(context, 'theo', {
      displayName: 'Theo',
      timeZone: 'UTC',
      inviterName: 'Ruby',
    });

    expect(await getCoinBalance('ruby')).toBe(RELEASED_DATA.documents['users/ruby'].coins);
  });
});
