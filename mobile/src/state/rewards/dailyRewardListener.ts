import { getDeviceTimeZone } from '../session/getDeviceTimeZone';
import type { EffectApi, StartListening } from '../store';
import { getRetryDelayMs } from '../sync/failures';
import { matchChangeToTrue } from '../sync/predicates';
import { selectIsActiveWithProfile } from '../user/userSelectors';
import { dailyLoginSucceeded } from './rewardsSlice';

const MAX_RETRY_DELAY_MS = 300_000;

/** Returns the time until the day ends by the server's clock, or null after a failure. */
async function claimReward({ dispatch, extra }: EffectApi): Promise<number | null> {
  const response = await extra.firebaseClient
    .callEndpoint('dailyLogin', { timeZone: getDeviceTimeZone() })
    .catch((error: unknown) => extra.errorReporter.reportError('dailyLogin', error));
  if (!response) return null;
  dispatch(dailyLoginSucceeded(response));
  return response.remainingDayMs;
}

/** Claims the reward whenever the app becomes active, and at each midnight while it stays so. */
export function addDailyRewardListener(startListening: StartListening): void {
  startListening({
    predicate: matchChangeToTrue(selectIsActiveWithProfile),
    effect: async (_action, api) => {
      // Cancels the delay of an earlier run. The response to its pending request is still
      // dispatched.
      api.cancelActiveListeners();
      let failureCount = 0;

      while (selectIsActiveWithProfile(api.getState())) {
        const remainingDayMs = await claimReward(api);
        failureCount = remainingDayMs === null ? failureCount + 1 : 0;
        await api.delay(remainingDayMs ?? getRetryDelayMs(failureCount, MAX_RETRY_DELAY_MS));
      }
    },
  });
}
