import bandagedFaceImage from '@lobehub/fluent-emoji-3d/assets/1f915.webp';
import { useEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useContactSupportTask } from '../../hooks/useContactSupportTask';
import { useServices } from '../../hooks/useServices';
import { useTask } from '../../hooks/useTask';
import { signOutDevice } from '../../state/account/sessionEnd';
import { deviceEnvironment } from '../../state/session/deviceEnvironment';
import { Button } from '../common/controls/Button';
import { Illustration } from '../common/graphics/Illustration';
import { Screen } from '../common/layout/Screen';
import { StateMessage } from '../common/states/StateMessage';

// This is not an avatar, because the error can come from the avatar renderer.
const ILLUSTRATION = <Illustration image={bandagedFaceImage} size={112} />;

function ErrorFallback({ resetErrorBoundary }: FallbackProps) {
  const services = useServices();
  const contactSupportTask = useContactSupportTask();
  const [userId, setUserId] = useState<string>();
  const [isConfirming, setIsConfirming] = useState(false);
  const signOutTask = useTask(async (signedInUserId: string) => {
    await signOutDevice({ userId: signedInUserId, services, storage: deviceEnvironment.storage });
    resetErrorBoundary();
  });

  useEffect(
    () => services.firebaseClient.auth.observeUser(user => setUserId(user?.userId)),
    [services],
  );

  if (isConfirming && userId) {
    return (
      <Screen>
        <StateMessage
          illustration={ILLUSTRATION}
          title="Sign out and start fresh?"
          message="Your chats come back when you sign in. Unsent messages and drafts are deleted."
        >
          <Button
            label="Sign out"
            variant="danger"
            isBusy={signOutTask.isRunning}
            onPress={() => signOutTask.run(userId)}
          />
          <Button
            label="Stay signed in"
            variant="text"
            size="compact"
            onPress={() => setIsConfirming(false)}
          />
        </StateMessage>
      </Screen>
    );
  }

  return (
    <Screen>
      <StateMessage
        illustration={ILLUSTRATION}
        title="Poppet tripped over something"
        message="Your chats and coins are safe. If this keeps happening, let us know."
      >
        <Button label="Try again" onPress={resetErrorBoundary} />
        <Button
          label="Contact support"
          variant="text"
          size="compact"
          onPress={contactSupportTask.run}
        />
        {userId && (
          <Button
            label="Sign out"
            variant="text"
            size="compact"
            onPress={() => setIsConfirming(true)}
          />
        )}
      </StateMessage>
    </Screen>
  );
}

export function AppErrorBoundary({ children }: { children: ReactNode }) {
  const { errorReporter } = useServices();
  return (
    <ErrorBoundary
      FallbackComponent={ErrorFallback}
      onError={error => errorReporter.reportError('render', error)}
    >
      {children}
    </ErrorBoundary>
  );
}
