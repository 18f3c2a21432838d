import { createFirebaseClient } from '../../api/createFirebaseClient';
import { nativeAuthPersistence } from '../../api/nativeAuthPersistence';
import type { AppConfig } from '../../config';
import type { AppServices } from '../appServices';
import { HttpMediaStore } from '../httpMediaStore';
import { createNativeDeviceServices } from './createNativeDeviceServices';
import { createNativePushService } from './nativePushService';

export function createNativeServices({ firebaseOptions, links }: AppConfig): AppServices {
  const firebaseClient = createFirebaseClient({
    options: firebaseOptions,
    authPersistence: nativeAuthPersistence,
  });

  return {
    ...createNativeDeviceServices(),
    pushService: createNativePushService(),
    firebaseClient,
    mediaStore: new HttpMediaStore(firebaseClient),
    links,
  };
}
