import { act, screen, within } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { buildOwnership } from '../../../state/testing/documents';
import { advanceTime, getScene, pressControl, renderChat } from '../testing/renderChat';

jest.useFakeTimers();

async function openDrawer(tabName) {
  await pressControl('Actions, gifts, moods and places');
  await pressControl(tabName, 'tab');
}

function getPlaceNames() {
  return within(screen.getByLabelText('Drawer'))
    .getAllByText(/^(Beach|Paris)$/)
    .map(label => label.props.children);
}

it('mounts its tiles out of sight before the first tap', async () => {
  await renderChat();

  await advanceTime(700);

  expect(screen.getByText('Hug', { includeHiddenElements: true })).not.toBeVisible();
});

it('plays a tapped action without waiting for the server', async () => {
  const { environment } = await renderChat();
  await act(async () => environment.setOnline(false));
  await openDrawer('Actions');

  await pressControl('Hug');

  expect(getScene('You hugged Theo')).toBeOnTheScreen();
});

it.each([
  { recipient: 'To: Theo', giftTo: 'theo' },
  { recipient: 'To: me', giftTo: 'ann' },
])('sends a gift "$recipient"', async ({ recipient, giftTo }) => {
  const { backend } = await renderChat({ ownership: [buildOwnership()] });
  await openDrawer('Gifts');
  await pressControl(recipient, 'radio');

  await pressControl('Kitten, 1 left');

  expect(backend.data.events).toMatchObject([{ type: 'gift', itemId: 'gift_kitten', giftTo }]);
});

it('keeps the order of its tiles while it is open', async () => {
  await renderChat();
  await openDrawer('Places');

  await pressControl('Paris');

  expect(getPlaceNames()).toEqual(['Beach', 'Paris']);
});

it('reopens with the last used item first', async () => {
  await renderChat();
  await openDrawer('Places');
  await pressControl('Paris');
  await pressControl('Close drawer');

  await openDrawer('Places');

  expect(getPlaceNames()).toEqual(['Paris', 'Beach']);
});

it('opens the Store on the same kind of item', async () => {
  await renderChat();
  await openDrawer('Gifts');

  await pressControl('Find gifts in the Store');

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
