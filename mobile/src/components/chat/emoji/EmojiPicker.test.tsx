import {
  act,
  fireEventAsync,
  isHiddenFromAccessibility,
  screen,
  within,
} from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { getButton, pressButton, pressControl, pressTab } from '../../../testing/controls';
import { installFakeTimers } from '../../../testing/fakeTimers';
import { renderChat } from '../testing/renderChat';

beforeEach(installFakeTimers);
afterEach(() => jest.restoreAllMocks());

const getField = () => screen.getByLabelText('Message');
const queryMenu = () => screen.queryByLabelText('Skin tones');
const longPressEmoji = emoji =>
  fireEventAsync(getButton(emoji), 'longPress', { nativeEvent: { pageX: 30, pageY: 600 } });

async function renderPeopleEmojis() {
  await renderChat();
  await pressButton('Show emojis');
  await pressTab('People & Body');
}

async function selectSkinTone(emoji, skinToneName) {
  await longPressEmoji(emoji);
  await pressControl(skinToneName, 'radio');
}

it('inserts an emoji in the tone chosen after a long press', async () => {
  await renderPeopleEmojis();

  await selectSkinTone('👋', 'Dark skin tone');

  expect(getField()).toHaveDisplayValue('👋🏿');
  expect(queryMenu()).toBeNull();
});

it('shows the other emojis in the chosen tone', async () => {
  await renderPeopleEmojis();

  await selectSkinTone('👋', 'Dark skin tone');

  expect(getButton('👍🏿')).toBeOnTheScreen();
});

it('lists a recent emoji once, in its last tone', async () => {
  await renderPeopleEmojis();
  await selectSkinTone('👋', 'Dark skin tone');
  await selectSkinTone('👋🏿', 'Light skin tone');
  await fireEventAsync(getField(), 'focus');

  await pressButton('Show emojis');

  expect(screen.getAllByRole('button', { name: /👋/ })).toEqual([getButton('👋🏻')]);
});

it('offers the tones as screen reader actions', async () => {
  await renderPeopleEmojis();

  await fireEventAsync(getButton('👋'), 'accessibilityAction', {
    nativeEvent: { actionName: 'Medium skin tone' },
  });

  expect(getField()).toHaveDisplayValue('👋🏽');
});

it('passes a tap to a category while the keyboard is open', async () => {
  await renderPeopleEmojis();

  const categoryTabs = screen
    .UNSAFE_getAllByProps({ role: 'tablist', horizontal: true })
    .find(tabList => !isHiddenFromAccessibility(tabList));

  expect(categoryTabs.props.keyboardShouldPersistTaps).toBe('handled');
});

it('confines VoiceOver to the menu', async () => {
  await renderPeopleEmojis();

  await longPressEmoji('👋');

  const modalView = screen.UNSAFE_getByProps({ accessibilityViewIsModal: true });
  expect(within(modalView).getByLabelText('Skin tones')).toBeOnTheScreen();
});

it('hides the screens from TalkBack while the menu is open', async () => {
  await renderPeopleEmojis();

  await longPressEmoji('👋');

  const screensView = screen.getByTestId('screens', { includeHiddenElements: true });
  expect(screensView).toHaveProp('importantForAccessibility', 'no-hide-descendants');
});

it('inserts nothing when a tap outside closes the menu', async () => {
  await renderPeopleEmojis();
  await longPressEmoji('👋');

  await pressButton('Close');

  expect(queryMenu()).toBeNull();
  expect(getField()).toHaveDisplayValue('');
});

it("closes only the menu on Android's Back", async () => {
  await renderPeopleEmojis();
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await longPressEmoji('👋');
  const [, pressBack] = addBackListener.mock.lastCall;

  await act(async () => pressBack());

  expect(queryMenu()).toBeNull();
  expect(getButton('👋')).toBeOnTheScreen();
});
