import type { NotificationMessage, NotificationTarget } from '@poppet/core';
import type { PushService, PushToken } from '@poppet/mobile/src/services/deviceServices';
import { AppState, Platform } from 'react-native';
import { createEmitter } from './emitter';

const POLL_INTERVAL_MS = 1000;

interface FakePushOptions {
  functionsUrl: string;
  token: string;
  /** Displays a push. Calling `openTarget` reports a tap on it. */
  showPush: (message: NotificationMessage, openTarget: () => void) => void;
}

/** Shows the pushes that the dev backend records while the app is in the background. */
export function createFakePushService({
  functionsUrl,
  token,
  showPush,
}: FakePushOptions): PushService {
  const tokens = createEmitter<PushToken>();
  const opens = createEmitter<NotificationTarget>();
  let polling = new AbortController();

  /** Returns every push so far, oldest first, or null if the backend is unreachable. */
  async function fetchPushes(): Promise<NotificationMessage[] | null> {
    try {
      const response = await fetch(`${functionsUrl}/devPushes?token=${token}`);
      const body: { pushes: NotificationMessage[] } = await response.json();
      return body.pushes;
    } catch {
      return null;
    }
  }

  async function pollPushes(signal: AbortSignal): Promise<void> {
    let handledCount: number | undefined;
    while (!signal.aborted) {
      const pushes = await fetchPushes();
      if (pushes && !signal.aborted) {
        // The first response holds the pushes from before the app left the foreground.
        const newPushes = pushes.slice(handledCount ?? pushes.length);
        newPushes.forEach(push => showPush(push, () => opens.emit(push.target)));
        handledCount = pushes.length;
      }
      await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
    }
  }

  // The emulator serializes calls, so polling in the foreground would delay the app's own.
  AppState.addEventListener('change', appState => {
    polling.abort();
    polling = new AbortController();
    if (appState === 'background') void pollPushes(polling.signal);
  });

  return {
    async register() {
      const platform = Platform.OS === 'android' ? 'android' : 'ios';
      tokens.emit({ token, platform });
    },
    onToken: tokens.subscribe,
    onOpen: opens.subscribe,
  };
}
