import { getErrorCode } from '@poppet/core';
import { selectCanSendRequests } from '../session/sessionSlice';
import type { EffectApi, RootState, StartListening } from '../store';
import { isTransientError } from '../sync/failures';
import { chatSettingsRefused, chatSettingsSaved } from './chatSettingsChangesSlice';

const RETRY_DELAY_MS = 5000;

function selectChangeToSend(state: RootState) {
  return selectCanSendRequests(state) ? state.chatSettingsChanges[0] : undefined;
}

async function sendChanges({ getState, dispatch, pause, delay, extra }: EffectApi) {
  for (let next = selectChangeToSend(getState()); next; next = selectChangeToSend(getState())) {
    const errorCode = await pause(
      extra.firebaseClient
        .callEndpoint('updateChatSettings', next.change)
        .catch((error: unknown) => {
          extra.errorReporter.reportError('updateChatSettings', error);
          return getErrorCode(error);
        }),
    );

    if (!errorCode) dispatch(chatSettingsSaved(next));
    else if (isTransientError(errorCode)) await delay(RETRY_DELAY_MS);
    else dispatch(chatSettingsRefused());
  }
}

/** Sends the changes one at a time, so that a later one cannot be overtaken. */
export function addChatSettingsSender(startListening: StartListening): void {
  startListening({
    predicate: (_action, state) => selectChangeToSend(state) !== undefined,
    effect: async (_action, api) => {
      api.unsubscribe();
      await sendChanges(api);
      api.subscribe();
    },
  });
}
