import { AppError, findItem } from '@poppet/core';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { buildConversation, buildOwnership } from '../../state/testing/documents';
import { mockEndpoints } from '../../state/testing/fakeBackend';
import { holdNextCall } from '../../state/testing/holdNextCall';
import {
  enterText,
  pressButton,
  pressConfirmButton,
  pressSheetBackdrop,
  pressTab,
  queryButton,
} from '../../testing/controls';
import { installFakeTimers } from '../../testing/fakeTimers';
import { renderScreen } from '../../testing/renderScreen';

mockEndpoints({ purchase: { coins: 0 }, saveAvatar: null, setMood: null });

beforeEach(installFakeTimers);

const countRequestIds = ({ endpoints }) =>
  new Set(endpoints.purchase.mock.calls.map(([{ requestId }]) => requestId)).size;

function renderItem(itemId, options) {
  const params = { kind: findItem(itemId).kind, itemId };
  return renderScreen({ route: { name: 'StoreOverlay', params }, ...options });
}

async function buyOpenItem() {
  await pressButton(/^Buy for/);
  await pressConfirmButton('Confirm');
}

async function closeSheet() {
  await pressSheetBackdrop();
  await act(() => jest.runOnlyPendingTimersAsync());
}

function reportOwnership(backend, itemId) {
  return act(async () => backend.update({ ownership: [buildOwnership({ itemId })] }));
}

describe('browsing', () => {
  it("offers to send or to buy the day's free action", async () => {
    jest.setSystemTime(new Date('2027-01-09T12:00Z'));
    await renderScreen({ tab: 'Store' });

    await pressButton('Free today: Bear hug');

    expect(queryButton('Send it')).toBeOnTheScreen();
    expect(queryButton('Buy for 40 coins')).toBeOnTheScreen();
  });

  it('shows how many of a gift the user has', async () => {
    await renderScreen({
      tab: 'Store',
      ownership: [buildOwnership({ quantity: 2, readyQuantity: 1 })],
    });

    await pressTab('Gifts');

    expect(queryButton('Kitten, 30 coins, you have 3')).toBeOnTheScreen();
  });

  it('marks a pack as owned when all of its items are', async () => {
    const ownership = findItem('pack_headbands').packItemIds.map(itemId =>
      buildOwnership({ itemId }),
    );
    await renderScreen({ tab: 'Store', ownership });

    await pressTab('Packs');

    expect(queryButton('Headbands, owned')).toBeOnTheScreen();
  });

  it('shows the progress toward the streak reward', async () => {
    await renderScreen({ tab: 'Store', dailyActivity: { eventCount: 14 } });

    expect(screen.getByText('Send 6 more messages today for +5')).toBeOnTheScreen();
  });

  it('does not sell an owned item again', async () => {
    await renderItem('mood_cool', { ownership: [buildOwnership({ itemId: 'mood_cool' })] });

    expect(screen.getByText('Mood · Owned')).toBeOnTheScreen();
    expect(queryButton(/^Buy for/)).toBeNull();
  });
});

describe('buying', () => {
  it('completes a purchase whose price equals the balance', async () => {
    const { services } = await renderItem('gift_kitten', { user: { coins: 30 } });

    await buyOpenItem();

    expect(screen.getByText("It's yours!")).toBeOnTheScreen();
    expect(services.hapticsService.playHaptic).toHaveBeenCalledWith('success');
  });

  it('shows how many coins are missing', async () => {
    await renderItem('action_fireworks', { user: { coins: 30 } });

    await pressButton('Buy for 50 coins');

    expect(screen.getByText('You have 30 coins and need 20 more.')).toBeOnTheScreen();
  });

  it('needs a connection', async () => {
    const { environment } = await renderItem('gift_kitten');
    await act(async () => environment.setOnline(false));

    await pressButton('Buy for 30 coins');

    expect(screen.getByText('Connection needed')).toBeOnTheScreen();
  });

  it('does not buy on a double tap that starts on Buy', async () => {
    const { backend } = await renderItem('gift_kitten');

    await pressButton('Buy for 30 coins');
    await pressButton('Confirm');

    expect(backend.endpoints.purchase).not.toHaveBeenCalled();
  });

  it('ignores a second tap on Confirm', async () => {
    const { backend } = await renderItem('gift_kitten');
    holdNextCall(backend.endpoints.purchase);
    await buyOpenItem();

    await pressButton('Confirm');

    expect(backend.endpoints.purchase).toHaveBeenCalledTimes(1);
  });

  it('reports a failure that arrives after the sheet has closed', async () => {
    const { backend } = await renderItem('gift_kitten');
    const reply = holdNextCall(backend.endpoints.purchase);
    await buyOpenItem();
    await closeSheet();

    await act(() => reply.reject(new AppError('timeout', 'no reply')));

    expect(screen.getByText('That took too long. Try again.')).toBeOnTheScreen();
  });

  it('reports a success that arrives after the sheet has closed', async () => {
    const { backend } = await renderItem('gift_kitten');
    const reply = holdNextCall(backend.endpoints.purchase);
    await buyOpenItem();
    await closeSheet();

    await act(() => reply.release());

    expect(screen.getByText('You bought Kitten')).toBeOnTheScreen();
  });

  it('reuses the requestId for a retry after a timeout', async () => {
    const { backend } = await renderItem('gift_kitten');
    backend.endpoints.purchase.mockRejectedValueOnce(new AppError('timeout', 'no reply'));
    await buyOpenItem();

    await pressButton('Confirm');

    expect(backend.endpoints.purchase).toHaveBeenCalledTimes(2);
    expect(countRequestIds(backend)).toBe(1);
  });

  it('reuses the requestId of a timeout on another Store screen', async () => {
    const { backend } = await renderItem('gift_kitten', { tab: 'Store' });
    backend.endpoints.purchase.mockRejectedValueOnce(new AppError('timeout', 'no reply'));
    await buyOpenItem();
    await closeSheet();
    await pressButton('Back');

    await pressTab('Gifts');
    await pressButton('Kitten, 30 coins');
    await buyOpenItem();

    expect(backend.endpoints.purchase).toHaveBeenCalledTimes(2);
    expect(countRequestIds(backend)).toBe(1);
  });

  it('uses a new requestId for a second purchase of a gift', async () => {
    const { backend } = await renderItem('gift_kitten');
    await buyOpenItem();
    await pressButton('Done');
    await fireEventAsync.press(
      screen.getByLabelText('Kitten, 30 coins', { includeHiddenElements: true }),
    );

    await buyOpenItem();

    expect(countRequestIds(backend)).toBe(2);
  });
});

describe('the step after a purchase', () => {
  it('sends a gift to the partner of the chosen chat', async () => {
    const { backend } = await renderItem('gift_kitten', {
      ownership: [buildOwnership()],
      conversations: [buildConversation(), buildConversation({ partnerId: 'mika' })],
    });
    await buyOpenItem();

    await pressButton('Send it');
    await pressButton('Mika');

    expect(backend.endpoints.sendGift).toHaveBeenCalledWith(
      expect.objectContaining({
        conversationId: 'ann_mika',
        itemId: 'gift_kitten',
        giftTo: 'mika',
      }),
    );
  });

  it('sends a gift with a note', async () => {
    const { backend } = await renderItem('gift_kitten', {
      ownership: [buildOwnership()],
      conversations: [buildConversation()],
    });
    await pressButton('Add a note');
    await enterText('Note for your gift', ' for you ');

    await pressButton('Send it');
    await pressButton('Theo');

    expect(backend.endpoints.sendGift).toHaveBeenCalledWith(
      expect.objectContaining({ itemId: 'gift_kitten', giftTo: 'theo', body: 'for you' }),
    );
  });

  it('sends to the chat under the Store without asking', async () => {
    const { backend } = await renderScreen({
      route: { name: 'Chat', params: { conversationId: 'ann_theo' } },
      ownership: [buildOwnership()],
      conversations: [buildConversation()],
    });
    await pressButton('Inventory');
    await pressButton('Get more gifts');
    await pressButton(/^Kitten/);

    await pressButton('Send to Theo');

    expect(backend.endpoints.sendGift).toHaveBeenCalledWith(
      expect.objectContaining({ giftTo: 'theo' }),
    );
  });

  it('waits until the ownership listener reports the item', async () => {
    await renderItem('gift_kitten', { conversations: [buildConversation()] });

    await buyOpenItem();

    expect(queryButton('Send it')).toBeBusy();
  });

  it('sets a mood', async () => {
    const { backend } = await renderItem('mood_cool');
    await buyOpenItem();
    await reportOwnership(backend, 'mood_cool');

    await pressButton('Set as my mood');

    expect(backend.endpoints.setMood).toHaveBeenCalledWith({ itemId: 'mood_cool' });
  });

  it('tries on the previewed item of a pack', async () => {
    const { backend } = await renderItem('pack_headbands');
    await buyOpenItem();
    await reportOwnership(backend, 'headwear_bunny_ears');
    await pressButton('Preview Bunny ears, owned');

    await pressButton('Wear it');
    await pressButton('Save');

    const [{ avatar }] = backend.endpoints.saveAvatar.mock.lastCall;
    expect(avatar.slots.headwear).toBe('headwear_bunny_ears');
  });
});

it('announces the streak reward when it is paid', async () => {
  const { backend } = await renderScreen();

  await act(async () => backend.updateUser({ lastStreakRewardDay: '2027-01-09' }));

  expect(screen.getByText(/^\+5 coins for/)).toBeOnTheScreen();
});
