import { createTestSession } from '../testing/createTestSession';
import { flushPromises } from '../testing/flushPromises';
import { selectNextRewardAt, selectTodayEventCount, selectUncelebratedCoins } from './rewardsSlice';

it('claims the reward when the app returns to the foreground on a new day', async () => {
  const { backend, environment, select } = await createTestSession();
  backend.endpoints.dailyLogin.mockResolvedValue({
    awardedCoins: 10,
    day: '2027-01-10',
    nextRewardAt: 9000,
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
