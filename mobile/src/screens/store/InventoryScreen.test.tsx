import { screen } from '@testing-library/react-native';
import { buildConversation, buildOwnership } from '../../state/testing/documents';
import { getButton, pressButton, queryButton } from '../../testing/controls';
import { installFakeTimers } from '../../testing/fakeTimers';
import { renderScreen } from '../../testing/renderScreen';

beforeEach(installFakeTimers);

function renderInventory({ params, ...options } = {}) {
  return renderScreen({
    route: { name: 'Inventory', params },
    ownership: [buildOwnership()],
    conversations: [buildConversation()],
    ...options,
  });
}

it('shows the ready quantity as part of the total', async () => {
  await renderInventory({ ownership: [buildOwnership({ quantity: 2, readyQuantity: 1 })] });

  expect(screen.getByText('×3')).toBeOnTheScreen();
  expect(screen.getByText('1 ready to use')).toBeOnTheScreen();
});

it('is empty when the last gift is spent', async () => {
  await renderInventory({ ownership: [buildOwnership({ quantity: 0 })] });

  expect(screen.getByText('No gifts yet')).toBeOnTheScreen();
});

it('uses a gift in the current chat', async () => {
  const { backend } = await renderInventory({ params: { conversationId: 'ann_theo' } });

  await pressButton('Use Kitten');

  expect(backend.endpoints.consumeGift).toHaveBeenCalledWith(
    expect.objectContaining({ conversationId: 'ann_theo', itemId: 'gift_kitten' }),
  );
});

it('offers the active chats when there is no current chat', async () => {
  await renderInventory({
    conversations: [
      buildConversation(),
      buildConversation({ partnerId: 'mika', status: 'read_only' }),
    ],
  });

  await pressButton('Use Kitten');

  expect(getButton('Theo')).toBeOnTheScreen();
  expect(queryButton('Mika')).toBeNull();
});

it('asks for another chat when the current one is read-only', async () => {
  await renderInventory({
    params: { conversationId: 'ann_theo' },
    conversations: [
      buildConversation({ status: 'read_only' }),
      buildConversation({ partnerId: 'mika' }),
    ],
  });

  await pressButton('Use Kitten');

  expect(screen.getByRole('heading', { name: 'Choose a chat' })).toBeOnTheScreen();
});

it('uses a gift in the practice chat when the user has no chat', async () => {
  await renderInventory({ conversations: [] });

  await pressButton('Use Kitten');

  expect(screen.getByText('You cuddled a kitten')).toBeOnTheScreen();
});
