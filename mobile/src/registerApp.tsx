import { registerRootComponent } from 'expo';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from './App';
import type { AppServices } from './services/appServices';
import { startPushHandling } from './state/notifications/startPushHandling';
import { deviceEnvironment } from './state/session/deviceEnvironment';

/** Registers the root component that the Android and iOS projects start. */
export function registerApp(services: AppServices): void {
  startPushHandling(services, deviceEnvironment);
  registerRootComponent(() => (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  ));
}
