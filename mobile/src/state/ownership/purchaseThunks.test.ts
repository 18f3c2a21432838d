import { AppError } from '@poppet/core';
import { sendItem } from '../outbox/sendThunks';
import { createTestSession } from '../testing/createTestSession';
import { buildConversation, buildOwnership } from '../testing/documents';
import { purchaseItem } from './purchaseThunks';

async function createSessionWithFailedPurchase() {
  const session = await createTestSession({
    conversations: [buildConversation()],
    ownership: [buildOwnership()],
  });
  session.backend.endpoints.purchase.mockRejectedValueOnce(new AppError('timeout', 'no reply'));
  await expect(session.dispatch(purchaseItem('gift_kitten'))).rejects.toThrow('no reply');
  return session;
}

function getRequestIds({ backend }) {
  return backend.endpoints.purchase.mock.calls.map(([{ requestId }]) => requestId);
}

it('reuses the requestId after a restart', async () => {
  const session = await createSessionWithFailedPurchase();
  await session.stop();
  const restartedSession = await session.restart();

  await restartedSession.dispatch(purchaseItem('gift_kitten'));

  const [firstId, secondId] = getRequestIds(session);
  expect(secondId).toBe(firstId);
});

it('uses a new requestId for another item', async () => {
  const session = await createSessionWithFailedPurchase();

  await session.dispatch(purchaseItem('gift_candy'));

  expect(new Set(getRequestIds(session)).size).toBe(2);
});

it('uses a new requestId after the user has spent the gift', async () => {
  const session = await createSessionWithFailedPurchase();
  await session.dispatch(sendItem('ann_theo', { type: 'gift_use', itemId: 'gift_kitten' }));

  await session.dispatch(purchaseItem('gift_kitten'));

  expect(new Set(getRequestIds(session)).size).toBe(2);
});
