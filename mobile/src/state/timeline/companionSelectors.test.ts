import { AppError } from '@poppet/core';
import { sendItem } from '../composer/sendThunks';
import { createTestSession } from '../testing/createTestSession';
import { buildConversation, buildOwnership, CONVERSATION_ID, USER_ID } from '../testing/documents';
import { flushPromises } from '../testing/flushPromises';
import { selectCompanion } from './companionSelectors';
import { serverClockSlice } from './serverClock';

const HOUR_MS = 3_600_000;

function createSession({ usedAt = Date.now(), ...conversationFields } = {}) {
  const companions = { [USER_ID]: { itemId: 'gift_puppy', usedAt } };
  return createTestSession({
    conversations: [buildConversation({ companions, ...conversationFields })],
    ownership: [buildOwnership()],
  });
}

function getCompanionId(session, userId = USER_ID) {
  return session.select(state => selectCompanion(state, CONVERSATION_ID, userId))?.itemId;
}

async function consumeKitten({ store }) {
  await store.dispatch(sendItem(CONVERSATION_ID, { type: 'gift_use', itemId: 'gift_kitten' }));
  await flushPromises();
}

it('shows a companion beside its owner only', async () => {
  const session = await createSession();

  expect([getCompanionId(session), getCompanionId(session, 'theo')]).toEqual([
    'gift_puppy',
    undefined,
  ]);
});

it("measures the 24 hours on the server's clock", async () => {
  const session = await createSession({ usedAt: Date.now() - 23 * HOUR_MS });

  session.store.dispatch(serverClockSlice.actions.clockOffsetMeasured(2 * HOUR_MS));

  expect(getCompanionId(session)).toBeUndefined();
});

it('shows none in a read-only chat', async () => {
  expect(getCompanionId(await createSession({ status: 'read_only' }))).toBeUndefined();
});

it('shows a pet that was used offline', async () => {
  const session = await createSession();
  session.environment.setOnline(false);

  await consumeKitten(session);

  expect(getCompanionId(session)).toBe('gift_kitten');
});

it('shows the pet of a blocked sender, which the server confirms and does not store', async () => {
  const session = await createSession();
  session.backend.endpoints.consumeGift.mockResolvedValue({ createdAt: Date.now() });

  await consumeKitten(session);

  expect(getCompanionId(session)).toBe('gift_kitten');
});

it('keeps the previous pet when the server refuses the use', async () => {
  const session = await createSession();
  session.backend.endpoints.consumeGift.mockRejectedValue(
    new AppError('gift_out_of_stock', 'quantity is 0'),
  );

  await consumeKitten(session);

  expect(getCompanionId(session)).toBe('gift_puppy');
});
