import { selectInboxEntries } from '../chats/chatSelectors';
import { draftChanged, selectDraft } from '../composer/draftsSlice';
import { selectRecentEmojis } from '../composer/recentsSlice';
import { selectRelationship } from '../friends/friendSelectors';
import { selectUnreadNotificationIds } from '../notifications/notificationSelectors';
import { selectOutboxEntries } from '../outbox/outboxSelectors';
import { selectGiftCount } from '../ownership/ownershipSelectors';
import { selectPurchaseRequest } from '../ownership/purchaseRequestsSlice';
import { startSession } from '../startSession';
import { describeTimeline, getServerBodies } from '../testing/createChatSession';
import { createTestSession } from '../testing/createTestSession';
import { createFakeEnvironment } from '../testing/fakeEnvironment';
import { createFakeServices } from '../testing/fakeServices';
import storedStateV1 from '../testing/storedStateV1.json';
import { selectUser } from '../user/userSlice';
import { STORED_SLICE_NAMES } from './storedSlices';

// Version 1.0 of the app wrote this file, which never changes.
const storedValues = Object.fromEntries(
  Object.entries(storedStateV1).map(([key, value]) => [key, JSON.stringify(value)]),
);

it('shows every slice that version 1 stored', async () => {
  const session = await createTestSession({ storedValues, isOnline: false });

  const { select } = session;
  expect(select(selectUser).coins).toBe(410);
  expect(select(selectInboxEntries)).toMatchObject([
    { chat: { partnerId: 'theo' }, mutedUntil: Infinity, unreadCount: 0 },
  ]);
  expect(describeTimeline(session)).toEqual([
    'gift: sent',
    'sent text: sent',
    'received text: sent',
    'photo: failed',
    'queued text: queued',
  ]);
  expect(select(selectDraft, 'ann_theo')).toBe('draft text');
  expect(select(selectRecentEmojis)).toEqual(['🎉']);
  expect(select(selectGiftCount, 'gift_kitten')).toEqual({ quantity: 2, readyQuantity: 1 });
  expect(select(selectRelationship, 'theo')).toBe('friend');
  expect(select(selectRelationship, 'bob')).toBe('blocked');
  expect(select(selectUnreadNotificationIds)).toEqual(['friend_accepted_theo']);
  expect(select(selectPurchaseRequest, 'gift_rose')).toMatchObject({ requestId: 'request-4' });
  expect(session.services.errorReporter.reportError).not.toHaveBeenCalled();
});

it('fills in the avatar slots that version 1 lacked', async () => {
  const session = await createTestSession({ storedValues, isOnline: false });

  const [{ chat }] = session.select(selectInboxEntries);
  expect(chat.partner.avatar.slots).toMatchObject({ hair: 'hair_curls', shoes: 'shoes_sneakers' });
});

it('keeps the migrated values of a slice when it is saved again', async () => {
  const session = await createTestSession({ storedValues, isOnline: false });
  await session.dispatch(draftChanged({ conversationId: 'ann_cat', text: 'new draft' }));
  await session.stop();

  const restarted = await session.restart({ isOnline: false });

  expect(restarted.store.getState().drafts).toEqual({
    ann_theo: 'draft text',
    ann_cat: 'new draft',
  });
});

it('sends the queued and the timed-out event that version 1 stored', async () => {
  const session = await createTestSession({ storedValues });

  expect(getServerBodies(session)).toEqual(['photo', 'queued text']);
});

it('shows an event once if both the outbox and the timeline stored it', async () => {
  const sentId = storedStateV1['poppet/ann/timelines'].data[0].events[1].clientId;
  const queuedId = storedStateV1['poppet/ann/outbox'].data.entries[1].event.clientId;
  const timelines = storedValues['poppet/ann/timelines'].replaceAll(sentId, queuedId);

  const session = await createTestSession({
    storedValues: { ...storedValues, 'poppet/ann/timelines': timelines },
    isOnline: false,
  });

  expect(describeTimeline(session)).toEqual([
    'gift: sent',
    'sent text: sent',
    'received text: sent',
    'photo: failed',
  ]);
});

describe.each([1, 2, 99])('with damaged values of version %i', version => {
  function startSessionWith(name, data) {
    const damagedValues = {
      ...storedValues,
      [`poppet/ann/${name}`]: JSON.stringify({ version, data }),
    };
    return createTestSession({ storedValues: damagedValues });
  }

  it.each(STORED_SLICE_NAMES)('starts and reports it if %s is not what was stored', async name => {
    const session = await startSessionWith(name, 5);

    expect(session.select(selectUser).displayName).toBe('Ann');
    expect(session.services.errorReporter.reportError).toHaveBeenCalledWith(
      `parseSlice_${name}`,
      expect.any(Error),
    );
  });

  it('starts with an empty outbox if it has no fields', async () => {
    const session = await startSessionWith('outbox', {});

    expect(session.select(selectOutboxEntries)).toEqual([]);
  });

  it('sends every readable outbox entry', async () => {
    const entries = storedStateV1['poppet/ann/outbox'].data.entries.map(entry =>
      version === 1 ? entry : { ...entry, files: entry.photoFile ? [entry.photoFile] : [] },
    );

    const session = await startSessionWith('outbox', {
      entries: [null, { event: {} }, ...entries],
    });

    expect(getServerBodies(session)).toEqual(['photo', 'queued text']);
  });
});

describe('when storage fails to read a slice', () => {
  function startSessionWithReadFailure(sliceName) {
    const environment = createFakeEnvironment({ storedValues });
    environment.storage.getMany.mockImplementation(async keys => {
      if (keys.includes(`poppet/ann/${sliceName}`)) throw new Error('database is locked');
      return Object.fromEntries(keys.map(key => [key, storedValues[key]]));
    });
    return startSession({ userId: 'ann', services: createFakeServices(), environment });
  }

  it.each(['outbox', 'drafts', 'purchaseRequests'])(
    'starts no session that could overwrite %s',
    async sliceName => {
      await expect(startSessionWithReadFailure(sliceName)).rejects.toThrow('database is locked');
    },
  );

  it('starts without a slice that the server can restore', async () => {
    const session = await startSessionWithReadFailure('timelines');
    await session.stop();

    expect(selectDraft(session.store.getState(), 'ann_theo')).toBe('draft text');
  });
});
