import { buildSearchIndex, EMPTY_EVENT_CONTENT } from '@poppet/core';
import { Query, Timestamp } from 'firebase-admin/firestore';
import { writeInBatches } from '../../database/batches';
import { runMigrations } from '../../migrations/runMigrations';
import { createFriends, sendEvent, setQuotaUsage, storeEvent } from '../../testing/fixtures';
import { loadReleasedData } from '../../testing/releasedData';
import { context } from '../../testing/testContext';
import { deleteEvent } from '../conversations/deleteEvent';
import { editEvent } from '../conversations/editEvent';
import { indexEvent } from './indexEvent';
import { searchMessages } from './searchMessages';

const { database } = context;
const EVENT_KEY = { conversationId: 'ann_bob', clientId: 'event-1' };

function search(userId, query, options) {
  return searchMessages(context, userId, { query, conversationId: 'ann_bob', ...options });
}

async function findBodies(...args) {
  return (await search(...args)).messages.map(({ body }) => body);
}

async function getStoredTerms() {
  return (await database.getEvents('ann_bob').doc('event-1').get()).data().search?.terms;
}

/** Oldest first. Two events share each time, as in an import. */
function storeTexts(bodies) {
  return writeInBatches(database.firestore, [...bodies.entries()], (batch, [index, body]) => {
    const clientId = String(index).padStart(5, '0');
    const event = { ...EMPTY_EVENT_CONTENT, ...EVENT_KEY, type: 'text', senderId: 'ann', body };
    const createdAt = Timestamp.fromMillis(Math.floor(index / 2));
    const fields = { ...event, clientId, createdAt, search: buildSearchIndex(event) };
    batch.set(database.getEvents('ann_bob').doc(clientId), fields);
  });
}

beforeEach(() => createFriends('ann', 'bob', 'cat'));
afterEach(() => jest.restoreAllMocks());

it('finds the texts and captions of both members, newest first', async () => {
  await sendEvent({ clientId: 'a', body: 'The door code is 4821' });
  await sendEvent({ clientId: 'b', body: 'the door is open' });
  await sendEvent({ clientId: 'c', senderId: 'bob', type: 'photo', body: 'Code of the DÓOR' });

  expect(await findBodies('bob', 'door code')).toEqual([
    'Code of the DÓOR',
    'The door code is 4821',
  ]);
});

it.each([
  ['ann', ['door 2', 'door 1']],
  ['bob', ['door 1']],
])('searches across the chats of %s only', async (userId, expected) => {
  await sendEvent({ body: 'door 1' });
  await sendEvent({ conversationId: 'ann_cat', senderId: 'cat', body: 'door 2' });

  expect(await findBodies(userId, 'door', { conversationId: null })).toEqual(expected);
});

it.each([{}, { conversationId: null, cursor: EVENT_KEY }])(
  'refuses a stranger with the options %j',
  async options => {
    const result = search('cat', 'door', options);

    await expect(result).rejects.toMatchObject({ code: 'conversation_not_found' });
  },
);

it('refuses a search above the daily limit', async () => {
  await setQuotaUsage('ann', 'messageSearches', 3000);

  await expect(search('ann', 'door')).rejects.toMatchObject({ code: 'search_limit_reached' });
});

it('finds nothing for a query without a word', async () => {
  await sendEvent({ body: 'what?!' });

  expect(await findBodies('ann', '?!')).toEqual([]);
});

it('keeps no term of an unsent text', async () => {
  await sendEvent({ body: 'door code' });

  await deleteEvent(context, 'ann', EVENT_KEY);

  expect(await findBodies('bob', 'door')).toEqual([]);
  expect(await getStoredTerms()).toBeUndefined();
});

it('does not index an unsent text when its trigger arrives late', async () => {
  const event = await storeEvent({ body: 'door code' });
  await deleteEvent(context, 'ann', EVENT_KEY);

  await indexEvent(database, event);

  expect(await getStoredTerms()).toBeUndefined();
});

it('follows an edit', async () => {
  await sendEvent({ body: 'dor' });

  await editEvent(context, 'ann', { ...EVENT_KEY, body: 'gate' });

  expect(await getStoredTerms()).toEqual(['g', 'ga', 'gat', 'gate']);
});

it('writes nothing for an event that the app has indexed', async () => {
  const search = { recipientId: 'bob', terms: ['h', 'hi'] };
  const event = await storeEvent({ body: 'hi', search });

  await indexEvent(database, event);

  const snapshot = await database.getEvents('ann_bob').doc('event-1').get();
  expect(snapshot.updateTime).toEqual(snapshot.createTime);
});

it('finds a text of release 1.0 after the migrations', async () => {
  await loadReleasedData();

  await runMigrations(context);

  expect(await findBodies('theo', 'cafe', { conversationId: null })).toEqual([
    'Lunch at the café?',
  ]);
});

it('returns each match once across its pages', async () => {
  const bodies = Array.from({ length: 45 }, (_, index) => `door ${index}`);
  await storeTexts(['gate', ...bodies]);

  const { messages, nextCursor } = await search('ann', 'door');
  const olderBodies = await findBodies('ann', 'door', { cursor: nextCursor });

  expect([...messages.map(({ body }) => body), ...olderBodies]).toEqual(bodies.reverse());
});

it('finds an old text by its rarest word', async () => {
  await storeTexts(['tomorrow the code', ...Array(200).fill('see you tomorrow')]);

  expect(await findBodies('ann', 'tomorrow code')).toEqual(['tomorrow the code']);
});

it('reads at most 90 events, and offers to continue', async () => {
  await storeTexts([...Array(100).fill('door'), ...Array(100).fill('code')]);
  const getQuery = jest.spyOn(Query.prototype, 'get');

  const { nextCursor } = await search('ann', 'door code');

  const snapshots = await Promise.all(getQuery.mock.results.map(({ value }) => value));
  expect(snapshots.flatMap(({ docs }) => docs)).toHaveLength(90);
  expect(nextCursor).toEqual({ conversationId: 'ann_bob', clientId: '00010' });
});
