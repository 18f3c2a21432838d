import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { getServerBodies } from '../../../state/testing/createChatSession';
import { pressControl, renderChat, typeMessage } from '../testing/renderChat';

jest.useFakeTimers();

const getField = () => screen.getByLabelText('Message');

describe('text', () => {
  it('sends one copy for a double tap', async () => {
    const session = await renderChat();
    await typeMessage('hi');
    const sendButton = screen.getByRole('button', { name: 'Send' });

    await act(async () => {
      fireEvent.press(sendButton);
      fireEvent.press(sendButton);
    });

    expect(getServerBodies(session)).toEqual(['hi']);
  });

  it('plays a haptic on sending', async () => {
    const { services } = await renderChat();
    await typeMessage('hi');

    await pressControl('Send');

    expect(services.hapticsService.playHaptic).toHaveBeenCalledWith('light');
  });

  it('keeps a text over the limit and says how much to remove', async () => {
    await renderChat();

    await typeMessage('a'.repeat(1003));

    expect(getField()).toHaveDisplayValue('a'.repeat(1003));
    expect(screen.getByRole('alert')).toHaveTextContent(
      'A message can have up to 1000 characters. Remove 3.',
    );
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('restores the draft when the chat reopens', async () => {
    await renderChat();
    await typeMessage('half a thought');

    await pressControl('Back');
    await pressControl(/^Chat with Theo/);

    expect(getField()).toHaveDisplayValue('half a thought');
  });
});

describe('action chip', () => {
  it('sends the action in place of its name', async () => {
    const { backend } = await renderChat();
    await typeMessage('Hug!');

    await pressControl('Act it out: Hug');

    expect(backend.data.events).toMatchObject([{ type: 'action', itemId: 'action_hug' }]);
    expect(getField()).toHaveDisplayValue('');
  });

  it('keeps a draft that has other words', async () => {
    await renderChat();
    await typeMessage('you need a hug');

    await pressControl('Act it out: Hug');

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
    await pressControl('Show emojis');

    await pressControl('😀');
    await pressControl('😂');

    expect(getField()).toHaveDisplayValue('a😀😂b');
  });

  it('reopens on the recent emojis', async () => {
    await renderChat();
    await pressControl('Show emojis');
    await pressControl('Food & Drink', 'tab');
    await pressControl('🍉');
    await fireEventAsync(getField(), 'focus');

    await pressControl('Show emojis');

    expect(screen.getByRole('tab', { name: 'Recent' })).toBeSelected();
    expect(screen.getByRole('button', { name: '🍉' })).toBeOnTheScreen();
  });
});
