import type { Push } from '@poppet/core';
import {
  addNotificationResponseReceivedListener,
  addPushTokenListener,
  clearLastNotificationResponse,
  getDevicePushTokenAsync,
  getLastNotificationResponse,
  registerTaskAsync,
  unregisterForNotificationsAsync,
  type NotificationResponse,
  type NotificationTaskPayload,
} from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { runRequest } from '../../api/runRequest';
import type { PushService } from '../deviceServices';
import type { ErrorReporter } from '../errorReporter';
import { createTapEmitter } from './notificationTaps';

const PUSH_TASK_NAME = 'handlePush';

/** Sets no notification handler, so a push in the foreground does not duplicate the app's banner. */
export function createNativePushService(errorReporter: ErrorReporter): PushService {
  const taps = createTapEmitter();

  function handleResponse({ notification: { date, request } }: NotificationResponse): void {
    clearLastNotificationResponse();
    // The notifications of one conversation share an identifier.
    taps.reportTap({ id: `${request.identifier} ${date}`, data: request.content.data });
  }

  addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);

  return {
    // Both platforms also pass the token to the listeners. Offline, iOS never settles the request.
    async register() {
      await runRequest(getDevicePushTokenAsync);
    },

    // Only iOS needs this. On Android the app displays each push itself, and drops it when signed
    // out.
    async unregister() {
      if (Platform.OS === 'ios') await unregisterForNotificationsAsync();
    },

    setPushHandler(handlePush) {
      defineTask<NotificationTaskPayload>(PUSH_TASK_NAME, async ({ data: payload }) => {
        // The task also runs for a tap, and for an iOS alert, which has no `push`.
        const json = 'data' in payload ? payload.data.push : undefined;
        if (typeof json === 'string') await handlePush(JSON.parse(json) as Push);
      });
      registerTaskAsync(PUSH_TASK_NAME).catch((error: unknown) =>
        errorReporter.reportError('registerPushTask', error),
      );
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
