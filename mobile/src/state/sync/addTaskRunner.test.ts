import { AppError } from '@poppet/core';
import { createTestSession } from '../testing/createTestSession';
import { mockEndpoints } from '../testing/fakeBackend';
import { setOwnMood } from '../user/moodSender';

mockEndpoints({ setMood: null });

beforeEach(() => jest.useFakeTimers());

/** Returns a session whose request for a mood has failed once, and fails on each retry. */
async function createFailingSession() {
  const session = await createTestSession();
  const { setMood } = session.backend.endpoints;
  setMood.mockRejectedValue(new AppError('timeout', 'setMood timed out'));
  await session.dispatch(setOwnMood('mood_happy'));
  return { session, setMood };
}

it('doubles the delay after each failure, up to 30 seconds', async () => {
  const { setMood } = await createFailingSession();
  const startTime = Date.now();
  const retrySeconds = [];
  setMood.mockImplementation(async () => {
    retrySeconds.push((Date.now() - startTime) / 1000);
    throw new AppError('timeout', 'setMood timed out');
  });

  await jest.advanceTimersByTimeAsync(100_000);

  expect(retrySeconds).toEqual([5, 15, 35, 65, 95]);
});

it('retries once, without a delay, when the device comes back online', async () => {
  const { session, setMood } = await createFailingSession();
  setMood.mockResolvedValue(null);
  session.environment.setOnline(false);
  await jest.advanceTimersByTimeAsync(0);

  session.environment.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(setMood).toHaveBeenCalledTimes(2);
});

it('sends new input without waiting for the delay', async () => {
  const { session, setMood } = await createFailingSession();

  await session.dispatch(setOwnMood('mood_unhappy'));

  expect(setMood).toHaveBeenLastCalledWith({ itemId: 'mood_unhappy' });
});
