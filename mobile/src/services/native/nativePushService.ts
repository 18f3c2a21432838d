import {
  addNotificationResponseReceivedListener,
  addPushTokenListener,
  clearLastNotificationResponse,
  getDevicePushTokenAsync,
  getLastNotificationResponse,
  type NotificationResponse,
} from 'expo-notifications';
import { runRequest } from '../../api/runRequest';
import type { PushService } from '../deviceServices';
import { createTapEmitter } from './notificationTaps';

/** Sets no notification handler, so a push in the foreground does not duplicate the app's banner. */
export function createNativePushService(): PushService {
  const taps = createTapEmitter();

  function handleResponse({ notification: { request } }: NotificationResponse): void {
    clearLastNotificationResponse();
    taps.reportTap({ id: request.identifier, data: request.content.data });
  }

  addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);

  return {
    // Both platforms also pass the token to the listeners. Offline, iOS never settles the request.
    async register() {
      await runRequest(getDevicePushTokenAsync);
    },

    onToken(listener) {
      const subscription = addPushTokenListener(({ type, data }) => {
        listener({ token: data, platform: type === 'ios' ? 'ios' : 'android' });
      });
      return () => subscription.remove();
    },

    onOpen: taps.addListener,
  };
}
