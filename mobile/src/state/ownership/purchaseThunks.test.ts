import { AppError } from '@poppet/core';
import { sendItem } from '../composer/sendThunks';
import { createTestSession } from '../testing/createTestSession';
import { buildConversation, buildOwnership } from '../testing/documents';
import { mockEndpoints } from '../testing/fakeBackend';
import { preparePurchase, purchaseItem } from './purchaseThunks';

mockEndpoints({ purchase: { coins: 0 } });

const REQUEST = { itemId: 'gift_kitten', requestId: 'request-1' };
const CHARGED_OWNERSHIP = [buildOwnership({ quantity: 2, appliedClientIds: ['request-1'] })];
const TIMEOUT_ERROR = new AppError('timeout', 'no reply');

let session;

function getNextRequestId({ store }, itemId = 'gift_kitten') {
  return store.dispatch(preparePurchase(itemId)).requestId;
}

beforeEach(async () => {
  session = await createTestSession({
    conversations: [buildConversation()],
    ownership: [buildOwnership()],
  });
});

it('resolves if the listener reports the purchase and the reply is lost', async () => {
  session.backend.endpoints.purchase.mockImplementationOnce(async () => {
    session.backend.update({ ownership: CHARGED_OWNERSHIP });
    throw TIMEOUT_ERROR;
  });

  await expect(session.dispatch(purchaseItem(REQUEST))).resolves.toBeUndefined();
});

describe('after a timeout', () => {
  beforeEach(async () => {
    session.backend.endpoints.purchase.mockRejectedValueOnce(TIMEOUT_ERROR);
    await expect(session.dispatch(purchaseItem(REQUEST))).rejects.toThrow('no reply');
  });

  it('reuses the requestId after a restart', async () => {
    await session.stop();

    expect(getNextRequestId(await session.restart())).toBe('request-1');
  });

  it('reuses the requestId after the user spends a gift that they already had', async () => {
    await session.dispatch(sendItem('ann_theo', { type: 'gift_use', itemId: 'gift_kitten' }));

    expect(getNextRequestId(session)).toBe('request-1');
  });

  it('reuses the requestId after a friend sends the same gift', () => {
    session.backend.update({ ownership: [buildOwnership({ quantity: 2 })] });

    expect(getNextRequestId(session)).toBe('request-1');
  });

  it('uses a new requestId for another item', () => {
    expect(getNextRequestId(session, 'gift_candy')).not.toBe('request-1');
  });

  it('uses a new requestId after the listener reports the purchase', () => {
    session.backend.update({ ownership: CHARGED_OWNERSHIP });

    expect(getNextRequestId(session)).not.toBe('request-1');
  });
});
