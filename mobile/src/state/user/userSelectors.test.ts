import { AppError } from '@poppet/core';
import { sendItem } from '../composer/sendThunks';
import { createChatSession } from '../testing/createChatSession';
import { createTestSession } from '../testing/createTestSession';
import { CONVERSATION_ID } from '../testing/documents';
import { mockEndpoints } from '../testing/fakeBackend';
import { holdNextCall } from '../testing/holdNextCall';
import { setOwnMood } from './moodSender';
import { selectOwnMood, selectUserStatus } from './userSelectors';

mockEndpoints({ setMood: null });

const sendHappyMood = () => sendItem(CONVERSATION_ID, { type: 'mood', itemId: 'mood_happy' });

it.each([
  ['ready', {}],
  ['missing', { user: null }],
  ['error', { isOnline: false }],
])('reports the user as %s for %j', async (expectedStatus, options) => {
  const session = await createTestSession(options);

  expect(session.select(selectUserStatus)).toBe(expectedStatus);
});

describe('selectOwnMood', () => {
  it.each([true, false])(
    'shows a mood event before the trigger has run (online: %s)',
    async isOnline => {
      const session = await createChatSession({ isOnline });

      await session.dispatch(sendHappyMood());

      expect(session.select(selectOwnMood)).toBe('mood_happy');
    },
  );

  it('prefers a newer mood from the server', async () => {
    const session = await createChatSession();
    await session.dispatch(sendHappyMood());

    session.backend.updateUser({ mood: 'mood_unhappy', moodUpdatedAt: 20_000 });

    expect(session.select(selectOwnMood)).toBe('mood_unhappy');
  });

  it('clears the mood before the server answers', async () => {
    const session = await createTestSession({ user: { mood: 'mood_happy' } });
    holdNextCall(session.backend.endpoints.setMood);

    session.dispatch(setOwnMood(null));

    expect(session.select(selectOwnMood)).toBeNull();
  });

  it('queues a mood offline, and sends it after a restart with a connection', async () => {
    const session = await createTestSession();
    session.environment.setOnline(false);
    await session.dispatch(setOwnMood('mood_happy'));

    await session.restart({ isOnline: true });

    expect(session.backend.endpoints.setMood.mock.calls).toEqual([[{ itemId: 'mood_happy' }]]);
  });

  it('reverts a mood that the server refuses', async () => {
    const session = await createTestSession({ user: { mood: 'mood_happy' } });
    session.backend.endpoints.setMood.mockRejectedValue(
      new AppError('item_not_owned', 'not owned'),
    );

    const result = session.dispatch(setOwnMood('mood_cool'));

    await expect(result).rejects.toMatchObject({ code: 'item_not_owned' });
    expect(session.select(selectOwnMood)).toBe('mood_happy');
  });
});
