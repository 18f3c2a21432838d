import { createChatSession } from './testing/createChatSession';
import { buildConversation, buildEvent, buildFriendship, PARTNER_ID } from './testing/documents';

it.each([1, 50, 500])('opens 11 listeners for %i friends and an open chat', async friendCount => {
  const otherIds = Array.from({ length: friendCount - 1 }, (_, index) => `user${index}`);
  const partnerIds = [PARTNER_ID, ...otherIds];

  const { backend } = await createChatSession({
    conversations: partnerIds.map(partnerId => buildConversation({ partnerId })),
    friendships: partnerIds.map(partnerId => buildFriendship({ partnerId })),
  });

  expect(backend.getListenerCount()).toBe(11);
});

it('requests no older page when a long chat opens', async () => {
  const events = Array.from({ length: 100 }, (_, createdAt) => buildEvent({ createdAt }));

  const { services } = await createChatSession({ events });

  expect(services.firebaseClient.queries.getOlderEvents).not.toHaveBeenCalled();
});
