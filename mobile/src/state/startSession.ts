import { addAccountListeners } from './account/accountListeners';
import { deleteUserData, signOutDevice } from './account/sessionEnd';
import { addUnsendListener } from './chats/unsendListener';
import { addChatSettingsSender } from './chatSettings/chatSettingsSender';
import { addTypingListeners } from './composer/typingListeners';
import { addBannerListeners } from './notifications/bannerListeners';
import { addDismissalListeners } from './notifications/dismissalListeners';
import { addPushTokenListener } from './notifications/pushTokenListener';
import { addChangeSender } from './outbox/changeSender';
import { addFileCleanupListener } from './outbox/outboxFiles';
import { addOutboxSender } from './outbox/outboxSender';
import { startPersistence } from './persistence/startPersistence';
import { deleteCachedState, loadStoredState } from './persistence/storedState';
import { addFirstAvatarListener } from './rewards/announcementsSlice';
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
import { addQuoteLoader } from './timeline/quotes';
import { addReadMarkListeners } from './timeline/readMarkListeners';
import { addServerClockListener } from './timeline/serverClock';
import { addVoiceDownloadListeners } from './timeline/voiceDownloads';
import { addMoodSender } from './user/moodSender';

const LISTENER_GROUPS = [
  addAccountListeners,
  addOutboxSender,
  addChangeSender,
  addMoodSender,
  addFileCleanupListener,
  addVoiceDownloadListeners,
  addChatSettingsSender,
  addArrivalListener,
  addReadMarkListeners,
  addQuoteLoader,
  addUnsendListener,
  addServerClockListener,
  addTypingListeners,
  addDailyRewardListener,
  addFirstAvatarListener,
  addPushTokenListener,
  addBannerListeners,
  addDismissalListeners,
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
  const { errorReporter, firebaseClient, pushService } = services;
  const userStorage = { storage: environment.storage, errorReporter, userId };
  const storedState = await loadStoredState(userStorage);
  let isRevoked = false;
  let endSessionPromise: Promise<void> | undefined;

  const { store, listeners } = createAppStore(
    { ...storedState.slices, session: createSessionState(userId) },
    {
      ...services,
      saveOutbox: (): Promise<void> => persistence.saveOutbox(),
      endSession: cause => (endSessionPromise ??= endSession(cause)),
    },
  );
  const persistence = startPersistence(store, userStorage, storedState.values);
  for (const addListeners of LISTENER_GROUPS) addListeners(listeners.startListening);

  const subscriptions = [
    environment.observeConnectivity(isOnline => store.dispatch(connectivityChanged(isOnline))),
    environment.observeForeground(isForeground => store.dispatch(foregroundChanged(isForeground))),
    pushService.onToken(pushToken => store.dispatch(pushTokenReceived(pushToken))),
    firebaseClient.auth.observeUser(authUser => {
      isRevoked = authUser === null;
      store.dispatch(authUserChanged(authUser));
    }),
    ...startSubscriptions(store, firebaseClient.listeners),
  ];

  async function stop(): Promise<void> {
    for (const unsubscribe of subscriptions.splice(0)) unsubscribe();
    listeners.clearListeners();
    await persistence.stop();
    // The final save can follow the deletion in `resolveEndedSession`.
    if (isRevoked) await deleteCachedState(userStorage);
  }

  async function endSession(cause: 'sign_out' | 'account_deletion'): Promise<void> {
    await stop();
    const account = { userId, services, storage: environment.storage };
    if (cause === 'sign_out') return signOutDevice(account);

    // The saved user id stays, so that Welcome says why the session ended.
    await deleteUserData(account);
    await firebaseClient.auth.signOut();
  }

  return { store, stop };
}
