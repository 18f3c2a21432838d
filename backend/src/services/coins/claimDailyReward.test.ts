import { createUser } from '../../testing/fixtures';
import { getCoinBalance, getDocument, getDocuments, getLedgerSum } from '../../testing/storedData';
import { advanceTime, context } from '../../testing/testContext';
import { claimDailyReward } from './claimDailyReward';

const claimReward = (timeZone = 'UTC') => claimDailyReward(context, 'ann', { timeZone });

beforeEach(() => createUser('ann'));

it('pays nothing on the day of the sign-up', async () => {
  expect(await claimReward()).toEqual({
    awardedCoins: 0,
    day: '2025-03-10',
    nextRewardAt: Date.parse('2025-03-11T00:00:00Z'),
    remainingDayMs: 43_200_000,
  });
});

it('pays 10 coins after midnight in the time zone of the device', async () => {
  advanceTime({ hours: 3 });

  expect(await claimReward('Asia/Tokyo')).toEqual({
    awardedCoins: 10,
    day: '2025-03-11',
    nextRewardAt: Date.parse('2025-03-12T00:00:00+09:00'),
    remainingDayMs: 86_400_000,
  });
});

it('pays concurrent claims once', async () => {
  advanceTime({ days: 1 });

  await Promise.all([claimReward(), claimReward()]);

  expect([await getCoinBalance('ann'), await getLedgerSum('ann')]).toEqual([110, 110]);
});

it('never pays a day twice when the time zone alternates', async () => {
  for (let round = 0; round < 4; round++) {
    await claimReward('Pacific/Kiritimati');
    await claimReward('Pacific/Pago_Pago');
    advanceTime({ hours: 12 });
  }

  const entries = (await getDocuments('coinLedger')).filter(
    entry => entry.reason === 'daily_login',
  );
  expect(entries.map(entry => entry.refId).sort()).toEqual(['2025-03-11', '2025-03-12']);
});

it('schedules the next reward after the last paid day when the device moves west', async () => {
  await claimReward('Pacific/Kiritimati');

  const { nextRewardAt } = await claimReward('America/New_York');

  expect(nextRewardAt).toBe(Date.parse('2025-03-12T00:00:00-04:00'));
});

it('records the activity even when no reward is due', async () => {
  advanceTime({ hours: 1 });

  await claimReward();

  const { lastActiveAt } = await getDocument('users/ann');
  expect(lastActiveAt.toMillis()).toBe(Date.parse('2025-03-10T13:00:00Z'));
});
