import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { buildEvent, buildOwnership } from '../../../state/testing/documents';
import { getButton, pressButton, pressControl, queryButton } from '../../../testing/controls';
import { advanceTime, installFakeTimers } from '../../../testing/fakeTimers';
import { LiveCompanion } from '../../scene/live/LiveCompanion';
import { getScene, receiveEvent, renderChat } from '../testing/renderChat';

beforeEach(installFakeTimers);

const DAY_MS = 86_400_000;
const GIFT = { type: 'gift', itemId: 'gift_kitten', body: 'for you', createdAt: 500 };

const queryCompanion = () => screen.UNSAFE_queryByType(LiveCompanion.type);
const listMenuItems = () =>
  screen.getAllByRole('menuitem').map(({ props }) => props.accessibilityLabel);

function renderWithChick(usedAt = Date.now()) {
  return renderChat({ conversation: { companions: { theo: { itemId: 'gift_egg', usedAt } } } });
}

describe('a companion', () => {
  it('reacts to a tap', async () => {
    await renderWithChick();

    await pressButton("Theo's chick");

    expect(getScene("Theo's chick hops")).toBeOnTheScreen();
  });

  it('is removed from the open chat 24 hours after its use', async () => {
    await renderWithChick(Date.now() - DAY_MS + 1000);
    expect(queryCompanion()).not.toBeNull();

    await advanceTime(1000);

    expect(queryCompanion()).toBeNull();
  });

  it('appears when the clip of its use ends', async () => {
    const session = await renderChat();
    await receiveEvent(
      session,
      buildEvent({ type: 'gift_use', itemId: 'gift_kitten', body: null, createdAt: Date.now() }),
    );
    expect(queryCompanion()).toBeNull();

    await pressButton('Skip animation');

    expect(queryCompanion()).not.toBeNull();
  });
});

describe('a tap on an avatar', () => {
  it('plays another reaction each time', async () => {
    await renderChat();

    await pressButton("Theo's avatar");
    expect(getScene("Theo's avatar giggles")).toBeOnTheScreen();
    await pressButton('Your avatar');
    expect(getScene('Your avatar waves')).toBeOnTheScreen();
  });

  it('sends nothing', async () => {
    const { backend } = await renderChat();

    await pressButton("Theo's avatar");

    expect(backend.data.events).toEqual([]);
  });
});

describe('a long press on the partner', () => {
  const longPressPartner = () => fireEventAsync(getButton("Theo's avatar"), 'longPress');

  it('sends the chosen action', async () => {
    const { backend } = await renderChat();
    await longPressPartner();

    await pressControl('Hug', 'menuitem');

    expect(backend.data.events).toMatchObject([{ type: 'action', itemId: 'action_hug' }]);
  });

  it('offers four actions, the most recent first', async () => {
    await renderChat();
    await longPressPartner();
    const fourthName = listMenuItems()[3];
    await pressControl(fourthName, 'menuitem');
    await pressButton('Skip animation');

    await longPressPartner();

    expect(listMenuItems()).toHaveLength(4);
    expect(listMenuItems()[0]).toBe(fourthName);
  });

  it('has an equivalent for screen readers', async () => {
    await renderChat();

    await fireEventAsync(getButton("Theo's avatar"), 'accessibilityAction', {
      nativeEvent: { actionName: 'longpress' },
    });

    expect(listMenuItems()).toHaveLength(4);
  });

  it('hides the chat from screen readers', async () => {
    await renderChat();

    await longPressPartner();

    expect(queryButton('Chat options')).toBeNull();
  });

  it('offers nothing in a read-only chat', async () => {
    await renderChat({ conversation: { status: 'read_only', closedReason: 'friend_removed' } });

    await longPressPartner();

    expect(queryButton('Close quick actions')).toBeNull();
  });
});

describe('the note of a gift', () => {
  it('is masked in the scene and on the card of a match chat', async () => {
    const session = await renderChat({ conversation: { isMatch: true } });

    await receiveEvent(
      session,
      buildEvent({ ...GIFT, giftTo: 'ann', body: 'oh shit', createdAt: 5000 }),
    );

    expect(screen.getAllByText(/^“?oh /, { includeHiddenElements: true })).toHaveLength(2);
    expect(screen.queryByText(/shit/, { includeHiddenElements: true })).toBeNull();
  });

  it.each([true, false])(
    'is removed from its card, which stays, with isOnline %s',
    async isOnline => {
      const { environment } = await renderChat({
        events: [buildEvent({ ...GIFT, senderId: 'ann', giftTo: 'theo' })],
        ownership: [buildOwnership()],
      });
      await act(async () => environment.setOnline(isOnline));
      await fireEventAsync(getButton('You sent Theo a kitten: “for you”. Replay'), 'longPress');

      await pressButton(/^Remove note/);
      await advanceTime(1000);

      expect(getButton('You sent Theo a kitten. Replay')).toBeOnTheScreen();
    },
  );
});
