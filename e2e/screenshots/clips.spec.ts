import { ITEMS_BY_KIND } from '@poppet/core';
import { createFriends, getUserRef } from '../support/accounts';
import { addEvent, getScene, getTimeline, openChat, sendText } from '../support/chat';
import { getButton } from '../support/controls';
import { adminFirestore } from '../support/emulators';
import { expect, test } from '../support/fixtures';
import { captureFrames, saveFrameStrips } from '../support/frameStrips';

const ITEM_STRIP_MS = 2800;
const TEXT_STRIP_MS = 1600;
const PAUSE_MS = 5000;
const FRAME_MS = 16;

const createAction = name => ({ type: 'action', itemId: `action_${name}` });
const createGiftUse = name => ({ type: 'gift_use', itemId: `gift_${name}` });

const FREE_ACTIONS = ITEMS_BY_KIND.action
  .filter(({ price }) => price === 0)
  .map(({ id }) => ({ type: 'action', itemId: id }));

const SAMPLES = {
  'free-1': {
    place: { placeId: 'place_beach', night: false },
    listEvents: () => FREE_ACTIONS.slice(0, 10),
  },
  'free-2': {
    place: { placeId: 'place_park', night: false },
    listEvents: () => FREE_ACTIONS.slice(10),
  },
  unfriendly: {
    place: { placeId: 'place_beach', night: false },
    listEvents: () => ['poke', 'punch', 'mallet', 'fish_slap', 'pie', 'tomato'].map(createAction),
  },
  friendly: {
    place: { placeId: 'place_paris', night: true },
    listEvents: () => ['hug', 'slow_dance', 'piggyback', 'fireworks', 'thanks'].map(createAction),
  },
  headwear: {
    place: { placeId: 'place_paris', night: false },
    headwearIds: { user: 'headwear_wizard_hat', partner: 'headwear_turban' },
    listEvents: () => [
      ...['birthday', 'anvil', 'good_night'].map(createAction),
      ...['crown', 'top_hat'].map(createGiftUse),
    ],
  },
  gifts: {
    place: { placeId: 'place_park', night: false },
    listEvents: (sender, receiver) => [
      { type: 'gift', itemId: 'gift_flowers', giftTo: receiver.userId },
      { type: 'gift', itemId: 'gift_candy', giftTo: sender.userId },
      ...['kitten', 'guitar', 'pony'].map(createGiftUse),
    ],
  },
  gestures: {
    place: { placeId: 'place_campsite', night: true },
    listEvents: () =>
      ['hello! it has been far too long since we last went camping', 'lol', 'why?', '😭'].map(
        body => ({ body }),
      ),
  },
};

/** Waits until the server has copied the change into the conversation. */
async function setAppearance(conversationId, { userId }, mood, headwearId = null) {
  await getUserRef({ userId }).update({ mood, 'avatar.slots.headwear': headwearId });
  const conversation = adminFirestore.doc(`conversations/${conversationId}`);
  await expect
    .poll(async () => (await conversation.get()).get(`memberProfiles.${userId}.mood`))
    .toBe(mood);
}

/** A paused clock gives the same frames however long a screenshot takes. */
async function openPausedChat(page, partner) {
  await page.clock.install();
  await page.reload();
  await openChat(page, partner);
  await page.clock.pauseAt(Date.now() + PAUSE_MS);
}

async function runClockUntilVisible(page, locator) {
  await expect(async () => {
    await page.clock.runFor(FRAME_MS);
    expect(await locator.isVisible()).toBe(true);
  }).toPass({ intervals: [FRAME_MS], timeout: 30_000 });
}

/** An item is replayed from the timeline, so the user does not have to own it. */
async function playOwnEvent(page, { conversationId, ruby }, event, index) {
  if (event.body) return sendText(page, event.body);
  await addEvent(conversationId, ruby, event);
  const cards = getButton(getTimeline(page), /^You /);
  await runClockUntilVisible(page, cards.nth(index));
  await cards.first().dispatchEvent('click');
}

for (const [name, { place, headwearIds, listEvents }] of Object.entries(SAMPLES)) {
  for (const side of ['sender', 'receiver']) {
    test(`Clips: ${name}, seen by the ${side}`, async ({ openApp }) => {
      const friends = await createFriends();
      const { ruby, theo, conversationId } = friends;
      await adminFirestore.doc(`conversations/${conversationId}`).update(place);
      await setAppearance(conversationId, ruby, 'mood_in_love', headwearIds?.user);
      await setAppearance(conversationId, theo, 'mood_unhappy', headwearIds?.partner);
      const page = await openApp(ruby);
      await openPausedChat(page, theo);
      const sceneBox = await getScene(page).boundingBox();

      const strips = [await captureFrames(page, sceneBox, ITEM_STRIP_MS)];
      const events = side === 'sender' ? listEvents(ruby, theo) : listEvents(theo, ruby);
      for (const [index, event] of events.entries()) {
        if (side === 'sender') await playOwnEvent(page, friends, event, index);
        else await addEvent(conversationId, theo, event);
        await runClockUntilVisible(page, getButton(page, 'Skip animation'));
        strips.push(
          await captureFrames(page, sceneBox, event.body ? TEXT_STRIP_MS : ITEM_STRIP_MS),
        );
        await page.clock.fastForward(PAUSE_MS);
      }
      await saveFrameStrips(`${name}-${side}`, strips);
    });
  }
}
