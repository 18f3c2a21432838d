import type { Push, PushDevice } from '@poppet/core';
import type { PushService } from '@poppet/mobile/src/services/deviceServices';
import { Platform } from 'react-native';
import { PUSH_SERVER_PORT } from '../push/pushServerAddress';
import { createEmitter } from './emitter';

/** Delivers the pushes of the dev push server to the app, as FCM delivers data messages. */
export function createFakePushService({
  host,
  token,
}: {
  host: string;
  token: string;
}): PushService {
  const devices = createEmitter<PushDevice>();

  return {
    async register() {
      devices.emit({ token, platform: Platform.OS === 'android' ? 'android' : 'ios' });
    },
    // As on Android, the app itself drops the pushes of an account that has signed out.
    unregister: async () => undefined,
    onToken: devices.subscribe,
    setPushHandler(handlePush) {
      const socket = new WebSocket(`ws://${host}:${PUSH_SERVER_PORT}/${token}`);
      socket.onmessage = ({ data }) => handlePush(JSON.parse(data) as Push);
    },
    // The presenter displays every notification, and reports its taps.
    onOpen: () => () => undefined,
  };
}
