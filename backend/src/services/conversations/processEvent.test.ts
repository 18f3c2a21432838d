import { createFriends, sendEvent, storeEvent, updateUser } from '../../testing/fixtures';
import { getCoinBalance, getDocument, getDocuments, getLedgerSum } from '../../testing/storedData';
import { advanceTime, context, getSentPushes } from '../../testing/testContext';
import { resolveDeniedEvent } from './eventReceipts';
import { processEvent } from './processEvent';

const BEACH = { type: 'place', itemId: 'place_beach' };
const getConversation = () => getDocument('conversations/ann_bob');

function sendEvents(eventCount, idPrefix = 'event') {
  return Promise.all(
    Array.from({ length: eventCount }, (_, index) =>
      sendEvent({ clientId: `${idPrefix}-${index}` }),
    ),
  );
}

beforeEach(() => createFriends('ann', 'bob'));

describe('summary', () => {
  it('holds the event, unread for the recipient only', async () => {
    const { createdAt } = await sendEvent({ body: 'wake up' });

    expect(await getConversation()).toMatchObject({
      lastEvent: { senderId: 'ann', body: 'wake up' },
      lastEventAt: createdAt,
      unread: { ann: 0, bob: 1 },
    });
  });

  it('is exact after 200 concurrent runs with redeliveries', async () => {
    const deliveries = Array.from({ length: 200 }, async (_, index) => {
      const senderId = index % 4 === 0 ? 'bob' : 'ann';
      const event = await storeEvent({ clientId: `event-${index}`, senderId });
      const redelivery = index % 5 === 0 && processEvent(context, event);
      await Promise.all([processEvent(context, event), redelivery]);
    });

    await Promise.all(deliveries);

    expect(await getConversation()).toMatchObject({
      lastEvent: { clientId: 'event-199' },
      unread: { ann: 50, bob: 150 },
    });
    expect(getSentPushes()).toHaveLength(200);
  });
});

describe('days together', () => {
  const getDayCount = async () => (await getConversation()).daysTogether?.count;

  /** Stores one event of each friend on each of `dayCount` days, without running a trigger. */
  async function storeDailyEvents(dayCount) {
    const events = [];
    for (let day = 0; day < dayCount; day += 1) {
      for (const senderId of ['ann', 'bob'])
        events.push(await storeEvent({ senderId, clientId: `${senderId}-${day}` }));
      advanceTime({ days: 1 });
    }
    return events;
  }

  async function processInOrder(events) {
    for (const event of events) await processEvent(context, event);
  }

  it('counts a day once, however much both friends write', async () => {
    for (const [index, senderId] of ['ann', 'bob', 'ann', 'bob'].entries())
      await sendEvent({ senderId, clientId: `event-${index}` });

    expect(await getDayCount()).toBe(1);
  });

  it('counts no day when the answer comes on the next day', async () => {
    await sendEvent();
    advanceTime({ days: 1 });

    await sendEvent({ senderId: 'bob', clientId: 'event-2' });

    expect(await getDayCount()).toBe(0);
  });

  it('continues after a year without events', async () => {
    await processInOrder(await storeDailyEvents(2));
    advanceTime({ days: 365 });

    await sendEvent();
    await sendEvent({ senderId: 'bob', clientId: 'event-2' });

    expect(await getDayCount()).toBe(3);
  });

  it('is exact when triggers run late, in reverse and twice', async () => {
    const events = await storeDailyEvents(3);

    await processInOrder([...events.toReversed(), ...events]);

    expect(await getDayCount()).toBe(3);
  });

  it('counts no day in a match', async () => {
    await context.database.conversations.doc('ann_bob').update({ isMatch: true });

    await processInOrder(await storeDailyEvents(1));

    expect(await getDayCount()).toBeUndefined();
  });
});

describe('place', () => {
  it.each([
    { randomNumber: 0.29, night: true },
    { randomNumber: 0.3, night: false },
  ])('has night $night for $randomNumber at a chance of 0.3', async ({ randomNumber, night }) => {
    context.getRandomNumber.mockReturnValue(randomNumber);

    await sendEvent(BEACH);

    expect(await getDocument('conversations/ann_bob/events/event-1')).toMatchObject({ night });
    expect(await getConversation()).toMatchObject({ placeId: 'place_beach', night });
  });

  it('keeps the first decision on redelivery', async () => {
    context.getRandomNumber.mockReturnValueOnce(0);
    const event = await sendEvent(BEACH);

    await processEvent(context, event);

    expect(await getConversation()).toMatchObject({ night: true });
  });

  it('is the newest one when triggers arrive out of order', async () => {
    const olderEvent = await storeEvent(BEACH);
    await sendEvent({ clientId: 'event-2', type: 'place', itemId: 'place_paris' });

    await processEvent(context, olderEvent);

    expect(await getConversation()).toMatchObject({ placeId: 'place_paris' });
  });
});

describe('after a lost trigger', () => {
  it('repairs the place with the next event', async () => {
    await storeEvent(BEACH);

    await sendEvent({ clientId: 'event-2' });

    expect(await getConversation()).toMatchObject({ placeId: 'place_beach', unread: { bob: 2 } });
  });

  it('repairs the mood with the next event', async () => {
    await storeEvent({ type: 'mood', itemId: 'mood_unhappy' });

    await sendEvent({ clientId: 'event-2', senderId: 'bob' });

    expect(await getDocument('users/ann')).toMatchObject({ mood: 'mood_unhappy' });
  });
});

describe('send rate', () => {
  const resolveDenied = () =>
    resolveDeniedEvent(context, 'ann', { conversationId: 'ann_bob', clientId: 'denied' });

  async function sendBurst(eventCount) {
    advanceTime({ seconds: 1 });
    const createdAt = context.getTime();
    const events = await Promise.all(
      Array.from({ length: eventCount }, (_, index) =>
        storeEvent({ clientId: `event-${index}`, createdAt }),
      ),
    );
    advanceTime({ seconds: -eventCount });
    await Promise.all(events.map(event => processEvent(context, event)));
  }

  it('pushes 60 of 150 events that are stored at once', async () => {
    await sendBurst(150);

    expect(getSentPushes()).toHaveLength(60);
  });

  it('names the rate as the cause of a denied write', async () => {
    await sendBurst(60);

    await expect(resolveDenied()).rejects.toMatchObject({ code: 'send_rate_exceeded' });
  });

  it('does not name the rate once the full window has ended', async () => {
    await sendBurst(60);
    advanceTime({ seconds: 120 });

    await expect(resolveDenied()).rejects.toMatchObject({ code: 'event_refused' });
  });

  it('starts a new window after a minute', async () => {
    await sendEvents(3);
    advanceTime({ minutes: 1 });

    await sendEvent({ clientId: 'later' });

    expect(await getConversation()).toMatchObject({ sendWindows: { ann: { eventCount: 1 } } });
  });
});

describe('mood', () => {
  it('is the newest one when triggers arrive out of order', async () => {
    const olderEvent = await storeEvent({ type: 'mood', itemId: 'mood_unhappy' });
    await sendEvent({ clientId: 'event-2', type: 'mood', itemId: 'mood_happy' });

    await processEvent(context, olderEvent);

    expect(await getDocument('users/ann')).toMatchObject({ mood: 'mood_happy' });
  });
});

describe('streak', () => {
  it('counts a redelivered event once', async () => {
    const event = await sendEvent();

    await processEvent(context, event);

    expect(await getDocument('dailyActivity/ann_2025-03-10')).toEqual({
      userId: 'ann',
      day: '2025-03-10',
      eventCount: 1,
    });
  });

  it("uses the day in the sender's time zone", async () => {
    await updateUser('ann', { timeZone: 'Pacific/Kiritimati' });

    await sendEvent();

    expect(await getDocuments('dailyActivity')).toMatchObject([{ day: '2025-03-11' }]);
  });

  it.each([
    { eventCount: 19, coins: 100 },
    { eventCount: 20, coins: 105 },
    { eventCount: 41, coins: 105 },
  ])('leaves $coins coins after $eventCount events', async ({ eventCount, coins }) => {
    await sendEvents(eventCount);

    expect([await getCoinBalance('ann'), await getLedgerSum('ann')]).toEqual([coins, coins]);
  });

  it('stops counting once the reward is paid', async () => {
    await context.database.dailyActivity.doc('ann_2025-03-10').set({ eventCount: 19 });
    await sendEvent();

    await sendEvent({ clientId: 'event-2' });

    expect(await getDocument('dailyActivity/ann_2025-03-10')).toMatchObject({ eventCount: 20 });
  });

  it('pushes an event whose reward fails', async () => {
    await context.database.dailyActivity.doc('ann_2025-03-10').set({ eventCount: 19 });
    jest.spyOn(context.database.coinLedger, 'doc').mockImplementationOnce(() => {
      throw new Error('unavailable');
    });

    await expect(sendEvent()).rejects.toThrow('unavailable');

    expect(getSentPushes()).toHaveLength(1);
  });

  it('pays again on the next day', async () => {
    await sendEvents(20, 'monday');
    advanceTime({ days: 1 });

    await sendEvents(20, 'tuesday');

    expect(await getCoinBalance('ann')).toBe(110);
  });
});
