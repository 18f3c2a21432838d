import { addAccountListeners } from './account/accountListeners';
import { addTypingListeners } from './composer/typingListeners';
import { addBannerListeners } from './notifications/bannerListeners';
import { addPushTokenListener } from './notifications/pushTokenListener';
import { addOutboxSender } from './outbox/outboxSender';
import { addPhotoCleanupListener, deletePhotoFiles } from './outbox/photoFiles';
import { startPersistence } from './persistence/startPersistence';
import { deleteStoredState, loadStoredState } from './persistence/storedState';
import { addDailyRewardListener } from './rewards/dailyRewardListener';
import type { SessionEnvironment } from './session/sessionEnvironment';
import {
  authUserChanged,
  connectivityChanged,
  createSessionState,
  foregroundChanged,
  pushTokenReceived,
} from './session/sessionSlice';
import { startSubscriptions } from './startSubscriptions';
import { createAppStore, type AppStore, type SessionServices } from './store';
import { addArrivalListener } from './timeline/arrivalListeners';
import { addReadMarkListeners } from './timeline/readMarkListeners';

const LISTENER_GROUPS = [
  addAccountListeners,
  addOutboxSender,
  addPhotoCleanupListener,
  addArrivalListener,
  addReadMarkListeners,
  addTypingListeners,
  addDailyRewardListener,
  addPushTokenListener,
  addBannerListeners,
];

interface SessionConfig {
  userId: string;
  services: SessionServices;
  environment: SessionEnvironment;
}

export interface Session {
  store: AppStore;
  /** Stops all activity at once, and resolves when the state is saved. Safe to repeat. */
  stop(): Promise<void>;
}

/**
 * Creates the store of one signed-in user. It waits for storage, and never for the network. If it
 * rejects, it has changed nothing and can be called again.
 */
export async function startSession({
  userId,
  services,
  environment,
}: SessionConfig): Promise<Session> {
  const { errorReporter, firebaseClient, fileStore, notificationPresenter, pushService } = services;
  const userStorage = { storage: environment.storage, errorReporter, userId };
  const storedState = await loadStoredState(userStorage);
  let endSessionPromise: Promise<void> | undefined;

  const { store, listeners } = createAppStore(
    { ...storedState.slices, session: createSessionState(userId) },
    {
      ...services,
      saveOutbox: (): Promise<void> => persistence.saveOutbox(),
      endSession: () => (endSessionPromise ??= endSession()),
    },
  );
  const persistence = startPersistence(store, userStorage, storedState.values);
  for (const addListeners of LISTENER_GROUPS) addListeners(listeners.startListening);

  const subscriptions = [
    environment.observeConnectivity(isOnline => store.dispatch(connectivityChanged(isOnline))),
    environment.observeForeground(isForeground => store.dispatch(foregroundChanged(isForeground))),
    pushService.onToken(pushToken => store.dispatch(pushTokenReceived(pushToken))),
    firebaseClient.auth.observeUser(authUser => store.dispatch(authUserChanged(authUser))),
    ...startSubscriptions(store, firebaseClient.listeners),
  ];

  function stop(): Promise<void> {
    for (const unsubscribe of subscriptions.splice(0)) unsubscribe();
    listeners.clearListeners();
    return persistence.stop();
  }

  async function endSession(): Promise<void> {
    await stop();
    await Promise.allSettled([
      deleteStoredState(userStorage),
      deletePhotoFiles(fileStore, store.getState().outbox.entries),
      notificationPresenter.dismissAll(),
    ]);
    await firebaseClient.auth.signOut();
  }

  return { store, stop };
}
