import { createTestSession } from '../testing/createTestSession';
import {
  buildBlock,
  buildConversation,
  buildEvent,
  buildFriendship,
  buildProfile,
  USER_ID,
} from '../testing/documents';
import {
  selectFriends,
  selectIncomingRequests,
  selectRelationship,
  selectSentRequests,
} from './friendSelectors';

let session;

const getUserIds = selector => session.select(selector).map(({ userId }) => userId);

beforeEach(async () => {
  session = await createTestSession({
    friendships: [
      buildFriendship({ partnerId: 'theo' }),
      buildFriendship({ partnerId: 'émile' }),
      buildFriendship({ partnerId: 'ivy', status: 'pending' }),
      buildFriendship({ partnerId: 'sam', status: 'pending', requestedBy: USER_ID }),
      buildFriendship({ partnerId: 'dan', status: 'declined' }),
      buildFriendship({ partnerId: 'bob' }),
    ],
    conversations: [buildConversation()],
    blocks: [buildBlock({ blockedId: 'bob' })],
  });
});

it('lists friends alphabetically, without blocked users', () => {
  expect(getUserIds(selectFriends)).toEqual(['émile', 'theo']);
});

it('separates incoming requests from sent ones', () => {
  expect(getUserIds(selectIncomingRequests)).toEqual(['ivy']);
  expect(getUserIds(selectSentRequests)).toEqual(['sam']);
});

it.each([
  ['theo', 'friend'],
  ['ivy', 'incoming_request'],
  ['sam', 'sent_request'],
  ['dan', 'none'],
  ['bob', 'blocked'],
  ['stranger', 'none'],
])('reports the relationship with %s as %s', (userId, expected) => {
  expect(session.select(selectRelationship, userId)).toBe(expected);
});

it("takes a friend's profile from the conversation", () => {
  const memberProfiles = { theo: buildProfile('theo', { mood: 'mood_happy' }) };

  session.backend.update({ conversations: [buildConversation({ memberProfiles })] });

  expect(session.select(selectFriends)[1].profile.mood).toBe('mood_happy');
});

it('keeps the identity of the list when an event arrives', () => {
  const friends = session.select(selectFriends);

  session.backend.update({ conversations: [buildConversation({ lastEvent: buildEvent() })] });

  expect(session.select(selectFriends)).toBe(friends);
});

it('drops a removed friend', () => {
  session.backend.update({ friendships: [buildFriendship()] });

  expect(getUserIds(selectFriends)).toEqual(['theo']);
});
