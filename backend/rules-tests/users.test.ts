import { doc, serverTimestamp, Timestamp, updateDoc } from 'firebase/firestore';
import { getAllowedClients, isAllowed, seedDocuments } from './testing/rulesEnvironment';

const NOTIFICATION_PATH = 'users/owner/notifications/notification-1';
const updateUser = changes => client => updateDoc(doc(client, 'users/owner'), changes);
const updateNotification = changes => client => updateDoc(doc(client, NOTIFICATION_PATH), changes);

beforeEach(() =>
  seedDocuments({
    'users/owner': {
      coins: 100,
      notificationSettings: { messages: true, friendRequests: true, matches: true },
      mutedConversationIds: [],
    },
    [NOTIFICATION_PATH]: { type: 'gift', readAt: null },
  }),
);

describe('user updates', () => {
  it('denies a token from before a revocation', async () => {
    const notificationSettings = { messages: true, friendRequests: true, matches: true };
    const user = { notificationSettings, mutedConversationIds: [] };
    await seedDocuments({ 'users/owner': { ...user, sessionsRevokedAt: Timestamp.now() } });

    expect(await isAllowed('owner', updateUser({ 'notificationSettings.matches': false }))).toBe(
      false,
    );
  });

  it.each([
    { 'notificationSettings.matches': false },
    { 'notificationSettings.previews': false },
    { 'privacySettings.sharesSeenAndTyping': false },
    { 'privacySettings.sharesLastActive': false },
    { mutedConversationIds: ['owner_partner', 'owner_stranger'] },
  ])('lets only the owner write %j', async changes => {
    expect(await getAllowedClients(updateUser(changes))).toEqual(['owner']);
  });

  it.each([
    { coins: 1000 },
    { 'privacySettings.sharesLastActive': 'no' },
    { 'privacySettings.extra': true },
    { 'privateReadMarks.owner_partner': { readAt: 1, readCount: 1 } },
    { 'chatSettings.owner_partner': { isPinned: true } },
    { displayName: 'Admin' },
    { avatar: { slots: { headwear: 'headwear_crown' } } },
    { outfits: [{ slots: { top: 'top_tuxedo' } }] },
    { mood: 'mood_cool' },
    { privateOnly: false },
    { suspension: null },
    { moodQuota: { usedCount: 0 } },
    { pushToken: 'token-1' },
    { lastDailyRewardDay: '2000-01-01' },
    { coins: 1000, 'notificationSettings.matches': false },
    { 'notificationSettings.matches': 'no' },
    { 'notificationSettings.extra': true },
    { 'notificationSettings.previews': 'no' },
    { otherPushDevices: [] },
    { sessionsRevokedAt: null },
    { notificationSettings: { messages: true } },
    { mutedConversationIds: 'owner_partner' },
    { mutedConversationIds: [42] },
    { mutedConversationIds: [{ nested: 'owner_partner' }] },
  ])('denies %j', async changes => {
    expect(await isAllowed('owner', updateUser(changes))).toBe(false);
  });

  it('denies more than 1,000 muted conversations', async () => {
    const mutedConversationIds = Array(1001).fill('owner_partner');

    expect(await isAllowed('owner', updateUser({ mutedConversationIds }))).toBe(false);
  });
});

describe('notification updates', () => {
  it('lets only the owner set readAt', async () => {
    const markRead = updateNotification({ readAt: serverTimestamp() });

    expect(await getAllowedClients(markRead)).toEqual(['owner']);
  });

  it.each([
    ['a readAt from the device clock', { readAt: Timestamp.fromMillis(1) }],
    ['another field', { readAt: serverTimestamp(), type: 'match' }],
  ])('denies %s', async (_description, changes) => {
    expect(await isAllowed('owner', updateNotification(changes))).toBe(false);
  });
});
