import { getDeviceTimeZone } from '../session/getDeviceTimeZone';
import type { StartListening } from '../store';
import { ignoreFailure } from '../sync/failures';
import { matchChangeToTrue } from '../sync/predicates';
import { selectIsActiveWithProfile } from '../user/userSelectors';
import { dailyLoginAnswered } from './rewardsSlice';

/** Claims the reward at the start, on each return to the foreground and after each reconnect. */
export function addDailyRewardListener(startListening: StartListening): void {
  startListening({
    predicate: matchChangeToTrue(selectIsActiveWithProfile),
    effect: async (_action, { dispatch, pause, extra: { firebaseClient } }) => {
      const request = firebaseClient.callEndpoint('dailyLogin', { timeZone: getDeviceTimeZone() });
      const response = await pause(request.catch(ignoreFailure));
      if (response) dispatch(dailyLoginAnswered(response));
    },
  });
}
