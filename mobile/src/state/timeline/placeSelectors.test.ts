import { sendItem } from '../composer/sendThunks';
import { createChatSession } from '../testing/createChatSession';
import { CONVERSATION_ID } from '../testing/documents';
import { flushPromises } from '../testing/flushPromises';
import { selectScenePlace } from './placeSelectors';

const moveToParis = () => sendItem(CONVERSATION_ID, { type: 'place', itemId: 'place_paris' });

let session, shownPlaces;

beforeEach(async () => {
  session = await createChatSession();
  shownPlaces = ['place_beach day'];
  session.store.subscribe(() => {
    const { placeId, isNight } = session.select(selectScenePlace, CONVERSATION_ID);
    const place = `${placeId} ${isNight ? 'night' : 'day'}`;
    if (place !== shownPlaces.at(-1)) shownPlaces.push(place);
  });
});

it('never shows the day of a place for which the server decides night', async () => {
  await session.dispatch(moveToParis());

  session.backend.update({ events: [{ ...session.backend.data.events[0], night: true }] });

  expect(shownPlaces).toEqual(['place_beach day', 'place_paris night']);
});

it('shows a place at once while offline, and keeps it through the reconnect', async () => {
  session.environment.setOnline(false);
  await session.dispatch(moveToParis());

  session.environment.setOnline(true);
  await flushPromises();

  expect(shownPlaces).toEqual(['place_beach day', 'place_paris day']);
});

it('shows the place to a blocked sender', async () => {
  session.writes.createEvent.mockResolvedValue({ status: 'denied' });
  session.backend.endpoints.resolveDeniedEvent.mockResolvedValue({ createdAt: 500 });

  await session.dispatch(moveToParis());

  expect(shownPlaces).toEqual(['place_beach day', 'place_paris day']);
});

it('stays in the old place if the event is refused', async () => {
  session.writes.createEvent.mockResolvedValue({ status: 'denied' });

  await session.dispatch(moveToParis());

  expect(shownPlaces).toEqual(['place_beach day']);
});
