import bandagedFaceImage from '@lobehub/fluent-emoji-3d/assets/1f915.webp';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useContactSupportTask } from '../../hooks/useContactSupportTask';
import { Button } from '../common/controls/Button';
import { Illustration } from '../common/graphics/Illustration';
import { Screen } from '../common/layout/Screen';
import { StateMessage } from '../common/states/StateMessage';

/** Draws no avatar, because the error can come from the avatar renderer. */
function ErrorFallback({ resetErrorBoundary }: FallbackProps) {
  const contactSupportTask = useContactSupportTask();

  return (
    <Screen>
      <StateMessage
        illustration={<Illustration image={bandagedFaceImage} size={112} />}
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
      </StateMessage>
    </Screen>
  );
}

export function AppErrorBoundary({ children }: { children: ReactNode }) {
  return <ErrorBoundary FallbackComponent={ErrorFallback}>{children}</ErrorBoundary>;
}
