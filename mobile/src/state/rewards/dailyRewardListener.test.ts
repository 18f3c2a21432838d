import { AppError } from '@poppet/core';
import { chatClosed } from '../sync/timelineActions';
import { createChatSession } from '../testing/createChatSession';
import { createTestSession } from '../testing/createTestSession';
import { buildUser, CONVERSATION_ID } from '../testing/documents';
import { flushPromises } from '../testing/flushPromises';
import {
  selectIsStreakUnannounced,
  selectNextRewardAt,
  selectTodayEventCount,
  selectUncelebratedCoins,
} from './rewardsSlice';

beforeEach(() => jest.useFakeTimers());

it('claims the reward when the app returns to the foreground on a new day', async () => {
  const { backend, environment, select } = await createTestSession();
  backend.endpoints.dailyLogin.mockResolvedValue({
    awardedCoins: 10,
    day: '2027-01-10',
    nextRewardAt: 9000,
    remainingDayMs: 60_000,
  });

  environment.setForeground(false);
  environment.setForeground(true);
  await flushPromises();

  expect(select(selectUncelebratedCoins)).toBe(10);
  expect(select(selectNextRewardAt)).toBe(9000);
});

it('makes the first claim when the profile has been created', async () => {
  const { backend } = await createTestSession({ user: null });

  backend.updateUser({});

  expect(backend.endpoints.dailyLogin).toHaveBeenCalledTimes(1);
});

it("reports today's event count", async () => {
  const { select } = await createTestSession({ dailyActivity: { eventCount: 7 } });

  expect(select(selectTodayEventCount)).toBe(7);
});

it('starts the new day at midnight while the app stays open', async () => {
  const { backend, select } = await createTestSession({ dailyActivity: { eventCount: 20 } });
  backend.data.dailyActivity = null;
  backend.endpoints.dailyLogin.mockResolvedValue({
    awardedCoins: 10,
    day: '2027-01-10',
    remainingDayMs: 86_400_000,
  });

  await jest.advanceTimersByTimeAsync(43_200_000);

  expect([select(selectUncelebratedCoins), select(selectTodayEventCount)]).toEqual([10, 0]);
});

it('retries a failed claim', async () => {
  const { backend } = await createTestSession({ user: null });
  backend.endpoints.dailyLogin.mockRejectedValueOnce(new AppError('timeout', 'no reply'));
  backend.updateUser({});

  await jest.advanceTimersByTimeAsync(5000);

  expect(backend.endpoints.dailyLogin).toHaveBeenCalledTimes(2);
});

it('does not announce the streak reward of an earlier session', async () => {
  const user = buildUser({ lastStreakRewardDay: '2027-01-09' });

  const { select } = await createTestSession({ user });

  expect(select(selectIsStreakUnannounced)).toBe(false);
});

it('announces a streak reward that is paid while a chat is open', async () => {
  const { backend, select } = await createChatSession();

  backend.updateUser({ lastStreakRewardDay: '2027-01-09' });

  expect(select(selectIsStreakUnannounced)).toBe(true);
});

it("reads today's event count when the chat closes", async () => {
  const { backend, dispatch, select } = await createChatSession();
  backend.update({ dailyActivity: { eventCount: 3 } });
  const countInChat = select(selectTodayEventCount);

  await dispatch(chatClosed(CONVERSATION_ID));

  expect([countInChat, select(selectTodayEventCount)]).toEqual([0, 3]);
});
