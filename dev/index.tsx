import 'react-native-get-random-values';
import { nativeAuthPersistence } from '@poppet/mobile/src/api/nativeAuthPersistence';
import { registerApp } from '@poppet/mobile/src/registerApp';
import { HttpMediaStore } from '@poppet/mobile/src/services/httpMediaStore';
import { createNativeDeviceServices } from '@poppet/mobile/src/services/native/createNativeDeviceServices';
import { NativeModules } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { consoleErrorReporter } from './fakes/consoleErrorReporter';
import { createEmulatorClient, DEV_LINKS } from './emulators';
import { createFakePushService } from './fakes/fakePushService';

// The emulators run on the computer that serves the bundle, so they share Metro's host name.
const bundleUrl = new URL(NativeModules.SourceCode.getConstants().scriptURL);
const firebaseClient = createEmulatorClient({
  host: bundleUrl.hostname,
  authPersistence: nativeAuthPersistence,
});

registerApp({
  ...createNativeDeviceServices(consoleErrorReporter),
  pushService: createFakePushService({ host: bundleUrl.hostname, token: createUuid() }),
  firebaseClient,
  errorReporter: consoleErrorReporter,
  mediaStore: new HttpMediaStore(firebaseClient),
  links: DEV_LINKS,
});
