import { AppError } from '@poppet/core';
import { act, screen } from '@testing-library/react-native';
import { getMascotReply } from '../../components/chat/practice/mascotReplies';
import { getScene, receiveEvent, renderChat } from '../../components/chat/testing/renderChat';
import { buildEvent, buildOwnership, CONVERSATION_ID } from '../../state/testing/documents';
import { holdNextCall } from '../../state/testing/holdNextCall';
import { soundEffectsToggled } from '../../state/user/preferencesSlice';
import { getButton, pressButton, pressTab, queryButton } from '../../testing/controls';
import { advanceTime, installFakeTimers } from '../../testing/fakeTimers';
import { renderScreen } from '../../testing/renderScreen';

beforeEach(installFakeTimers);

const route = { name: 'Practice' };

it('plays an action on the mascot', async () => {
  await renderScreen({ route });

  await pressButton('Poke Pip');

  expect(getScene('You poked Pip')).toBeOnTheScreen();
});

it('plays the sound effects of an action', async () => {
  const { services } = await renderScreen({ route });
  await pressButton('Poke Pip');

  await act(() => jest.advanceTimersByTimeAsync(2000));

  expect(services.audioService.playEffect).toHaveBeenCalled();
});

it('plays no sound effect when they are turned off', async () => {
  const { services, store } = await renderScreen({ route });
  await act(async () => store.dispatch(soundEffectsToggled(false)));
  await pressButton('Poke Pip');

  await act(() => jest.advanceTimersByTimeAsync(2000));

  expect(services.audioService.playEffect).not.toHaveBeenCalled();
});

it('plays a gift without spending it', async () => {
  await renderScreen({ route, ownership: [buildOwnership()] });
  await pressButton('Actions, gifts, moods and places');
  await pressTab('Gifts');

  await pressButton('Kitten, 1 left');

  expect(getScene('You sent Pip a kitten')).toBeOnTheScreen();
  expect(getButton('Kitten, 1 left')).toBeEnabled();
});

it('keeps a used pet in the scene', async () => {
  await renderScreen({ route: { ...route, params: { giftItemId: 'gift_kitten' } } });

  await pressButton('Skip animation');

  expect(getButton('Your kitten')).toBeOnTheScreen();
});

describe('the mascot', () => {
  /** Each event of the mascot starts its timer in the render after the previous event. */
  async function waitForMascot() {
    for (let index = 0; index < 7; index += 1) await advanceTime(4000);
  }

  async function pressButtons(...labels) {
    for (const label of labels) {
      await advanceTime(1000);
      await pressButton(label);
    }
  }

  it('pokes back', async () => {
    await renderScreen({ route });

    await pressButton('Poke Pip');
    await waitForMascot();

    expect(screen.getByText('Pip poked you')).toBeOnTheScreen();
  });

  it.each([
    ['HELLO', 'Hello hello! 👋'],
    ['lol', 'Haha, you crack me up'],
    ['my dog died', "I'm sorry. A real friend would want to hear that."],
    ['bonjour', 'Nice! Now try “lol”'],
  ])('answers "%s"', (body, expected) => {
    expect(getMascotReply({ type: 'text', body }, 0)).toEqual({ type: 'text', body: expected });
  });

  it('leads through the drawer, moods and places without sending anything', async () => {
    const { store } = await renderScreen({ route });

    await pressButtons('Poke Pip', 'Say hi', 'Pick an action', 'Hug');
    await pressButtons('Pick a mood', 'Happy', 'Pick a place', 'Park');
    await waitForMascot();

    expect(screen.getByText("That's it! Now try it on a real friend.")).toBeOnTheScreen();
    expect(store.getState().outbox.entries).toEqual([]);
  });
});

describe('sharing an animation', () => {
  const responses = { exportClip: { url: 'https://example.com/clips/1.gif' } };
  const HUG = buildEvent({
    clientId: 'hug',
    type: 'action',
    itemId: 'action_hug',
    body: null,
    createdAt: 5000,
  });

  async function pokeMascot() {
    const { backend, services } = await renderScreen({ route, responses });
    await pressButton('Poke Pip');
    return {
      exportClip: backend.endpoints.exportClip,
      shareImage: services.shareService.shareImage,
    };
  }

  it('opens the share sheet with the downloaded GIF of the latest item', async () => {
    const { exportClip, shareImage } = await pokeMascot();

    await pressButton('Share a GIF');

    expect(exportClip.mock.lastCall[0]).toMatchObject({
      itemId: 'action_poke',
      placeId: 'place_beach',
    });
    expect(shareImage).toHaveBeenCalledWith(expect.stringMatching(/^file:.*\.gif$/));
  });

  it('shares nothing after Cancel', async () => {
    const { exportClip, shareImage } = await pokeMascot();
    const heldCall = holdNextCall(exportClip);
    await pressButton('Share a GIF');

    await pressButton('Cancel');
    await act(heldCall.release);

    expect(shareImage).not.toHaveBeenCalled();
  });

  it('shares after a failure and Try again', async () => {
    const { exportClip, shareImage } = await pokeMascot();
    exportClip.mockRejectedValueOnce(new AppError('timeout', 'no response'));
    await pressButton('Share a GIF');
    expect(screen.getByText("Couldn't make your GIF")).toBeOnTheScreen();

    await pressButton('Try again');

    expect(shareImage).toHaveBeenCalledTimes(1);
  });

  it('exports the event that played last in a chat', async () => {
    const session = await renderChat({ responses });
    await receiveEvent(session, HUG);

    await pressButton('Share a GIF');

    expect(session.backend.endpoints.exportClip.mock.lastCall[0]).toMatchObject({
      conversationId: CONVERSATION_ID,
      clientId: 'hug',
    });
  });

  it('offers no GIF in a match chat', async () => {
    const session = await renderChat({ conversation: { isMatch: true } });

    await receiveEvent(session, HUG);

    expect(queryButton('Share a GIF')).toBeNull();
  });
});
