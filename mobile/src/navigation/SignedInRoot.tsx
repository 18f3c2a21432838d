import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { Provider } from 'react-redux';
import { useServices } from '../hooks/useServices';
import { LaunchScreen } from '../screens/auth/LaunchScreen';
import { deviceEnvironment } from '../state/session/deviceEnvironment';
import { startSession, type Session } from '../state/startSession';
import { NavigationRoot } from './NavigationRoot';
import { SignedInNavigator } from './SignedInNavigator';

export function SignedInRoot({ userId }: { userId: string }) {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const [session, setSession] = useState<Session | null>(null);

  useEffect(() => {
    const pendingSession = startSession({ userId, services, environment: deviceEnvironment });
    pendingSession.then(setSession, showBoundary);
    return () => {
      pendingSession
        .then(({ stop }) => stop())
        .catch((error: unknown) => services.errorReporter.reportError('stopSession', error));
    };
  }, [services, showBoundary, userId]);

  if (!session) return <LaunchScreen />;
  return (
    <Provider store={session.store}>
      <NavigationRoot>
        <SignedInNavigator />
      </NavigationRoot>
    </Provider>
  );
}
