import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { getServerBodies } from '../../../state/testing/createChatSession';
import { getButton, pressButton, pressTab } from '../../../testing/controls';
import { installFakeTimers } from '../../../testing/fakeTimers';
import { renderChat, typeMessage } from '../testing/renderChat';

beforeEach(installFakeTimers);

const getField = () => screen.getByLabelText('Message');

describe('text', () => {
  it('sends one copy for a double tap', async () => {
    const session = await renderChat();
    await typeMessage('hi');
    const sendButton = getButton('Send');

    await act(async () => {
      fireEvent.press(sendButton);
      fireEvent.press(sendButton);
    });

    expect(getServerBodies(session)).toEqual(['hi']);
  });

  it('plays a haptic on sending', async () => {
    const { services } = await renderChat();
    await typeMessage('hi');

    await pressButton('Send');

    expect(services.hapticsService.playHaptic).toHaveBeenCalledWith('light');
  });

  it('refuses a text over the length limit without truncating it', async () => {
    await renderChat();

    await typeMessage('a'.repeat(1003));

    expect(getField()).toHaveDisplayValue('a'.repeat(1003));
    expect(screen.getByRole('alert')).toHaveTextContent(
      'A message can have up to 1000 characters. Remove 3.',
    );
    expect(getButton('Send')).toBeDisabled();
  });

  it('restores the draft when the chat reopens', async () => {
    await renderChat();
    await typeMessage('half a thought');

    await pressButton('Back');
    await pressButton(/^Chat with Theo/);

    expect(getField()).toHaveDisplayValue('half a thought');
  });
});

describe('action chip', () => {
  it('sends the action instead of its name', async () => {
    const { backend } = await renderChat();
    await typeMessage('Hug!');

    await pressButton('Act it out: Hug');

    expect(backend.data.events).toMatchObject([{ type: 'action', itemId: 'action_hug' }]);
    expect(getField()).toHaveDisplayValue('');
  });

  it('keeps a draft that has other words', async () => {
    await renderChat();
    await typeMessage('you need a hug');

    await pressButton('Act it out: Hug');

    expect(getField()).toHaveDisplayValue('you need a hug');
  });
});

describe('emoji picker', () => {
  it('inserts each emoji at the cursor', async () => {
    await renderChat();
    await typeMessage('ab');
    await fireEventAsync(getField(), 'selectionChange', {
      nativeEvent: { selection: { start: 1, end: 1 } },
    });
    await pressButton('Show emojis');

    await pressButton('😀');
    await pressButton('😂');

    expect(getField()).toHaveDisplayValue('a😀😂b');
  });

  it('reopens on the recent emojis', async () => {
    await renderChat();
    await pressButton('Show emojis');
    await pressTab('Food & Drink');
    await pressButton('🍉');
    await fireEventAsync(getField(), 'focus');

    await pressButton('Show emojis');

    expect(screen.getByRole('tab', { name: 'Recent' })).toBeSelected();
    expect(getButton('🍉')).toBeOnTheScreen();
  });
});
