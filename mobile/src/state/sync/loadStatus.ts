import type { ErrorCode } from '@poppet/core';
import { selectIsOnline } from '../session/sessionSlice';
import type { RootState } from '../store';
import type { ListenerName, LoadableSource } from './listenerErrorsSlice';

/** `ready` means that there is data to show, from the server or from storage. */
export type LoadStatus = 'loading' | 'ready' | 'error';

/** Returns why the listener `name` receives no updates, or null while it works. */
export function selectLoadError(state: RootState, name: ListenerName): ErrorCode | null {
  return selectIsOnline(state) ? (state.listenerErrors[name] ?? null) : 'offline';
}

export function selectLoadStatus(state: RootState, source: LoadableSource): LoadStatus {
  if (state[source].isLoaded) return 'ready';
  return selectLoadError(state, source) ? 'error' : 'loading';
}

/** True if a Firestore listener has stopped with an error, so its data is no longer updated. */
export function selectHasFailedListener(state: RootState): boolean {
  return Object.keys(state.listenerErrors).length > 0;
}
