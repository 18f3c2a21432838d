import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { ErrorState } from '../common/ErrorState';
import { Screen } from '../common/Screen';

function ErrorFallback({ resetErrorBoundary }: FallbackProps) {
  return (
    <Screen>
      <ErrorState title="Poppet tripped over something" onRetry={resetErrorBoundary} />
    </Screen>
  );
}

export function AppErrorBoundary({ children }: { children: ReactNode }) {
  return <ErrorBoundary FallbackComponent={ErrorFallback}>{children}</ErrorBoundary>;
}
