import { fireEventAsync, screen } from '@testing-library/react-native';
import { buildConversation, buildEvent } from '../../state/testing/documents';
import { renderScreen } from '../../testing/renderScreen';

const pressButton = name => fireEventAsync.press(screen.getByRole('button', { name }));

function renderChat(conversationFields = {}) {
  return renderScreen({ conversations: [buildConversation(conversationFields)] });
}

describe('ChatsScreen', () => {
  it('summarizes the last event', async () => {
    await renderChat({
      lastEvent: buildEvent({ type: 'gift', body: null, itemId: 'gift_kitten', giftTo: 'ann' }),
    });

    expect(screen.getByText('sent you a kitten')).toBeOnTheScreen();
  });

  it('masks profanity in the summary of a match', async () => {
    await renderChat({ isMatch: true, lastEvent: buildEvent({ body: 'oh shit' }) });

    expect(screen.getByText('oh ****')).toBeOnTheScreen();
  });

  it('caps the unread badge at 99+', async () => {
    await renderChat({ unread: { ann: 100 } });

    expect(screen.getByText('99+')).toBeOnTheScreen();
  });

  it('reports a search without results', async () => {
    await renderChat();

    await fireEventAsync.changeText(screen.getByLabelText('Search chats'), 'Mika');

    expect(screen.getByText('No chats with that name.')).toBeOnTheScreen();
  });

  it('sets the mood from the picker', async () => {
    const { backend } = await renderChat();

    await pressButton('Your mood');
    await pressButton('Happy');

    expect(backend.endpoints.setMood).toHaveBeenCalledWith({ itemId: 'mood_happy' });
  });
});
