import { act, screen, within } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import ActionSheet from 'react-native-actions-sheet';
import { buildOwnership } from '../../../state/testing/documents';
import { refuseNextEvent } from '../../../state/testing/refuseNextEvent';
import {
  enterText,
  pressButton,
  pressControl,
  pressSheetBackdrop,
  pressTab,
} from '../../../testing/controls';
import { advanceTime, installFakeTimers } from '../../../testing/fakeTimers';
import { TileGrid } from '../../common/tiles/TileGrid';
import { getScene, renderChat } from '../testing/renderChat';

beforeEach(installFakeTimers);

async function openDrawer(tabName) {
  await pressButton('Actions, gifts, moods and places');
  await pressTab(tabName);
}

function getPlaceNames() {
  return within(screen.getByLabelText('Drawer'))
    .getAllByText(/^(Beach|Paris)$/)
    .map(label => label.props.children);
}

it('mounts its tiles hidden before the first tap', async () => {
  await renderChat();

  await advanceTime(700);

  expect(screen.getByText('Hug', { includeHiddenElements: true })).not.toBeVisible();
});

it('lets its grid mount rows ahead once the sheet reaches the open position', async () => {
  await renderChat();
  await openDrawer('Actions');

  await act(async () => screen.UNSAFE_getByType(ActionSheet).props.onChange(100));

  expect(screen.UNSAFE_getByType(TileGrid).props.isOffScreen).toBe(false);
});

it('plays a tapped action without waiting for the server', async () => {
  const { environment } = await renderChat();
  await act(async () => environment.setOnline(false));
  await openDrawer('Actions');

  await pressButton('Hug');

  expect(getScene('You hugged Theo')).toBeOnTheScreen();
});

it('reports a failure that happens behind it', async () => {
  refuseNextEvent(await renderChat());
  await openDrawer('Actions');

  await pressButton('Hug');

  expect(screen.getByText('Not sent. Close the drawer to try again.')).toBeOnTheScreen();
});

it.each([
  { recipient: 'To: Theo', giftTo: 'theo' },
  { recipient: 'To: me', giftTo: 'ann' },
])('sends a gift "$recipient"', async ({ recipient, giftTo }) => {
  const { backend } = await renderChat({ ownership: [buildOwnership()] });
  await openDrawer('Gifts');
  await pressControl(recipient, 'radio');

  await pressButton('Kitten, 1 left');

  expect(backend.data.events).toMatchObject([{ type: 'gift', itemId: 'gift_kitten', giftTo }]);
});

it('sends a gift to the new recipient before the deferred grid has rendered again', async () => {
  const { backend } = await renderChat({ ownership: [buildOwnership()] });
  await openDrawer('Gifts');
  const staleTileProps = screen.UNSAFE_getByProps({ label: 'Kitten' }).props;
  await pressControl('To: me', 'radio');

  await act(async () => staleTileProps.onPress());

  expect(backend.data.events).toMatchObject([{ type: 'gift', giftTo: 'ann' }]);
});

it.each([
  { intervalMs: 399, expectedCount: 1 },
  { intervalMs: 400, expectedCount: 2 },
])(
  'sends $expectedCount of a gift for two taps $intervalMs ms apart',
  async ({ intervalMs, expectedCount }) => {
    const { backend } = await renderChat({ ownership: [buildOwnership({ quantity: 3 })] });
    await openDrawer('Gifts');

    await pressButton(/^Kitten, /);
    await advanceTime(intervalMs);
    await pressButton(/^Kitten, /);

    expect(backend.data.events).toHaveLength(expectedCount);
  },
);

it.each([
  { tabName: 'Gifts', tileName: /^Kitten, / },
  { tabName: 'Moods', tileName: 'Happy' },
  { tabName: 'Places', tileName: 'Paris' },
])(
  'sends one of the $tabName for a double tap that is handled late',
  async ({ tabName, tileName }) => {
    const { backend } = await renderChat({ ownership: [buildOwnership({ quantity: 3 })] });
    await openDrawer(tabName);

    await pressControl(tileName, 'button', 5000);
    await advanceTime(2000);
    await pressControl(tileName, 'button', 5150);

    expect(backend.data.events).toHaveLength(1);
  },
);

it('addresses gifts to the friend again after closing', async () => {
  await renderChat();
  await openDrawer('Gifts');
  await pressControl('To: me', 'radio');
  await pressButton('Close drawer');

  await openDrawer('Gifts');

  expect(screen.getByRole('radio', { name: 'To: Theo' })).toBeChecked();
});

it('shows the recipient during a search', async () => {
  await renderChat({ ownership: [buildOwnership()] });
  await openDrawer('Gifts');
  await pressControl('To: me', 'radio');

  await pressButton('Search gifts');
  await enterText('Search gifts', 'kittens');

  expect(screen.getByRole('radio', { name: 'To: me' })).toBeChecked();
  expect(screen.getByText('Kitten')).toBeOnTheScreen();
});

it('explains a gift that can only be used', async () => {
  await renderChat({ ownership: [buildOwnership({ quantity: 0, readyQuantity: 1 })] });

  await openDrawer('Gifts');

  expect(screen.getByText('1 ready to use')).toBeOnTheScreen();
});

it('keeps the order of its tiles while it is open', async () => {
  await renderChat();
  await openDrawer('Places');

  await pressButton('Paris');

  expect(getPlaceNames()).toEqual(['Beach', 'Paris']);
});

it('reopens with the last used item first', async () => {
  await renderChat();
  await openDrawer('Places');
  await pressButton('Paris');
  await pressButton('Close drawer');

  await openDrawer('Places');

  expect(getPlaceNames()).toEqual(['Paris', 'Beach']);
});

it('opens the Store on the same kind of item', async () => {
  await renderChat();
  await openDrawer('Gifts');

  await pressButton('Find gifts in the Store');

  expect(screen.getByRole('heading', { name: 'Store' })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Gifts' })).toBeSelected();
});

it("closes on Android's Back button", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderChat();
  await openDrawer('Actions');
  const [, onBackPress] = addListener.mock.lastCall;

  await act(async () => onBackPress());

  expect(screen.queryByLabelText('Drawer')).toBeNull();
  expect(screen.getByLabelText('Message')).toBeOnTheScreen();
});

describe('a note for a gift', () => {
  async function writeNote(text) {
    const session = await renderChat({ ownership: [buildOwnership({ quantity: 2 })] });
    await openDrawer('Gifts');
    await pressButton('Add a note');
    await enterText('Note for your next gift', text);
    return session;
  }

  it('goes with the next gift only', async () => {
    const { backend } = await writeNote(' for you ');
    await pressButton('Choose a gift');
    await advanceTime(1000);

    await pressButton('Kitten, 2 left');
    await advanceTime(1000);
    await pressButton(/^Kitten, /);

    expect(backend.data.events).toMatchObject([{ body: 'for you' }, { body: null }]);
  });

  it('keeps a text that is too long, and sends no gift with it', async () => {
    const { backend } = await writeNote('a'.repeat(123));
    await pressSheetBackdrop();
    await advanceTime(1000);

    await pressButton('Kitten, 2 left');

    expect(screen.getByText('A note can have up to 120 characters. Remove 3.')).toBeOnTheScreen();
    expect(backend.data.events).toEqual([]);
  });
});
