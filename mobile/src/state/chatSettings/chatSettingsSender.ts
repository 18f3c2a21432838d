import { getErrorCode } from '@poppet/core';
import { selectCanSendRequests } from '../session/sessionSlice';
import type { EffectApi, RootState, StartListening } from '../store';
import { addTaskRunner, type TaskOutcome } from '../sync/addTaskRunner';
import { isTransientError } from '../sync/failures';
import {
  chatSettingsRefused,
  chatSettingsSaved,
  type QueuedChatSettingsChange,
} from './chatSettingsChangesSlice';

function selectChangeToSend(state: RootState) {
  return selectCanSendRequests(state) ? state.chatSettingsChanges[0] : undefined;
}

async function sendChange(
  queuedChange: QueuedChatSettingsChange,
  api: EffectApi,
): Promise<TaskOutcome> {
  const { errorReporter, firebaseClient } = api.extra;
  const errorCode = await api.pause(
    firebaseClient
      .callEndpoint('updateChatSettings', queuedChange.change)
      .catch((error: unknown) => {
        errorReporter.reportError('updateChatSettings', error);
        return getErrorCode(error);
      }),
  );
  if (errorCode && isTransientError(errorCode)) return 'retry';
  api.dispatch(errorCode ? chatSettingsRefused() : chatSettingsSaved(queuedChange));
  return 'done';
}

/** Sends the changes one at a time, so that the server applies them in order. */
export function addChatSettingsSender(startListening: StartListening): void {
  addTaskRunner(startListening, { selectTask: selectChangeToSend, runTask: sendChange });
}
