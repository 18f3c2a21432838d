import { createFirebaseClient } from '../../api/createFirebaseClient';
import { nativeAuthPersistence } from '../../api/nativeAuthPersistence';
import type { AppConfig } from '../../config';
import type { AppServices } from '../appServices';
import { createErrorReporter } from '../createErrorReporter';
import { HttpMediaStore } from '../httpMediaStore';
import { createNativeDeviceServices } from './createNativeDeviceServices';
import { createNativePushService } from './nativePushService';

export function createNativeServices({ firebaseOptions, links }: AppConfig): AppServices {
  const firebaseClient = createFirebaseClient({
    options: firebaseOptions,
    authPersistence: nativeAuthPersistence,
  });
  const errorReporter = createErrorReporter(firebaseClient);

  return {
    ...createNativeDeviceServices(errorReporter),
    pushService: createNativePushService(errorReporter),
    firebaseClient,
    errorReporter,
    mediaStore: new HttpMediaStore(firebaseClient),
    links,
  };
}
