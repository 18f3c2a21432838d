import { App } from '@poppet/mobile/src/App';
import type { AppServices } from '@poppet/mobile/src/services/appServices';
import { HttpMediaStore } from '@poppet/mobile/src/services/httpMediaStore';
import { startPushHandling } from '@poppet/mobile/src/state/notifications/startPushHandling';
import { deviceEnvironment } from '@poppet/mobile/src/state/session/deviceEnvironment';
import { registerRootComponent } from 'expo';
import { browserSessionPersistence } from 'firebase/auth';
import { InteractionManager } from 'react-native';
import { createEmulatorClient, DEV_LINKS } from './emulators';
import { consoleErrorReporter } from './fakes/consoleErrorReporter';
import { PreviewPhone } from './preview/PreviewPhone';
import { loadPreviewDeviceServices } from './preview/services/loadPreviewDeviceServices';

const FRAME_MS = 16;

// With a deadline, a list mounts its rows from a timer, as on a phone. The default is an idle
// callback, which Chromium can withhold for many seconds.
InteractionManager.setDeadline(FRAME_MS);

// React Native has these globals, but Safari does not.
window.requestIdleCallback ??= callback => window.setTimeout(callback, 0);
window.cancelIdleCallback ??= window.clearTimeout;

async function startPreview(): Promise<void> {
  const firebaseClient = createEmulatorClient({
    host: location.hostname,
    // sessionStorage gives each tab its own account, which survives a reload.
    authPersistence: browserSessionPersistence,
  });
  const services: AppServices = {
    ...(await loadPreviewDeviceServices()),
    firebaseClient,
    errorReporter: consoleErrorReporter,
    mediaStore: new HttpMediaStore(firebaseClient),
    links: DEV_LINKS,
  };

  startPushHandling(services, deviceEnvironment);
  registerRootComponent(() => (
    <PreviewPhone>
      <App services={services} />
    </PreviewPhone>
  ));
}

void startPreview();
