import { selectChats } from './chats/chatSelectors';
import { selectFriends } from './friends/friendSelectors';
import { matchSearchStarted } from './matching/matchQueueSlice';
import { leaveMatchQueue } from './matching/matchQueueThunks';
import { createChatSession } from './testing/createChatSession';
import { createTestSession } from './testing/createTestSession';
import { buildConversation, buildEvent, buildFriendship, PARTNER_ID } from './testing/documents';

it.each([1, 50, 500])('opens 10 listeners for %i friends and an open chat', async friendCount => {
  const otherIds = Array.from({ length: friendCount - 1 }, (_, index) => `user${index}`);
  const partnerIds = [PARTNER_ID, ...otherIds];

  const { backend } = await createChatSession({
    conversations: partnerIds.map(partnerId => buildConversation({ partnerId })),
    friendships: partnerIds.map(partnerId => buildFriendship({ partnerId })),
  });

  expect(backend.getListenerCount()).toBe(10);
});

it('listens to the match queue only during a search', async () => {
  const { backend, dispatch } = await createChatSession();
  backend.endpoints.leaveMatchQueue.mockResolvedValue(null);

  await dispatch(matchSearchStarted());
  const searchListenerCount = backend.getListenerCount();
  await dispatch(leaveMatchQueue());

  expect([searchListenerCount, backend.getListenerCount()]).toEqual([11, 10]);
});

it('requests no older page when a long chat opens', async () => {
  const events = Array.from({ length: 100 }, (_, createdAt) => buildEvent({ createdAt }));

  const { services } = await createChatSession({ events });

  expect(services.firebaseClient.queries.getOlderEvents).not.toHaveBeenCalled();
});

describe('a start with saved data', () => {
  const getPartnerIds = session => session.select(selectChats).map(({ partnerId }) => partnerId);
  const getFriendIds = session => session.select(selectFriends).map(({ userId }) => userId);

  async function restartAfter(serverChanges) {
    const session = await createTestSession({
      conversations: [buildConversation({ updatedAt: 10 })],
      friendships: [buildFriendship({ updatedAt: 10 })],
    });
    await session.stop();
    session.backend.update(serverChanges);
    jest.spyOn(session.backend.firebaseClient.listeners, 'observeConversations');
    return session.restart();
  }

  it('reads only the conversations that changed after the newest saved one', async () => {
    const { backend } = await restartAfter({});

    const { observeConversations } = backend.firebaseClient.listeners;
    expect(observeConversations).toHaveBeenCalledWith('ann', 10, expect.anything());
  });

  it('adds the changes to the saved conversations', async () => {
    const newConversation = buildConversation({ partnerId: 'bob', lastEventAt: 20, updatedAt: 20 });

    const session = await restartAfter({ conversations: [newConversation] });

    expect(getPartnerIds(session)).toEqual(['bob', 'theo']);
  });

  it('drops a friendship that was removed meanwhile', async () => {
    const removedFriendships = [{ id: 'ann_theo', updatedAt: 20 }];

    const session = await restartAfter({ friendships: [], removedFriendships });

    expect(getFriendIds(session)).toEqual([]);
  });

  it('keeps a friendship that was created again after its removal', async () => {
    const session = await restartAfter({
      friendships: [buildFriendship({ updatedAt: 30 })],
      removedFriendships: [{ id: 'ann_theo', updatedAt: 20 }],
    });

    expect(getFriendIds(session)).toEqual(['theo']);
  });
});
