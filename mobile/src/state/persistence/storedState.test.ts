import { selectInboxEntries } from '../chats/chatSelectors';
import { selectDraft } from '../composer/draftsSlice';
import { selectRecentEmojis } from '../composer/recentsSlice';
import { selectRelationship } from '../friends/friendSelectors';
import { selectUnreadNotificationIds } from '../notifications/notificationSelectors';
import { selectOutboxEntries } from '../outbox/outboxSelectors';
import { selectGiftCount } from '../ownership/ownershipSelectors';
import { startSession } from '../startSession';
import { describeTimeline, getServerBodies } from '../testing/createChatSession';
import { createTestSession } from '../testing/createTestSession';
import { createFakeEnvironment } from '../testing/fakeEnvironment';
import { createFakeServices } from '../testing/fakeServices';
import { STORED_SLICE_NAMES } from './storedSlices';
// Installed apps hold data in this format, so the file never changes.
import storedStateV1 from '../testing/storedStateV1.json';
import { selectUser } from '../user/userSlice';

const storedValues = Object.fromEntries(
  Object.entries(storedStateV1).map(([key, value]) => [key, JSON.stringify(value)]),
);

it('shows every slice that version 1 stored', async () => {
  const session = await createTestSession({ storedValues, isOnline: false });

  const { select } = session;
  expect(select(selectUser).coins).toBe(85);
  expect(select(selectInboxEntries)).toMatchObject([
    { chat: { partnerId: 'theo', isMuted: true }, unreadCount: 0 },
  ]);
  expect(describeTimeline(session)).toEqual([
    'sent text: sent',
    'queued text: queued',
    'photo: failed',
  ]);
  expect(select(selectDraft, 'ann_theo')).toBe('draft text');
  expect(select(selectRecentEmojis)).toEqual(['🎉']);
  expect(select(selectGiftCount, 'gift_kitten')).toEqual({ quantity: 2, readyQuantity: 1 });
  expect(select(selectRelationship, 'theo')).toBe('friend');
  expect(select(selectRelationship, 'bob')).toBe('blocked');
  expect(select(selectUnreadNotificationIds)).toEqual(['notification-1']);
});

it('sends the queued and the timed-out event that version 1 stored', async () => {
  const session = await createTestSession({ storedValues });

  expect(getServerBodies(session)).toEqual(['queued text', 'photo']);
});

it('shows an event once if both the outbox and the timeline stored it', async () => {
  const timelines = storedValues['poppet/ann/timelines'].replaceAll('sent-1', 'queued-1');

  const session = await createTestSession({
    storedValues: { ...storedValues, 'poppet/ann/timelines': timelines },
    isOnline: false,
  });

  expect(describeTimeline(session)).toEqual(['sent text: sent', 'photo: failed']);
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
    const { entries } = storedStateV1['poppet/ann/outbox'].data;

    const session = await startSessionWith('outbox', {
      entries: [null, { event: {} }, ...entries],
    });

    expect(getServerBodies(session)).toEqual(['queued text', 'photo']);
  });
});

describe('when storage fails to read a slice', () => {
  function startSessionWithReadFailure(sliceName) {
    const environment = createFakeEnvironment({
      storedValues: { ...storedValues, 'poppet/ann/purchaseRequests': '{"version":1,"data":[]}' },
    });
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
