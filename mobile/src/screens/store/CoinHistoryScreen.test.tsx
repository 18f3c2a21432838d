import { AppError } from '@poppet/core';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { PAGE_SIZE } from '../../api/firebaseClient';
import { pressButton } from '../../testing/controls';
import { installFakeTimers } from '../../testing/fakeTimers';
import { renderScreen } from '../../testing/renderScreen';

beforeEach(installFakeTimers);

const TWO_PAGES = Array.from({ length: PAGE_SIZE + 1 }, (_, index) =>
  buildEntry({ createdAt: index }),
);

function buildEntry({ createdAt = 1, ...fields }) {
  return {
    id: `entry-${createdAt}`,
    delta: 10,
    reason: 'daily_login',
    refId: null,
    createdAt,
    ...fields,
  };
}

async function renderHistory(coinLedger) {
  const { backend } = await renderScreen({ route: { name: 'CoinHistory' }, coinLedger });
  return { backend, getPage: backend.firebaseClient.queries.getCoinLedgerPage };
}

const scrollToEnd = () => fireEventAsync(screen.getByText(/^\d+ coins$/), 'endReached');

it('shows the item and the price of a purchase', async () => {
  await renderHistory([buildEntry({ reason: 'purchase', refId: 'gift_kitten', delta: -30 })]);

  expect(screen.getByText('Kitten')).toBeOnTheScreen();
  expect(screen.getByText('−30')).toBeOnTheScreen();
});

it('shows an entry that arrives while it is open', async () => {
  const { backend } = await renderHistory([buildEntry({ createdAt: 1 })]);
  backend.data.coinLedger.push(
    buildEntry({ createdAt: 2, reason: 'first_invite_joined', delta: 50 }),
  );

  await act(async () => backend.updateUser({ coins: 150 }));

  expect(screen.getByText('Invite bonus')).toBeOnTheScreen();
});

it('continues after the oldest loaded entry', async () => {
  const { getPage } = await renderHistory(TWO_PAGES);

  await scrollToEnd();

  expect(getPage).toHaveBeenLastCalledWith('ann', expect.objectContaining({ id: 'entry-1' }));
});

it('requests nothing after the last page', async () => {
  const { getPage } = await renderHistory(TWO_PAGES);
  await scrollToEnd();

  await scrollToEnd();

  expect(getPage).toHaveBeenCalledTimes(2);
});

it('retries a page that failed', async () => {
  const { getPage } = await renderHistory(TWO_PAGES);
  getPage.mockRejectedValueOnce(new AppError('timeout', 'no reply'));
  await scrollToEnd();

  await pressButton('Try again');

  expect(getPage).toHaveBeenCalledTimes(3);
  expect(screen.queryByText("Couldn't load more")).toBeNull();
});

it('loads after a reconnect what failed offline', async () => {
  const { backend, environment } = await renderScreen({ route: { name: 'CoinHistory' } });
  backend.data.coinLedger.push(buildEntry({ delta: 7 }));
  await act(async () => {
    environment.setOnline(false);
    backend.resumeListeners();
    backend.updateUser({ coins: 107 });
  });
  expect(screen.getByText("Couldn't load your coin history")).toBeOnTheScreen();

  await act(async () => environment.setOnline(true));

  expect(screen.getByText('+7')).toBeOnTheScreen();
});
