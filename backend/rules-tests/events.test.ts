import {
  buildSearchIndex,
  FREE_ITEM_GRACE_DAYS,
  getUtcDay,
  MAX_EVENT_BODY_LENGTH,
  MAX_EVENTS_PER_MINUTE,
  MAX_PHOTO_SIDE_PIXELS,
  MAX_MOOD_CHANGES_PER_DAY,
} from '@poppet/core';
import { doc, serverTimestamp, setDoc, Timestamp } from 'firebase/firestore';
import { getAllowedClients, isAllowed, seedDocuments } from './testing/rulesEnvironment';

const EVENTS_PATH = 'conversations/owner_partner/events';
const TEXT = {
  type: 'text',
  body: 'hello',
  itemId: null,
  giftTo: null,
  photoUrl: null,
  photoAspectRatio: null,
  conversationId: 'owner_partner',
  senderId: 'owner',
  clientId: 'event-1',
  night: false,
  createdAt: serverTimestamp(),
};
const PHOTO = {
  ...TEXT,
  type: 'photo',
  body: null,
  photoUrl: 'https://poppet.test/media/1',
  photoAspectRatio: 0.75,
};
const RECORDING = { url: PHOTO.photoUrl, durationMs: 120_000, loudness: '9'.repeat(1200) };
const VOICE = { ...TEXT, type: 'voice', body: null, voice: RECORDING };
const SEARCH = { recipientId: 'partner', terms: ['h'] };
// 1000 different characters of a script without spaces have the most terms.
const DENSE_TEXT = {
  ...TEXT,
  body: String.fromCharCode(...Array.from({ length: 1000 }, (_, index) => 0x4e00 + index)),
};
const ACTION = { ...TEXT, type: 'action', body: null, itemId: 'action_free' };
const PLACE = { ...ACTION, type: 'place', itemId: 'place_free', night: null };
const GIFT = { ...ACTION, type: 'gift', itemId: 'gift_owned' };

function canOwnerCreate(event, path = `${EVENTS_PATH}/event-1`) {
  return isAllowed('owner', client => setDoc(doc(client, path), event));
}

beforeEach(() =>
  seedDocuments({
    'conversations/owner_partner': { status: 'active' },
    'users/owner': {},
    'users/partner': {},
    'users/stranger': {},
    'catalog/action_free': { kind: 'action', price: 0 },
    'catalog/action_owned': { kind: 'action', price: 50 },
    'catalog/action_unowned': { kind: 'action', price: 50 },
    'catalog/mood_free': { kind: 'mood', price: 0 },
    'catalog/place_free': { kind: 'place', price: 0 },
    'catalog/gift_owned': { kind: 'gift', price: 30 },
    'ownership/owner_action_owned': { quantity: 1 },
    'ownership/owner_gift_owned': { quantity: 1 },
    'ownership/partner_action_unowned': { quantity: 1 },
  }),
);

it('lets only the two members send', async () => {
  const allowedClients = await getAllowedClients((client, name) =>
    setDoc(doc(client, EVENTS_PATH, name), { ...TEXT, senderId: name, clientId: name }),
  );

  expect(allowedClients).toEqual(['owner', 'partner']);
});

it.each([
  ['an emoji', { ...TEXT, type: 'emoji', body: '🎉' }],
  ['a body of the maximum length', { ...TEXT, body: '字'.repeat(MAX_EVENT_BODY_LENGTH) }],
  ['a photo', PHOTO],
  [
    'a reply of 10 photos with an indexed caption',
    { ...PHOTO, extraPhotoUrls: Array(9).fill('url'), body: 'h', search: SEARCH, replyToId: 'a' },
  ],
  ['a voice message of two minutes', VOICE],
  ['the largest search index', { ...DENSE_TEXT, search: buildSearchIndex(DENSE_TEXT) }],
  ['the widest photo', { ...PHOTO, photoAspectRatio: MAX_PHOTO_SIDE_PIXELS }],
  ['the tallest photo', { ...PHOTO, photoAspectRatio: 1 / MAX_PHOTO_SIDE_PIXELS }],
  ['a free action', ACTION],
  ['a purchased action', { ...ACTION, itemId: 'action_owned' }],
  ['a mood', { ...ACTION, type: 'mood', itemId: 'mood_free' }],
  ['a place', PLACE],
  ['a reply', { ...TEXT, replyToId: 'event-0' }],
])('allows %s', async (_description, event) => {
  expect(await canOwnerCreate(event)).toBe(true);
});

it.each([
  ['an unknown type', { ...TEXT, type: 'video', body: null }],
  ['a gift', { ...GIFT, giftTo: 'partner' }],
  ['a gift use', { ...GIFT, type: 'gift_use' }],
  ['a gift as an action', { ...GIFT, type: 'action' }],
  ['giftTo on a text', { ...TEXT, giftTo: 'partner' }],
  ['an empty body', { ...TEXT, body: '' }],
  ['a null body', { ...TEXT, body: null }],
  ['a body that is a list', { ...TEXT, body: ['hello'] }],
  ['a body above the maximum length', { ...TEXT, body: 'a'.repeat(MAX_EVENT_BODY_LENGTH + 1) }],
  ['a body on an action', { ...ACTION, body: 'hello' }],
  ['an item on a text', { ...TEXT, itemId: 'action_free' }],
  ['an action without an item', { ...ACTION, itemId: null }],
  ['an item that only the partner owns', { ...ACTION, itemId: 'action_unowned' }],
  ['an item that is not in the catalog', { ...ACTION, itemId: 'action_unknown' }],
  ['an item of another kind', { ...ACTION, itemId: 'mood_free' }],
  ['11 photos', { ...PHOTO, extraPhotoUrls: Array(10).fill('url') }],
  ['an empty list of extra photos', { ...PHOTO, extraPhotoUrls: [] }],
  ['an extra photo that is a map', { ...PHOTO, extraPhotoUrls: [{ url: 'a'.repeat(5000) }] }],
  ['extra photos on a text', { ...TEXT, extraPhotoUrls: ['url'] }],
  ['a caption above the maximum length', { ...PHOTO, body: 'a'.repeat(1001) }],
  ['a voice message without a recording', { ...VOICE, voice: null }],
  ['a recording without a URL', { ...VOICE, voice: { ...RECORDING, url: null } }],
  ['a recording above two minutes', { ...VOICE, voice: { ...RECORDING, durationMs: 120_001 } }],
  ['a loudness that is not digits', { ...VOICE, voice: { ...RECORDING, loudness: 'hello' } }],
  ['a recording with an unknown field', { ...VOICE, voice: { ...RECORDING, text: 'hello' } }],
  ['a voice message with a body', { ...VOICE, body: 'hello' }],
  ['a recording on a text', { ...TEXT, voice: RECORDING }],
  ['a search index for a stranger', { ...TEXT, search: { ...SEARCH, recipientId: 'stranger' } }],
  ['too many search terms', { ...TEXT, search: { ...SEARCH, terms: Array(3001).fill('a') } }],
  ['a search index without a body', { ...PHOTO, search: SEARCH }],
  ['a photo without a URL', { ...PHOTO, photoUrl: null }],
  ['a photo URL above 500 characters', { ...PHOTO, photoUrl: 'a'.repeat(501) }],
  ['a photo URL on a text', { ...TEXT, photoUrl: PHOTO.photoUrl }],
  ['an aspect ratio on a text', { ...TEXT, photoAspectRatio: 1 }],
  ['an aspect ratio of 0', { ...PHOTO, photoAspectRatio: 0 }],
  ['an aspect ratio of NaN', { ...PHOTO, photoAspectRatio: NaN }],
  ['an infinite aspect ratio', { ...PHOTO, photoAspectRatio: Infinity }],
  ['an aspect ratio that is a string', { ...PHOTO, photoAspectRatio: '1' }],
  ["the partner's senderId", { ...TEXT, senderId: 'partner' }],
  ['another conversationId', { ...TEXT, conversationId: 'owner_stranger' }],
  ['a clientId that differs from the document id', { ...TEXT, clientId: 'event-2' }],
  ['night on a text', { ...TEXT, night: true }],
  ['a place that chooses night', { ...PLACE, night: true }],
  ['a place that chooses day', { ...PLACE, night: false }],
  ['a time from the device clock', { ...TEXT, createdAt: Timestamp.fromMillis(1) }],
  ['an extra field', { ...TEXT, deletedAt: serverTimestamp() }],
  ['an unknown field', { ...TEXT, poll: [] }],
  ['reactions', { ...TEXT, reactions: { partner: '❤️' } }],
  ['editedAt', { ...TEXT, editedAt: serverTimestamp() }],
  ['updatedAt', { ...TEXT, updatedAt: serverTimestamp() }],
  ['a replyToId that is a path', { ...TEXT, replyToId: '../event-0' }],
  ['a replyToId that is a number', { ...TEXT, replyToId: 1 }],
  ['a replyToId above 64 characters', { ...TEXT, replyToId: 'a'.repeat(65) }],
])('denies %s', async (_description, event) => {
  expect(await canOwnerCreate(event)).toBe(false);
});

it.each(Object.keys(TEXT))('denies an event without %s', async fieldName => {
  const { [fieldName]: omittedValue, ...event } = TEXT;

  expect(await canOwnerCreate(event)).toBe(false);
});

it.each([
  ['the partner blocked the sender', { 'userBlocks/partner_owner': {} }],
  ['the sender blocked the partner', { 'userBlocks/owner_partner': {} }],
  ['the conversation is read-only', { 'conversations/owner_partner': { status: 'read_only' } }],
  ['its clientId is already stored', { [`${EVENTS_PATH}/event-1`]: TEXT }],
])('denies an event when %s', async (_description, documents) => {
  await seedDocuments(documents);

  expect(await canOwnerCreate(TEXT)).toBe(false);
});

it.each([
  { senderId: 'owner', eventCount: MAX_EVENTS_PER_MINUTE - 1, ageSeconds: 0, expected: true },
  { senderId: 'owner', eventCount: MAX_EVENTS_PER_MINUTE, ageSeconds: 0, expected: false },
  { senderId: 'owner', eventCount: MAX_EVENTS_PER_MINUTE, ageSeconds: 61, expected: true },
  { senderId: 'owner', eventCount: 150, ageSeconds: 61, expected: false },
  { senderId: 'partner', eventCount: 150, ageSeconds: 0, expected: true },
])(
  'answers $expected after $eventCount events of the $senderId in $ageSeconds s',
  async ({ senderId, eventCount, ageSeconds, expected }) => {
    const startedAt = Timestamp.fromMillis(Date.now() - ageSeconds * 1000);
    const sendWindows = { [senderId]: { startedAt, eventCount } };
    await seedDocuments({ 'conversations/owner_partner': { status: 'active', sendWindows } });

    expect(await canOwnerCreate(TEXT)).toBe(expected);
  },
);

it('denies an event in a conversation that does not exist', async () => {
  const event = { ...TEXT, conversationId: 'owner_stranger' };

  expect(await canOwnerCreate(event, 'conversations/owner_stranger/events/event-1')).toBe(false);
});

it('denies a clientId above 64 characters', async () => {
  const clientId = 'a'.repeat(65);

  expect(await canOwnerCreate({ ...TEXT, clientId }, `${EVENTS_PATH}/${clientId}`)).toBe(false);
});

it('denies an event of a suspended user', async () => {
  await seedDocuments({ 'users/owner': { suspension: { reason: 'spam' } } });

  expect(await canOwnerCreate(TEXT)).toBe(false);
});

// A test client's token is issued at time 0.
it.each([
  { revokedAtMs: 0, expected: true },
  { revokedAtMs: 1000, expected: false },
])(
  'allows an event only with a token from after a revocation: %j',
  async ({ revokedAtMs, expected }) => {
    await seedDocuments({
      'users/owner': { sessionsRevokedAt: Timestamp.fromMillis(revokedAtMs) },
    });

    expect(await canOwnerCreate(TEXT)).toBe(expected);
  },
);

describe('with a mood quota', () => {
  const MOOD = { ...ACTION, type: 'mood', itemId: 'mood_free' };

  it.each([
    { event: MOOD, remainingCount: 1, resetDelayMs: 600_000, expected: true },
    { event: MOOD, remainingCount: 0, resetDelayMs: 600_000, expected: false },
    { event: MOOD, remainingCount: 0, resetDelayMs: -1000, expected: true },
    { event: TEXT, remainingCount: 0, resetDelayMs: 600_000, expected: true },
  ])(
    'allowing $event.type with $remainingCount left and a reset in $resetDelayMs ms is $expected',
    async ({ event, remainingCount, resetDelayMs, expected }) => {
      const usedCount = MAX_MOOD_CHANGES_PER_DAY - remainingCount;
      const resetsAt = Timestamp.fromMillis(Date.now() + resetDelayMs);
      await seedDocuments({ 'users/owner': { moodQuota: { usedCount, resetsAt } } });

      expect(await canOwnerCreate(event)).toBe(expected);
    },
  );
});

describe('a paid item with free days', () => {
  const DAILY_ACTION = { ...ACTION, itemId: 'action_daily' };

  function seedFreeDay(daysAgo) {
    const freeRotation = { index: (getUtcDay(Date.now()) - daysAgo) % 29, length: 29 };
    return seedDocuments({
      'catalog/action_daily': { kind: 'action', price: 50, freeRotation },
      'catalog/place_daily': { kind: 'place', price: 50, freeRotation },
    });
  }

  it('can be sent on its day by the two members only', async () => {
    await seedFreeDay(0);

    const allowedClients = await getAllowedClients((client, name) =>
      setDoc(doc(client, EVENTS_PATH, name), { ...DAILY_ACTION, senderId: name, clientId: name }),
    );

    expect(allowedClients).toEqual(['owner', 'partner']);
  });

  it('can be a place', async () => {
    await seedFreeDay(0);

    expect(await canOwnerCreate({ ...PLACE, itemId: 'place_daily' })).toBe(true);
  });

  it.each([
    { daysAgo: -1, isAllowed: false },
    { daysAgo: FREE_ITEM_GRACE_DAYS, isAllowed: true },
    { daysAgo: FREE_ITEM_GRACE_DAYS + 1, isAllowed: false },
  ])(
    '$daysAgo days after its day is allowed: $isAllowed',
    async ({ daysAgo, isAllowed: expected }) => {
      await seedFreeDay(daysAgo);

      expect(await canOwnerCreate(DAILY_ACTION)).toBe(expected);
    },
  );
});
