import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { AppProviders } from './components/app/AppProviders';
import { SessionSwitch } from './navigation/SessionSwitch';
import type { AppServices } from './services/appServices';
import { startPushTokenRelease } from './state/notifications/startPushTokenRelease';
import { deviceEnvironment } from './state/session/deviceEnvironment';
import { createSignedOutStore } from './state/store';

export function App({ services }: { services: AppServices }) {
  const [signedOutStore] = useState(() => createSignedOutStore(services));
  useEffect(() => startPushTokenRelease(services, deviceEnvironment), [services]);

  return (
    <AppProviders services={services}>
      <Provider store={signedOutStore}>
        <SessionSwitch />
      </Provider>
    </AppProviders>
  );
}
