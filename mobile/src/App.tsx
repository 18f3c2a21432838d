import { useEffect } from 'react';
import { AppProviders } from './components/app/AppProviders';
import { SessionSwitch } from './navigation/SessionSwitch';
import type { AppServices } from './services/appServices';
import { startPushTokenRelease } from './state/notifications/startPushTokenRelease';
import { deviceEnvironment } from './state/session/deviceEnvironment';

export function App({ services }: { services: AppServices }) {
  useEffect(() => startPushTokenRelease(services, deviceEnvironment), [services]);

  return (
    <AppProviders services={services}>
      <SessionSwitch />
    </AppProviders>
  );
}
