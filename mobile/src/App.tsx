import { AppProviders } from './components/app/AppProviders';
import { SessionSwitch } from './navigation/SessionSwitch';
import type { AppServices } from './services/appServices';

export function App({ services }: { services: AppServices }) {
  return (
    <AppProviders services={services}>
      <SessionSwitch />
    </AppProviders>
  );
}
