import type { UnknownAction } from '@reduxjs/toolkit';
import type { Observer } from '../../api/firebaseClient';
import type { Unsubscribe } from '../../services/deviceServices';
import type { AppStore, RootState } from '../store';
import { listenerFailed, type ListenerName } from './listenerErrorsSlice';

interface Subscription<Value> {
  name: ListenerName;
  /** Returns the id to observe, or null to observe nothing. */
  selectKey(state: RootState): string | null;
  observe(key: string, observer: Observer<Value>): Unsubscribe;
  toAction(value: Value, key: string): UnknownAction;
}

/** Keeps one Firestore listener open for the current key, except while its error is in the state. */
export function keepSubscribed<Value>(
  store: AppStore,
  { name, selectKey, observe, toAction }: Subscription<Value>,
): Unsubscribe {
  let currentKey: string | null = null;
  let stopObserving: Unsubscribe | undefined;

  function updateListener() {
    const state = store.getState();
    const key = state.listenerErrors[name] ? null : selectKey(state);
    if (key === currentKey) return;

    currentKey = key;
    stopObserving?.();
    stopObserving = undefined;
    if (key === null) return;

    stopObserving = observe(key, {
      onNext: value => store.dispatch(toAction(value, key)),
      onError: error => store.dispatch(listenerFailed({ name, errorCode: error.code })),
    });
  }

  const unsubscribeFromStore = store.subscribe(updateListener);
  updateListener();
  return () => {
    unsubscribeFromStore();
    stopObserving?.();
  };
}
