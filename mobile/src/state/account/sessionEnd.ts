import type { AccountStatus } from '@poppet/core';
import { deleteLocalFiles } from '../outbox/outboxFiles';
import { deleteCachedState, deleteStoredState, loadStoredState } from '../persistence/storedState';
import { PUSH_EVENT_TIMES_KEY, SIGNED_IN_USER_ID_KEY } from '../session/deviceStorageKeys';
import type { KeyValueStorage } from '../session/sessionEnvironment';
import type { SessionServices } from '../store';

/** An `active` account's session ends when its password or address changes. */
export type SessionEndReason = AccountStatus | 'unknown';

interface DeviceAccount {
  userId: string;
  services: SessionServices;
  storage: KeyValueStorage;
}

/** Reports each failed step and never rejects, so that the sign-out always completes. */
async function runCleanup({ errorReporter }: SessionServices, steps: Promise<unknown>[]) {
  for (const result of await Promise.allSettled(steps)) {
    if (result.status === 'rejected') errorReporter.reportError('deleteUserData', result.reason);
  }
}

function clearNotifications({ deviceStorage, notificationPresenter }: SessionServices) {
  return Promise.all([
    notificationPresenter.dismissAll(),
    deviceStorage.removeItem(PUSH_EVENT_TIMES_KEY),
  ]);
}

/** Deletes all that the device holds of the user, unsent events included. Never rejects. */
export async function deleteUserData({ userId, services, storage }: DeviceAccount): Promise<void> {
  const userStorage = { storage, errorReporter: services.errorReporter, userId };
  const deleteQueuedFiles = async () => {
    const { slices } = await loadStoredState(userStorage, ['outbox', 'voiceDrafts']);
    await deleteLocalFiles(services, [
      ...(slices.outbox?.entries.flatMap(({ files }) => files) ?? []),
      ...Object.values(slices.voiceDrafts ?? {}).map(({ fileName }) => ({ name: fileName })),
    ]);
  };
  await runCleanup(services, [
    deleteQueuedFiles(),
    services.downloadCache.clear(),
    clearNotifications(services),
  ]);
  await runCleanup(services, [deleteStoredState(userStorage)]);
}

/** Sends no request. The user's session must have stopped. */
export async function signOutDevice(account: DeviceAccount): Promise<void> {
  const { services } = account;
  // The push handler drops every push while this key is absent.
  await runCleanup(services, [services.deviceStorage.removeItem(SIGNED_IN_USER_ID_KEY)]);
  await deleteUserData(account);
  await services.firebaseClient.auth.signOut();
}

/**
 * Clears the cached data of a session that ended without a sign-out, and returns the cause. Unsent
 * data is kept for the user's next sign-in, unless the account is deleted. Never rejects.
 */
export async function resolveEndedSession(account: DeviceAccount): Promise<SessionEndReason> {
  const { userId, services, storage } = account;
  const { errorReporter, firebaseClient } = services;
  await runCleanup(services, [
    deleteCachedState({ storage, errorReporter, userId }),
    services.downloadCache.clear(),
    clearNotifications(services),
  ]);

  try {
    const { status } = await firebaseClient.callEndpoint('getAccountStatus', { userId });
    if (status === 'deleted') await deleteUserData(account);
    return status;
  } catch (error) {
    errorReporter.reportError('getAccountStatus', error);
    return 'unknown';
  }
}
