import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type ListenerEffectAPI,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { AppServices } from '../services/appServices';
import { conversationsSlice } from './chats/conversationsSlice';
import { chatSettingsChangesSlice } from './chatSettings/chatSettingsChangesSlice';
import { composerModesSlice } from './composer/composerModesSlice';
import { draftsSlice } from './composer/draftsSlice';
import { recentsSlice } from './composer/recentsSlice';
import { voiceDraftsSlice } from './composer/voiceDraftsSlice';
import { contactLookupsSlice } from './friends/contactLookupsSlice';
import { blocksSlice, friendshipsSlice } from './friends/friendSlices';
import { matchQueueSlice } from './matching/matchQueueSlice';
import { notificationsSlice } from './notifications/notificationsSlice';
import { attemptsSlice } from './outbox/attemptsSlice';
import { eventChangesSlice } from './outbox/eventChangesSlice';
import { outboxSlice } from './outbox/outboxSlice';
import { purchaseRequestsSlice } from './ownership/purchaseRequestsSlice';
import { requestApi } from './requests/requestApi';
import { announcementsSlice } from './rewards/announcementsSlice';
import { rewardsSlice } from './rewards/rewardsSlice';
import { sessionSlice } from './session/sessionSlice';
import { listenerErrorsSlice } from './sync/listenerErrorsSlice';
import { ownershipSlice } from './sync/ownershipSlice';
import { arrivalsSlice } from './timeline/arrivalsSlice';
import { openChatSlice } from './timeline/openChatSlice';
import { readMarksSlice } from './timeline/readMarksSlice';
import { serverClockSlice } from './timeline/serverClock';
import { timelinesSlice } from './timeline/timelinesSlice';
import { viewportSlice } from './timeline/viewportSlice';
import { pendingMoodSlice } from './user/pendingMoodSlice';
import { preferencesSlice } from './user/preferencesSlice';
import { userSlice } from './user/userSlice';

const rootReducer = combineSlices(
  announcementsSlice,
  arrivalsSlice,
  attemptsSlice,
  blocksSlice,
  chatSettingsChangesSlice,
  composerModesSlice,
  contactLookupsSlice,
  conversationsSlice,
  draftsSlice,
  eventChangesSlice,
  friendshipsSlice,
  listenerErrorsSlice,
  matchQueueSlice,
  notificationsSlice,
  openChatSlice,
  outboxSlice,
  ownershipSlice,
  pendingMoodSlice,
  preferencesSlice,
  purchaseRequestsSlice,
  readMarksSlice,
  recentsSlice,
  requestApi,
  rewardsSlice,
  serverClockSlice,
  sessionSlice,
  timelinesSlice,
  userSlice,
  voiceDraftsSlice,
  viewportSlice,
);

/** The services that the state layer uses. */
export type SessionServices = Pick<
  AppServices,
  | 'firebaseClient'
  | 'errorReporter'
  | 'deviceStorage'
  | 'contactsService'
  | 'mediaStore'
  | 'fileStore'
  | 'downloadCache'
  | 'pushService'
  | 'notificationPresenter'
>;

/** The extra argument of thunks and listeners. */
interface StoreDependencies extends SessionServices {
  /** Resolves when every queued event is in storage. */
  saveOutbox(): Promise<void>;
  /** Stops the session, deletes its data from the device and signs the user out. Runs once. */
  endSession(cause: 'sign_out' | 'account_deletion'): Promise<void>;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, StoreDependencies, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  StoreDependencies,
  UnknownAction
>;
export type StartListening = TypedStartListening<RootState, AppDispatch, StoreDependencies>;
export type EffectApi = ListenerEffectAPI<RootState, AppDispatch, StoreDependencies>;
export type AppStore = ReturnType<typeof createAppStore>['store'];

export function createAppStore(preloadedState: Partial<RootState>, extra: StoreDependencies) {
  const listeners = createListenerMiddleware<RootState, AppDispatch, StoreDependencies>({
    extra,
    onError: error => extra.errorReporter.reportError('runStoreListener', error),
  });
  const store = configureStore({
    reducer: rootReducer,
    preloadedState,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // Both checks walk the whole state on each keystroke of a debug build.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(requestApi.middleware),
    // Batching delays a request's result until the next frame.
    enhancers: getDefaultEnhancers => getDefaultEnhancers({ autoBatch: false }),
  });
  return { store, listeners };
}

/** The store of the signed-out screens, which only make requests. */
export function createSignedOutStore(services: SessionServices) {
  return configureStore({
    reducer: combineSlices(requestApi, sessionSlice),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ thunk: { extraArgument: services }, serializableCheck: false }).concat(
        requestApi.middleware,
      ),
    enhancers: getDefaultEnhancers => getDefaultEnhancers({ autoBatch: false }),
  });
}
